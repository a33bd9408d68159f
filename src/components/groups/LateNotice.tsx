import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice';

interface Props {
  count: number;
  banner?: boolean;
  onReview: () => void;
}

export function LateNotice({ count, banner, onReview }: Props) {
  const { t } = useTranslation('groups');
  return (
    <Notice
      banner={banner}
      tone="offline"
      icon="clock-alert-outline"
      message={t('late.notice', { count })}
      action={{ label: t('late.review'), onPress: onReview }}
    />
  );
}
