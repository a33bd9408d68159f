import { useTranslation } from 'react-i18next';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';

/** Rendered without services or a navigator, when device storage cannot be read. */
export function StartupErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation('navigation');
  return (
    <Screen>
      <ErrorState
        title={t('startupFailed.title')}
        message={t('startupFailed.message')}
        onRetry={onRetry}
      />
    </Screen>
  );
}
