import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Profile } from '../../../../domain/account/schemas';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Panel } from '../../../components/Panel';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';

/** Who is signed in, or the way to sign in. */
export function Identity({ profile }: { profile: Profile | null }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();

  if (!profile) {
    return (
      <Panel>
        <Text variant="lead">{t('settings.signedOut')}</Text>
        <Text color="quiet">{t('signIn.reason')}</Text>
        <Button label={t('signIn.title')} onPress={() => navigation.navigate('SignIn')} />
      </Panel>
    );
  }

  const { displayName, email } = profile;
  return (
    <View style={styles.identity}>
      <Avatar name={displayName ?? email} size={56} color="mine" />
      <View style={styles.words}>
        <Text variant="lead">{displayName ?? t('settings.signedIn')}</Text>
        <Text color="quiet">{email}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: space.l, paddingVertical: space.xs },
  words: { flex: 1 },
});
