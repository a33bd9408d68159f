import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { Result } from '../../types/failure';
import { useAttempt } from './useAttempt';

interface Props<T> {
  title: string;
  message?: string;
  confirmLabel: string;
  destructive?: boolean;
  action: () => Promise<Result<T>>;
  onDone: (value: T) => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Asks first, then stays open until the server has agreed, or with the reason why it has not. */
export function ConfirmAction<T>({ action, onDone, ...dialog }: Props<T>) {
  const attempt = useAttempt();
  return (
    <ConfirmDialog
      visible
      busy={attempt.busy}
      error={attempt.error}
      onConfirm={() => attempt.run(action, onDone)}
      {...dialog}
    />
  );
}
