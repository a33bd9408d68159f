import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { latestShow } from '../../../domain/guide/songs';
import { Chips } from '../../components/Chips';
import { Tabs } from '../../components/Tabs';
import { space } from '../../components/theme';
import { useFormat } from '../../components/useFormat';
import { useCatalogue, useLabels } from '../../context/catalogue/hooks';
import type { ScreenProps } from '../../types/navigation';
import { ContestPage } from './parts/ContestPage';
import { EntryList } from './parts/EntryList';
import { NoLineUp } from './parts/NoLineUp';
import { NotFound } from './parts/NotFound';
import { Scoreboard } from './parts/Scoreboard';
import { ShowVideos } from './parts/ShowVideos';

const TABS = ['entries', 'results', 'videos'] as const;

export function ContestScreen({ route }: ScreenProps<'Contest'>) {
  const { t } = useTranslation('guide');
  const catalogue = useCatalogue();
  const format = useFormat();
  const labels = useLabels();
  const [tab, setTab] = useState<(typeof TABS)[number]>('entries');
  const [showId, setShowId] = useState('');

  const contest = catalogue.contest(route.params.year);
  if (!contest) return <NotFound />;

  const { year, cancelled } = contest;
  const shows = catalogue.showsOf(year);
  const show = shows.find(({ id }) => id === showId) ?? latestShow(catalogue, year);
  const entries = show ? catalogue.entriesOfShow(show.id) : [];
  const tabs = TABS.map(value => ({ value, label: t(value) }));
  const lists = {
    entries: <EntryList entries={entries} />,
    results: <Scoreboard entries={entries} cancelled={cancelled} />,
    videos: <ShowVideos entries={entries} />,
  };

  return (
    <ContestPage
      contest={contest}
      subtitle={show && `${labels.show(show)} · ${format.date(show.date)}`}
      tabs={<Tabs options={tabs} value={tab} onChange={setTab} />}
      selectedTab={tab}
    >
      {show && shows.length > 1 && (
        <View style={styles.shows}>
          <Chips
            label={t('contest.shows')}
            options={shows.map(each => ({ value: each.id, label: labels.show(each) }))}
            value={show.id}
            onChange={setShowId}
          />
        </View>
      )}
      {entries.length > 0 ? lists[tab] : <NoLineUp />}
    </ContestPage>
  );
}

const styles = StyleSheet.create({
  shows: { paddingHorizontal: space.l, paddingTop: space.m, paddingBottom: space.s },
});
