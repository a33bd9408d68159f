import { memo } from 'react';
import type { Artist } from '../../../../domain/catalogue/schemas';
import { Artwork } from '../../../components/Artwork';
import { initials } from '../../../components/initials';
import { ListRow } from '../../../components/ListRow';
import { useCatalogue, useLabels } from '../../../context/catalogue/hooks';
import { useLinks } from './useLinks';

const listOnce = (items: (string | number)[]) => [...new Set(items)].join(', ');

/** Nations and years tell namesakes apart. */
export const ArtistRow = memo(function ArtistRow({ artist }: { artist: Artist }) {
  const labels = useLabels();
  const links = useLinks();
  const entries = useCatalogue().entriesOfArtist(artist.id);
  const codes = entries.map(entry => entry.nationCode);
  const years = entries.map(entry => entry.year);

  return (
    <ListRow
      ruled
      singleLine
      leading={
        <Artwork nationCode={codes[0] ?? ''} label={initials(artist.name)} width={42} height={42} />
      }
      title={artist.name}
      subtitle={`${listOnce(codes.map(labels.nation))} · ${listOnce(years)}`}
      onPress={() => links.artist(artist.id)}
    />
  );
});
