import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { LampRing } from '../../components/LampRing';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useFormat } from '../../components/useFormat';
import { useOpenPage } from './useOpenPage';

const FACT_SOURCES = [
  'EurovisionAPI/dataset',
  'jekrch/eurovision-ranker',
  'jekrch/eurovision-analytics',
  'ruslanbes/eurovision-top-20',
  'OGAE International',
];
const DESIGN_SOURCES = [
  'Unbounded (OFL)',
  'Fira Sans (OFL)',
  'country-flag-icons (MIT)',
  'Material Design Icons (Apache-2.0)',
];

export function AboutScreen() {
  const { t } = useTranslation(['account', 'navigation']);
  const format = useFormat();
  const openPage = useOpenPage();

  return (
    <Screen header={<Header title={t('about.title')} />}>
      <View style={styles.mark}>
        <LampRing size={120}>
          <Icon name="sofa" size={52} />
        </LampRing>
        <Text variant="headline" style={styles.name}>
          {t('navigation:appName')}
        </Text>
        <Text align="center">{t('about.tagline')}</Text>
        <Text variant="small" color="quiet">
          {t('about.version', { version })}
        </Text>
      </View>
      <Section title={t('about.unofficialTitle')}>
        <Text color="quiet">{t('about.unofficial')}</Text>
      </Section>
      <Section title={t('about.credits')}>
        <Panel rows>
          <ListRow
            title={t('about.facts')}
            subtitle={t('about.factsCredit', { sources: format.list(FACT_SOURCES) })}
          />
          <ListRow title={t('about.media')} subtitle={t('about.mediaCredit')} />
          <ListRow title={t('about.design')} subtitle={format.list(DESIGN_SOURCES)} />
          <ListRow title={t('about.translations')} subtitle={t('about.translationsCredit')} />
        </Panel>
      </Section>
      <Button
        label={t('settings.contact')}
        icon="email-outline"
        variant="secondary"
        onPress={() => openPage('contact')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', gap: space.xs, paddingTop: space.l },
  name: { paddingTop: space.m },
});
