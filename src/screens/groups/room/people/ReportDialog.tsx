import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REPORT_REASONS, type ReportReason } from '../../../../../domain/groups/schemas';
import { Chips } from '../../../../components/Chips';
import { useSeatName } from '../../../../context/groups/hooks';
import { useServices } from '../../../../context/hooks';
import { ConfirmAction } from '../../ConfirmAction';
import type { MemberDialogProps } from '../types';

export function ReportDialog({ room, group, member, onClose }: MemberDialogProps) {
  const { t } = useTranslation('groups');
  const { toasts } = useServices();
  const name = useSeatName(room)(member.seat);
  const [reason, setReason] = useState<ReportReason>('name');
  const wroteTitle = member.isHost && group.title !== null;
  const reasons = REPORT_REASONS.filter(each => each !== 'title' || wroteTitle);

  return (
    <ConfirmAction
      title={t('report.title', { name })}
      message={t('report.message')}
      confirmLabel={t('report.submit')}
      action={() => room.report(member.seat, reason)}
      onDone={() => {
        onClose();
        toasts.show(t('report.sent'));
      }}
      onCancel={onClose}
    >
      <Chips
        label={t('report.question')}
        options={reasons.map(value => ({ value, label: t(`report.reason.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
    </ConfirmAction>
  );
}
