import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/ListRow';
import { Notice } from '../../../../components/Notice';
import { Sheet } from '../../../../components/Sheet';
import { useIsHost, useSeatName } from '../../../../context/groups/hooks';
import { useRoomState } from '../../../../context/room/hooks';
import { ConfirmAction } from '../../ConfirmAction';
import { useAttempt } from '../../useAttempt';
import type { MemberDialogProps } from '../types';
import { ReportDialog } from './ReportDialog';

/** What can be done about another member. */
export function MemberMenu(props: MemberDialogProps) {
  const { room, group, member, onClose } = props;
  const { t } = useTranslation('groups');
  const name = useSeatName(room)(member.seat);
  const isBlocked = useRoomState(room, state => state.blocked.includes(member.seat));
  const canRemove = useIsHost(room) && group.state === 'open';
  const [step, setStep] = useState<'menu' | 'report' | 'remove'>('menu');
  const blocking = useAttempt();

  return (
    <Sheet visible title={name} padded={false} onClose={onClose}>
      {blocking.error ? <Notice banner tone="error" message={blocking.error} /> : null}
      <ListRow
        icon={isBlocked ? 'account-check-outline' : 'account-cancel-outline'}
        title={t(isBlocked ? 'member.unblock' : 'member.block')}
        subtitle={isBlocked ? undefined : t('member.blockHint')}
        trailing={null}
        disabled={blocking.busy}
        onPress={() => blocking.run(() => room.setBlocked(member.seat, !isBlocked), onClose)}
      />
      <ListRow
        icon="flag-outline"
        title={t('member.report')}
        subtitle={t('member.reportHint')}
        trailing={null}
        onPress={() => setStep('report')}
      />
      {canRemove && (
        <ListRow
          danger
          icon="account-remove-outline"
          title={t('member.remove')}
          onPress={() => setStep('remove')}
        />
      )}
      {/* Nested in the sheet, because iOS presents a second modal only from inside the first. */}
      {step === 'report' && <ReportDialog {...props} />}
      {step === 'remove' && (
        <ConfirmAction
          title={t('member.removeTitle', { name })}
          message={t('member.removeMessage')}
          confirmLabel={t('member.removeConfirm')}
          destructive
          action={() => room.removeMember(member.seat)}
          onDone={onClose}
          onCancel={onClose}
        />
      )}
    </Sheet>
  );
}
