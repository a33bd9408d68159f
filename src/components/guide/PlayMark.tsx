import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { colors, radius } from '../theme';

/** Lit for a video that plays here; dashed, like a blank score, for one that must be looked for. */
export function PlayMark({ stored }: { stored: boolean }) {
  const { t } = useTranslation('guide');
  return (
    <View
      role="img"
      aria-label={t(stored ? 'video.play' : 'video.find')}
      style={[styles.mark, stored ? styles.stored : styles.missing]}
    >
      <Icon name={stored ? 'play' : 'magnify'} size={22} color={stored ? 'ground' : 'quiet'} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  stored: { backgroundColor: colors.mine },
  missing: { borderColor: colors.outline, borderStyle: 'dashed', borderWidth: 1 },
});
