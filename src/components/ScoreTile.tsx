import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOP_SCORE } from '../../domain/scoring';
import { Icon } from './Icon';
import { Text } from './Text';
import { colors, radius } from './theme';

interface Props {
  value: number | null | undefined;
  /** Stored on this device, but not yet confirmed by the server. */
  waiting?: boolean;
  size?: number;
  testID?: string;
}

export const ScoreTile = memo(function ScoreTile({ value, waiting, size = 48, testID }: Props) {
  const { t } = useTranslation('common');
  const score = value ? t('score.points', { count: value }) : t('score.blank');
  return (
    <View
      accessible
      role="img"
      aria-label={waiting ? t('score.waiting', { score }) : score}
      testID={testID}
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / (value === TOP_SCORE ? 2 : 5) },
        value ? styles.scored : styles.blank,
        value === TOP_SCORE && styles.twelve,
      ]}
    >
      <Text
        variant="title"
        color={value ? 'ground' : 'quiet'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
      >
        {value ?? '–'}
      </Text>
      {waiting && (
        <View style={styles.waiting}>
          <Icon name="clock-outline" size={14} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  blank: { borderColor: colors.outline, borderStyle: 'dashed', borderWidth: 1 },
  scored: { backgroundColor: colors.mine },
  twelve: { backgroundColor: colors.twelve },
  waiting: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.ground,
    borderRadius: radius.round,
  },
});
