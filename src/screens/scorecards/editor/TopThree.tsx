import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getScorecardProgress, scorecardRanking } from '../../../../domain/scorecards/scorecard';
import { TOP_SCORE } from '../../../../domain/scoring';
import { Flag } from '../../../components/Flag';
import { Text } from '../../../components/Text';
import { colors, space, TOUCH_SIZE } from '../../../components/theme';
import { useFormat } from '../../../components/useFormat';
import { useScorecard } from '../../../context/scorecards/hooks';
import type { LabelledEntry } from '../../../types/entry';

/** Above this scale, the third entry overflows a 320-point screen. */
const MAX_FONT_SCALE = 1.15;

/** The head of the live ranking, over a line that fills as the show is scored. */
export function TopThree({ id, lineUp }: { id: string; lineUp: LabelledEntry[] }) {
  const { t } = useTranslation(['scorecards', 'common']);
  const format = useFormat();
  const card = useScorecard(id);
  const topThree = scorecardRanking(lineUp, card).slice(0, 3);
  const progress = getScorecardProgress(lineUp, card);

  return (
    <View testID="top-three" style={styles.strip}>
      <View accessible role="img" aria-label={t('editor.progress', progress)}>
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant="small"
          color="quiet"
          style={styles.count}
        >
          {progress.scored}/{progress.total}
        </Text>
      </View>
      <View role="list" aria-label={t('editor.topThree')} style={styles.places}>
        {topThree.map(({ entry, place, value }) => (
          <View
            key={entry.id}
            accessible
            role="listitem"
            aria-label={t('editor.place', {
              place: format.ordinal(place),
              nation: entry.nationName,
              points: t('common:score.points', { count: value }),
            })}
            style={styles.place}
          >
            <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="small" color="quiet">
              {place}
            </Text>
            <Flag code={entry.nationCode} width={27} />
            <Text
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              variant="figureSmall"
              color={value === TOP_SCORE ? 'twelve' : 'mine'}
            >
              {value}
            </Text>
          </View>
        ))}
        {topThree.length === 0 && (
          <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            role="listitem"
            variant="small"
            color="quiet"
            numberOfLines={1}
          >
            {t('editor.topThreeHint')}
          </Text>
        )}
      </View>
      <View
        style={[
          styles.progress,
          { width: `${(progress.scored / Math.max(progress.total, 1)) * 100}%` },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    backgroundColor: colors.panel,
  },
  count: { minWidth: 40, marginLeft: space.l },
  places: { flex: 1, flexDirection: 'row', marginRight: space.s },
  place: { minWidth: '33%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 2, backgroundColor: colors.mine },
});
