import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Entry } from '../../../../domain/catalogue/schemas';
import { outcomeOf } from '../../../../domain/guide/songs';
import { Text } from '../../../components/Text';
import { MAX_FIXED_FONT_SCALE, space } from '../../../components/theme';
import { useFormat } from '../../../components/useFormat';
import { useCatalogue } from '../../../context/catalogue/hooks';

/** The end of a row in running order. */
export function PlaceAndPoints({ entry }: { entry: Entry }) {
  const { t } = useTranslation('common');
  const format = useFormat();
  const won = outcomeOf(useCatalogue(), entry) === 'winner';
  return (
    <View style={styles.result}>
      {entry.place !== null && (
        <Text variant="figure" color={won ? 'mine' : 'text'}>
          {format.ordinal(entry.place)}
        </Text>
      )}
      {entry.points !== null && (
        <Text variant="small" color="quiet" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {t('score.points', { count: entry.points })}
        </Text>
      )}
    </View>
  );
}

/** The end of a scoreboard row. */
export function Points({ entry }: { entry: Entry }) {
  const { t } = useTranslation('guide');
  const qualified = outcomeOf(useCatalogue(), entry) === 'qualified';
  return (
    <View style={styles.result}>
      {entry.points !== null && <Text variant="figure">{entry.points}</Text>}
      {qualified && (
        <Text variant="small" color="room" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
          {t('outcome.qualified')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'flex-end', paddingRight: space.xs },
});
