import { useTranslation } from 'react-i18next';
import type { Entry } from '../../../../domain/catalogue/schemas';
import { outcomeOf } from '../../../../domain/guide/songs';
import { Flag } from '../../../components/Flag';
import { ListRow } from '../../../components/ListRow';
import { Panel } from '../../../components/Panel';
import { useCatalogue, useLabels } from '../../../context/catalogue/hooks';
import { PlaceAndPoints } from './ShowResult';
import { useLinks } from './useLinks';

interface Props {
  entry: Entry;
  /** Adds a link to `entry` itself, for screens other than Entry Detail. */
  includeSelf?: boolean;
}

/** Links to the artist, nation and contest of `entry`, and to the same song in other shows. */
export function EntryLinks({ entry, includeSelf }: Props) {
  const { t } = useTranslation('guide');
  const catalogue = useCatalogue();
  const labels = useLabels();
  const links = useLinks();
  const contest = catalogue.contest(entry.year);
  const linkedEntries = catalogue
    .entriesOfSong(entry)
    .filter(({ id }) => includeSelf || id !== entry.id);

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
      {linkedEntries.map(linkedEntry => (
        <ListRow
          key={linkedEntry.id}
          icon="podium"
          title={labels.showOfYear(linkedEntry.showId)}
          subtitle={t(`outcome.${outcomeOf(catalogue, linkedEntry)}`)}
          trailing={<PlaceAndPoints entry={linkedEntry} />}
          onPress={() => links.entry(linkedEntry)}
        />
      ))}
    </Panel>
  );
}
