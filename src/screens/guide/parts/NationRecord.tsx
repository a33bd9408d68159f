import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { nationStatistics } from '../../../../domain/guide/nationStatistics';
import { Flag } from '../../../components/Flag';
import { Figures } from '../../../components/guide/Figures';
import { PlaceChart } from '../../../components/guide/PlaceChart';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Panel } from '../../../components/Panel';
import { useFormat } from '../../../components/useFormat';
import { useCatalogue } from '../../../context/catalogue/hooks';
import { useLinks } from './useLinks';

export function NationRecord({ code }: { code: string }) {
  const { t } = useTranslation('guide');
  const catalogue = useCatalogue();
  const format = useFormat();
  const links = useLinks();
  const record = nationStatistics(catalogue, code);
  const { firstYear, wins, bestPlace, averagePlace } = record;
  if (firstYear === null) return <Flag code={code} width={84} />;

  return (
    <>
      <Panel rows>
        <ListRow
          leading={
            <View style={styles.flag}>
              <Flag code={code} width={84} />
            </View>
          }
          title={t('nation.debut', { year: firstYear })}
          subtitle={catalogue.contest(firstYear)?.hostCity}
          onPress={() => links.contest(firstYear)}
        />
      </Panel>
      <Figures
        columns={2}
        figures={[
          { label: t('nation.participations'), value: record.participations },
          { label: t('nation.wins'), value: wins, highlighted: wins > 0 },
          { label: t('nation.bestPlace'), value: bestPlace && format.ordinal(bestPlace) },
          { label: t('nation.averagePlace'), value: averagePlace && format.mean(averagePlace) },
        ]}
      />
      {!record.reachedFinal && <Notice message={t('nation.neverInFinal')} />}
      {bestPlace !== null && <PlaceChart places={record.placesByYear} />}
    </>
  );
}

const styles = StyleSheet.create({
  flag: { paddingVertical: 6, paddingRight: 4 },
});
