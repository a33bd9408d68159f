import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '../../components/LoadingState';
import { useScorecardsRefresh } from '../../context/scorecards/hooks';
import { SyncNotice } from './SyncNotice';

/** Holds back "there is nothing here" until the server has had its say, or has failed to. */
export function OnceFetched({ children }: { children: ReactNode }) {
  const { t } = useTranslation('scorecards');
  const { isRefreshing, hasTried } = useScorecardsRefresh();
  if (isRefreshing && !hasTried) return <LoadingState message={t('list.refreshing')} />;

  return (
    <>
      <SyncNotice />
      {children}
    </>
  );
}
