import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';

export function EmptyResult() {
  const { t } = useTranslation('results');
  return <EmptyState icon="podium" title={t('emptyTitle')} message={t('emptyMessage')} />;
}
