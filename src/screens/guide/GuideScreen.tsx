import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { useFormat } from '../../components/useFormat';
import { useCatalogue, useLabels } from '../../context/catalogue/hooks';
import { ContestRow } from './parts/ContestRow';
import { NationRow } from './parts/NationRow';

const TABS = ['history', 'nations'] as const;

export function GuideScreen() {
  const { t } = useTranslation('guide');
  const [tab, setTab] = useState<(typeof TABS)[number]>('history');
  const options = TABS.map(value => ({ value, label: t(value) }));
  return (
    <Screen variant="fixed" header={<Header title={t('title')} />}>
      <Tabs options={options} value={tab} onChange={setTab} />
      {tab === 'history' ? <History /> : <Nations />}
    </Screen>
  );
}

function History() {
  const { contests } = useCatalogue();
  return <FlatList data={contests} renderItem={({ item }) => <ContestRow contest={item} />} />;
}

function Nations() {
  const { nations } = useCatalogue();
  const { compare } = useFormat();
  const labels = useLabels();
  const codes = nations
    .map(nation => nation.code)
    .sort((a, b) => compare(labels.nation(a), labels.nation(b)));
  return (
    <FlatList
      data={codes}
      keyExtractor={code => code}
      renderItem={({ item }) => <NationRow code={item} />}
    />
  );
}
