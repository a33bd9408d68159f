import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useServices, useSession } from '../../context/hooks';
import { useScorecardsRefresh } from '../../context/scorecards/hooks';
import { SignInAgainNotice } from '../account/SignInAgainNotice';

/** Says why the account's scorecards could not be fetched, if they could not. */
export function SyncNotice() {
  const { t } = useTranslation(['scorecards', 'common']);
  const { scorecards, outbox } = useServices();
  const { failure } = useScorecardsRefresh();
  const isSignedIn = useSession(session => session.token !== null);
  if (!isSignedIn) return <SignInAgainNotice />;
  if (!failure) return null;

  function retry() {
    outbox.drain();
    void scorecards.refresh();
  }

  return (
    <Notice
      tone="offline"
      message={t('list.stale')}
      action={{ label: t('common:retry'), onPress: retry }}
    />
  );
}
