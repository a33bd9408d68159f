import { useTranslation } from 'react-i18next';
import { IDLE_HOURS_BEFORE_CLOSING } from '../../../../domain/groups/schemas';
import { Notice } from '../../../components/Notice';
import { useRanking } from '../../../context/groups/hooks';
import type { RoomProps } from './types';

interface Props extends RoomProps {
  offersReveal: boolean;
  onReveal: () => void;
}

export function ClosedNotice({ room, group, entries, offersReveal, onReveal }: Props) {
  const { t } = useTranslation('groups');
  const hasResult = useRanking(room, entries).length > 0;
  const revealAction = { label: t('close.reveal'), onPress: onReveal };

  return (
    <Notice
      banner
      tone="success"
      icon="flag-checkered"
      message={t(`close.reason.${group.closedReason ?? 'host'}`, {
        hours: IDLE_HOURS_BEFORE_CLOSING,
      })}
      action={offersReveal && hasResult ? revealAction : undefined}
    />
  );
}
