import { useTranslation } from 'react-i18next';
import type { Entry } from '../../../../domain/catalogue/schemas';
import { outcomeOf } from '../../../../domain/guide/songs';
import { Flag } from '../../../components/Flag';
import { ListRow } from '../../../components/ListRow';
import { Panel } from '../../../components/Panel';
import { useCatalogue, useLabels } from '../../../context/catalogue/hooks';
import { PlaceAndPoints } from './ShowResult';
import { useLinks } from './useLinks';

/** Where an entry leads: its artist, nation and contest, and the same song in its other show. */
export function EntryLinks({ entry }: { entry: Entry }) {
  const { t } = useTranslation('guide');
  const catalogue = useCatalogue();
  const labels = useLabels();
  const links = useLinks();
  const contest = catalogue.contest(entry.year);
  const otherShows = catalogue.entriesOfSong(entry).filter(other => other.id !== entry.id);

  return (
    <Panel rows>
      <ListRow
        icon="microphone-variant"
        title={entry.artistName}
        subtitle={t('entry.artist')}
        onPress={() => links.artist(entry.artistId)}
      />
      <ListRow
        leading={<Flag code={entry.nationCode} width={24} />}
        title={labels.nation(entry.nationCode)}
        subtitle={t('entry.nation')}
        onPress={() => links.nation(entry.nationCode)}
      />
      {contest && (
        <ListRow
          icon="map-marker-outline"
          title={`${contest.hostCity} ${contest.year}`}
          subtitle={t('contest.label')}
          onPress={() => links.contest(contest.year)}
        />
      )}
      {otherShows.map(other => (
        <ListRow
          key={other.id}
          icon="podium"
          title={labels.showOfYear(other.showId)}
          subtitle={t(`outcome.${outcomeOf(catalogue, other)}`)}
          trailing={<PlaceAndPoints entry={other} />}
          onPress={() => links.entry(other)}
        />
      ))}
    </Panel>
  );
}
