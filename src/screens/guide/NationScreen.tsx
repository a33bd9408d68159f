import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Tabs } from '../../components/Tabs';
import { useCatalogue, useLabels } from '../../context/catalogue/hooks';
import type { ScreenProps } from '../../types/navigation';
import { DetailPage } from './parts/DetailPage';
import { FanClubs } from './parts/FanClubs';
import { NationArtists, NationSongs } from './parts/NationLists';
import { NationRecord } from './parts/NationRecord';
import { NotFound } from './parts/NotFound';

const TABS = ['entries', 'artists', 'fanClubs'] as const;

export function NationScreen({ route }: ScreenProps<'Nation'>) {
  const { t } = useTranslation('guide');
  const catalogue = useCatalogue();
  const labels = useLabels();
  const [tab, setTab] = useState<(typeof TABS)[number]>('entries');

  const code = route.params.code.toUpperCase();
  if (!catalogue.nation(code)) return <NotFound />;

  const tabs = TABS.map(value => ({ value, label: t(value) }));
  return (
    <DetailPage
      title={labels.nation(code)}
      intro={<NationRecord code={code} />}
      tabs={<Tabs options={tabs} value={tab} onChange={setTab} />}
      selectedTab={tab}
    >
      {tab === 'entries' && <NationSongs code={code} />}
      {tab === 'artists' && <NationArtists code={code} />}
      {tab === 'fanClubs' && <FanClubs code={code} />}
    </DetailPage>
  );
}
