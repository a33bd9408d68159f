import { useTranslation } from 'react-i18next';
import { ErrorState } from '../components/ErrorState';
import { Header } from '../components/Header';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';

interface Props {
  hasFailed: boolean;
  onRetry: () => void;
}

/** Rendered while a lazy screen's module is loading, or after it failed to load. */
export function LazyScreenFallback({ hasFailed, onRetry }: Props) {
  const { t } = useTranslation('navigation');
  return (
    <Screen header={<Header title={t('appName')} />}>
      {hasFailed ? (
        <ErrorState
          offline
          title={t('loadFailed.title')}
          message={t('loadFailed.message')}
          onRetry={onRetry}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
