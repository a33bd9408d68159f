import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import type { PlaceInYear } from '../../../domain/guide/nationStatistics';
import { Panel } from '../Panel';
import { Text } from '../Text';
import { colors, fonts, space } from '../theme';

const HEIGHT = 190;
const USUAL_FINALISTS = 26;
const MAX_YEARS_WITH_LARGE_DOTS = 30;

const theme = {
  background: colors.panel,
  plotBackground: colors.panel,
  grid: colors.rule,
  axis: colors.rule,
  text: colors.quiet,
  mutedText: colors.quiet,
  typography: { fontFamily: fonts.regular, axisLabelSize: 12 },
};

export function PlaceChart({ places }: { places: PlaceInYear[] }) {
  const { t } = useTranslation('guide');
  const [width, setWidth] = useState(0);
  const lastPlace = Math.max(USUAL_FINALISTS, ...places.map(({ place }) => place ?? 1));
  const hasGaps = places.some(({ place }) => place === null);
  const dotRadius = places.length > MAX_YEARS_WITH_LARGE_DOTS ? 2.25 : 3.5;
  // The chart puts the greatest value on top, so it plots how far each place is below first.
  const data = places.map(({ year, place }) => ({
    year: String(year),
    depth: place === null ? null : 1 - place,
  }));

  return (
    <Panel style={styles.panel}>
      <Text role="heading" aria-level={2} variant="figureSmall">
        {t('nation.chart')}
      </Text>
      <View onLayout={event => setWidth(event.nativeEvent.layout.width)} style={styles.chart}>
        {width > 0 && (
          <LineChart
            testID="place-chart"
            accessibilityLabel={t('nation.chartLabel', {
              first: places[0]?.year,
              last: places.at(-1)?.year,
            })}
            data={data}
            xKey="year"
            series={[{ yKey: 'depth', color: colors.outline, strokeWidth: 1.5 }]}
            width={width}
            height={HEIGHT}
            theme={theme}
            yDomain={[1 - lastPlace, 0]}
            formatYLabel={depth => String(Math.round(1 - depth))}
            labelStrategy="skip"
            labelMinGap={20}
            decimation={false}
            legend={false}
            showHorizontalGridLines
            showDots
            renderDot={({ x, y, value, dataIndex }) => (
              <Circle
                key={dataIndex}
                cx={x}
                cy={y}
                r={value === 0 ? 4.5 : dotRadius}
                fill={value === 0 ? colors.mine : colors.text}
              />
            )}
          />
        )}
      </View>
      {hasGaps && (
        <Text variant="small" color="quiet">
          {t('nation.chartHint')}
        </Text>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.xs },
  chart: { height: HEIGHT, marginHorizontal: -space.s },
});
