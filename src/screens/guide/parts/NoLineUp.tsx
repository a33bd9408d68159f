import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';

export function NoLineUp() {
  const { t } = useTranslation('guide');
  return (
    <EmptyState
      icon="microphone-variant"
      title={t('contest.noLineUp')}
      message={t('contest.noLineUpHint')}
    />
  );
}
