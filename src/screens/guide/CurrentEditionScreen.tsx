import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { latestShow } from '../../../domain/guide/songs';
import { Tabs } from '../../components/Tabs';
import { useCatalogue, useLabels } from '../../context/catalogue/hooks';
import { ContestPage } from './parts/ContestPage';
import { EntryList } from './parts/EntryList';
import { NoLineUp } from './parts/NoLineUp';
import { NotFound } from './parts/NotFound';
import { ShowDates } from './parts/ShowDates';
import { PlaceAndPoints } from './parts/ShowResult';

export function CurrentEditionScreen() {
  const { t } = useTranslation('guide');
  const catalogue = useCatalogue();
  const labels = useLabels();
  const [showId, setShowId] = useState('');

  const [contest] = catalogue.contests;
  if (!contest) return <NotFound />;

  const shows = catalogue.showsOf(contest.year);
  const show = shows.find(({ id }) => id === showId) ?? latestShow(catalogue, contest.year);
  const entries = show ? catalogue.entriesOfShow(show.id) : [];

  return (
    <ContestPage
      contest={contest}
      subtitle={t('contest.current')}
      facts={show && <ShowDates shows={shows} />}
      selectedTab={showId}
      tabs={
        show && (
          <Tabs
            label={t('contest.shows')}
            options={shows.map(each => ({ value: each.id, label: labels.show(each) }))}
            value={show.id}
            onChange={setShowId}
          />
        )
      }
    >
      {entries.length > 0 ? (
        <EntryList entries={entries} trailing={entry => <PlaceAndPoints entry={entry} />} />
      ) : (
        <NoLineUp />
      )}
    </ContestPage>
  );
}
