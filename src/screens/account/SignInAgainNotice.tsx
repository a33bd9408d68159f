import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useSession } from '../../context/hooks';

/** Draws nothing unless the server has turned this device's token down. */
export function SignInAgainNotice({ banner }: { banner?: boolean }) {
  const { t } = useTranslation(['account', 'errors']);
  const navigation = useNavigation();
  const wasRefused = useSession(({ profile, token }) => profile !== null && token === null);
  const isBanned = useSession(session => session.refusal?.code === 'banned');
  if (!wasRefused) return null;

  return (
    <Notice
      tone="error"
      icon="account-alert-outline"
      banner={banner}
      message={isBanned ? t('errors:banned') : t('signIn.again')}
      action={{ label: t('signIn.title'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
