import { useTranslation } from 'react-i18next';
import { furthestEntries } from '../../../../domain/guide/songs';
import { EmptyState } from '../../../components/EmptyState';
import { useDeferredRows } from '../../../components/useDeferredRows';
import { useFormat } from '../../../components/useFormat';
import { useCatalogue } from '../../../context/catalogue/hooks';
import { ArtistRow } from './ArtistRow';
import { SongRow } from './SongRow';

export function NationSongs({ code }: { code: string }) {
  const entries = useCatalogue().entriesOfNation(code);
  const songs = useDeferredRows(furthestEntries(entries).reverse());
  if (songs.length === 0) return <NoEntries />;
  return songs.map(entry => <SongRow key={entry.id} entry={entry} lead="year" />);
}

export function NationArtists({ code }: { code: string }) {
  const catalogue = useCatalogue();
  const { compare } = useFormat();
  const ids = new Set(catalogue.entriesOfNation(code).map(entry => entry.artistId));
  const artists = useDeferredRows(
    [...ids].flatMap(id => catalogue.artist(id) ?? []).sort((a, b) => compare(a.name, b.name)),
  );
  if (artists.length === 0) return <NoEntries />;
  return artists.map(artist => <ArtistRow key={artist.id} artist={artist} />);
}

function NoEntries() {
  const { t } = useTranslation('guide');
  return <EmptyState icon="microphone-variant" title={t('nation.noEntries')} />;
}
