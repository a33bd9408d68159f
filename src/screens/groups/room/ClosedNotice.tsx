import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IDLE_HOURS_BEFORE_CLOSING } from '../../../../domain/groups/schemas';
import { Notice } from '../../../components/Notice';
import { useRanking } from '../../../context/groups/hooks';
import type { RoomProps } from './types';

interface Props extends RoomProps {
  offersReveal: boolean;
}

export function ClosedNotice({ room, group, entries, offersReveal }: Props) {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const hasResult = useRanking(room, entries).length > 0;
  const reveal = {
    label: t('close.reveal'),
    onPress: () => navigation.navigate('Reveal', { groupId: group.id }),
  };

  return (
    <Notice
      banner
      tone="success"
      icon="flag-checkered"
      message={t(`close.reason.${group.closedReason ?? 'host'}`, {
        hours: IDLE_HOURS_BEFORE_CLOSING,
      })}
      action={offersReveal && hasResult ? reveal : undefined}
    />
  );
}
