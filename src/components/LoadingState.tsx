import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Lamps } from './Lamps';
import { Text } from './Text';
import { space } from './theme';

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation('common');
  const label = message ?? t('loading');
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.state}>
      <Lamps size={10} motion="loop" />
      <Text variant="small" color="quiet" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.l,
    padding: space.xl,
  },
});
