import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';

export function ScoreTogether() {
  const { t } = useTranslation(['home', 'groups']);
  const navigation = useNavigation();

  return (
    <Section title={t('together')}>
      <Text color="quiet" style={styles.message}>
        {t('togetherMessage')}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="room"
          label={t('groups:start')}
          style={styles.action}
          onPress={() => navigation.navigate('NewGroup')}
        />
        <Button
          variant="secondary"
          label={t('groups:joinWithCode')}
          style={styles.action}
          onPress={() => navigation.navigate('Join')}
        />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: -space.s },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  action: { flexGrow: 1 },
});
