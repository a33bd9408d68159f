import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface Props {
  title?: string;
  message: string;
  offline?: boolean;
  onRetry?: () => void;
  children?: ReactNode;
}

export function ErrorState({ title, message, offline, onRetry, children }: Props) {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      icon={offline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={title ?? t(offline ? 'offline' : 'wentWrong')}
      message={message}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    >
      {children}
    </EmptyState>
  );
}
