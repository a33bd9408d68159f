import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { useListedRoom } from '../../../context/groups/hooks';
import { useUnlocked } from '../../../context/purchases/hooks';
import { useRoomState } from '../../../context/room/hooks';
import { CloseGroupDialog } from '../CloseGroupDialog';

interface Props {
  openGroupId: string;
  /** The other group is closed, or the unlock is bought. */
  onLifted: () => void;
  onCancel: () => void;
}

/** For a free host who starts a second group: go to the first, close it, or unlock. */
export function FreeLimitChoice({ openGroupId, onLifted, onCancel }: Props) {
  const { t } = useTranslation(['groups', 'common']);
  const navigation = useNavigation();
  const room = useListedRoom(openGroupId);
  const group = useRoomState(room, state => state.group);
  const [step, setStep] = useState<'choose' | 'close' | 'store'>('choose');
  const isFocused = useIsFocused();
  const isBackUnlocked = useUnlocked() && step === 'store' && isFocused;

  const carryOn = useEffectEvent(onLifted);
  useEffect(() => {
    if (isBackUnlocked) carryOn();
  }, [isBackUnlocked]);

  return (
    <Dialog
      visible={step !== 'store'}
      title={t('freeLimit.title')}
      message={t('freeLimit.message')}
      onClose={onCancel}
      actions={
        <>
          <Button
            label={t('freeLimit.unlock')}
            onPress={() => {
              setStep('store');
              navigation.navigate('Store', { returnWhenUnlocked: true });
            }}
          />
          <Button
            label={t('freeLimit.goToIt')}
            variant="secondary"
            onPress={() => {
              onCancel();
              navigation.navigate('Room', { groupId: openGroupId });
            }}
          />
          <Button
            label={t('freeLimit.closeIt')}
            variant="secondary"
            busy={step === 'close'}
            onPress={() => setStep('close')}
          />
          <Button label={t('common:cancel')} variant="quiet" compact onPress={onCancel} />
        </>
      }
    >
      {/* Nested in the dialog, because iOS presents a second modal only from inside the first. */}
      {step === 'close' && group && (
        <CloseGroupDialog room={room} group={group} onClosed={onLifted} onCancel={onCancel} />
      )}
    </Dialog>
  );
}
