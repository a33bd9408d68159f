import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LabelledEntry } from '../../types/entry';
import { Flag } from '../Flag';
import { FontScaleLimit, useFontScale } from '../FontScaleLimit';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { colors, MAX_DENSE_FONT_SCALE, radius, space } from '../theme';
import { Touchable } from '../Touchable';

export function WinnerBlock({ entry, onPress }: { entry: LabelledEntry; onPress: () => void }) {
  const { t } = useTranslation('guide');
  const { points } = entry;
  // Large text needs the flag's width for the nation's name.
  const flagWidth = useFontScale() > 1 ? 33 : 54;
  return (
    <FontScaleLimit value={MAX_DENSE_FONT_SCALE}>
      <Touchable testID="winner" onPress={onPress} style={styles.block}>
        <Flag code={entry.nationCode} width={flagWidth} />
        <View style={styles.words}>
          <View style={styles.kicker}>
            <Icon name="trophy" size={14} color="ground" />
            <Text variant="smallStrong" color="ground">
              {t('outcome.winner')}
            </Text>
          </View>
          <Text variant="lead" color="ground">
            {entry.nationName}
          </Text>
          <View style={styles.songAndArtist}>
            <Text variant="smallStrong" color="ground">
              {entry.song}
            </Text>
            <Text variant="small" color="ground">
              {entry.artistName}
            </Text>
          </View>
        </View>
        {points !== null && (
          <Text variant="headline" color="ground">
            {points}
          </Text>
        )}
      </Touchable>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  block: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    marginHorizontal: space.l,
    marginTop: space.s,
    padding: space.m,
    backgroundColor: colors.mine,
    borderRadius: radius.l,
  },
  words: { flex: 1 },
  songAndArtist: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s },
  kicker: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
