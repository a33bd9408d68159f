import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useOpenPage } from '../account/useOpenPage';

export function TermsLinks() {
  const { t } = useTranslation('account');
  const openPage = useOpenPage();
  return (
    <View style={styles.links}>
      {(['terms', 'privacy'] as const).map(page => (
        <Button
          key={page}
          label={t(`settings.${page}`)}
          variant="quiet"
          compact
          onPress={() => openPage(page)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginTop: 'auto' },
});
