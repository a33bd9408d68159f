import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../components/FontScaleLimit';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { colors, radius, space, TOUCH_SIZE } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useCatalogue } from '../../context/catalogue/hooks';

const CELL_PADDING = 2;

interface Props {
  year: number;
  onChoose: (year: number) => void;
  onClose: () => void;
}

/** Every contest that has a show, newest first, by decade: five to a row, or three with large text. */
export function ContestSheet({ year: selectedYear, onChoose, onClose }: Props) {
  const { t } = useTranslation('scorecards');
  const cellWidth = useFontScale() > 1 ? '33%' : '20%';
  const catalogue = useCatalogue();
  const contests = catalogue.contests.filter(({ year }) => catalogue.showsOf(year).length > 0);
  const decades = Object.entries(groupBy(contests, ({ year }) => Math.floor(year / 10))).reverse();

  return (
    <Sheet visible title={t('picker.choose')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('picker.contest')} style={styles.decades}>
        {decades.map(([decade, decadeContests]) => (
          <View key={decade} style={styles.decade}>
            {decadeContests.map(({ year, hostCity }) => {
              const isSelected = year === selectedYear;
              return (
                <View key={year} style={[styles.cell, { width: cellWidth }]}>
                  <Touchable
                    role="radio"
                    aria-checked={isSelected}
                    aria-label={t('picker.edition', { city: hostCity, year })}
                    onPress={() => onChoose(year)}
                    style={[styles.year, isSelected && styles.selected]}
                  >
                    <Text
                      variant="figureSmall"
                      color={isSelected ? 'ground' : 'text'}
                      numberOfLines={1}
                    >
                      {year}
                    </Text>
                  </Touchable>
                </View>
              );
            })}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  decades: { gap: space.m, marginHorizontal: -CELL_PADDING },
  decade: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { padding: CELL_PADDING },
  year: {
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.key,
    borderColor: colors.outline,
    borderRadius: radius.m,
    borderWidth: 1,
  },
  selected: { backgroundColor: colors.mine, borderColor: colors.mine },
});
