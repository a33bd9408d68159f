import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import type { SaveState } from '../../context/scorecards/hooks';

const looks = {
  draft: { icon: 'pencil-outline', color: 'quiet' },
  localOnly: { icon: 'cellphone-check', color: 'quiet' },
  sending: { icon: 'cloud-upload-outline', color: 'quiet' },
  waiting: { icon: 'cloud-off-outline', color: 'mine' },
  refused: { icon: 'cloud-alert-outline', color: 'danger' },
  synced: { icon: 'cloud-check-outline', color: 'room' },
} as const;

export function SaveStatus({ state }: { state: SaveState }) {
  const { t } = useTranslation('scorecards');
  return (
    <View style={styles.status}>
      <Icon name={looks[state].icon} color={looks[state].color} size={16} />
      <Text variant="small" color="quiet" numberOfLines={1} style={styles.words}>
        {t(`saveState.${state}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
