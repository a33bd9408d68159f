import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../components/ErrorState';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';
import { useCatalogueState } from '../context/catalogue/hooks';
import { useServices } from '../context/hooks';

function FirstDownload() {
  const { t } = useTranslation('errors');
  const { catalogue } = useServices();
  const failure = useCatalogueState(state => (state.isRefreshing ? null : state.failure));
  const isOffline = failure?.code === 'offline';

  return (
    <Screen>
      {failure ? (
        <ErrorState
          offline={isOffline}
          title={t('firstLaunch.title')}
          message={isOffline ? t('firstLaunch.offline') : t(failure.code)}
          onRetry={() => void catalogue.refresh()}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

/** Holds a screen back until there is a catalogue, which only a first launch lacks. */
export function CatalogueGate({ children }: { children: ReactNode }) {
  const isReady = useCatalogueState(state => state.catalogue !== null);
  return isReady ? children : <FirstDownload />;
}
