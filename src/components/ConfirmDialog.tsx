import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog(props: Props) {
  const { visible, title, message, error, children } = props;
  const { confirmLabel, cancelLabel, destructive, busy, onConfirm, onCancel } = props;
  const { t } = useTranslation('common');
  return (
    <Dialog
      visible={visible}
      title={title}
      message={message}
      onClose={onCancel}
      actions={
        <>
          {error ? <Notice tone="error" message={error} /> : null}
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            busy={busy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={onCancel} />
        </>
      }
    >
      {children}
    </Dialog>
  );
}
