import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../components/useGoBack';
import { useSession } from '../../context/hooks';
import { SignInSteps } from './signIn/SignInSteps';

export function SignInScreen() {
  const { t } = useTranslation('account');
  const goBack = useGoBack();
  const isSignedIn = useSession(session => session.token !== null);

  useEffect(() => {
    if (isSignedIn) goBack();
  }, [isSignedIn, goBack]);

  return <SignInSteps title={t('signIn.title')} reason={t('signIn.reason')} />;
}
