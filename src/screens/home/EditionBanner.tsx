import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import last from 'lodash/last';
import uniq from 'lodash/uniq';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Contest } from '../../../domain/catalogue/schemas';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { colors, COLUMN_WIDTH, radius, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../components/useFormat';
import { useCatalogue } from '../../context/catalogue/hooks';
import { Bunting } from './Bunting';

const LARGEST_YEAR = 76;

export function EditionBanner({ contest: { year, hostCity } }: { contest: Contest }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const catalogue = useCatalogue();
  const format = useFormat();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * space.l;
  const fontSize = Math.min(width / 5, LARGEST_YEAR);

  const lastShow = last(catalogue.showsOf(year));
  // Every nation of every show, by code, so that neither the qualifiers nor the winner stand out.
  const nationCodes = useMemo(() => {
    const entries = catalogue.showsOf(year).flatMap(show => catalogue.lineUp(show.id));
    return uniq(entries.map(entry => entry.nationCode)).sort();
  }, [catalogue, year]);
  const facts = compact([
    lastShow && format.date(lastShow.date),
    nationCodes.length > 0 && t('nations', { count: nationCodes.length }),
  ]);

  return (
    <View style={styles.banner}>
      <Touchable
        aria-label={t('openEdition', { city: hostCity, year })}
        onPress={() => navigation.navigate('CurrentEdition')}
      >
        <Bunting nationCodes={nationCodes} width={width} />
        <View style={styles.words}>
          <Text
            variant="display"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.15 }}
          >
            {year}
          </Text>
          <Text variant="headline" color="mine" align="center">
            {hostCity}
          </Text>
          <View style={styles.facts}>
            <Text variant="small" color="quiet" align="center" style={styles.factsText}>
              {facts.join(' · ') || t('currentEdition')}
            </Text>
            <Icon name="chevron-right" size={18} color="quiet" />
          </View>
        </View>
      </Touchable>
      <Button
        label={t('scoreNow')}
        style={styles.action}
        onPress={() => navigation.navigate('NewScorecard')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { overflow: 'hidden', backgroundColor: colors.panel, borderRadius: radius.xl },
  words: { alignItems: 'center', paddingHorizontal: space.l },
  facts: { flexDirection: 'row', alignItems: 'center', paddingTop: space.xs },
  factsText: { flexShrink: 1 },
  action: { margin: space.l },
});
