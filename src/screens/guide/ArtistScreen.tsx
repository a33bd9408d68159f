import { useTranslation } from 'react-i18next';
import { furthestEntries } from '../../../domain/guide/songs';
import { Marquee } from '../../components/guide/Marquee';
import { initials } from '../../components/initials';
import { Panel } from '../../components/Panel';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useFormat } from '../../components/useFormat';
import { useCatalogue } from '../../context/catalogue/hooks';
import type { ScreenProps } from '../../types/navigation';
import { Hero } from './parts/Hero';
import { NationRow } from './parts/NationRow';
import { NotFound } from './parts/NotFound';
import { SongRow } from './parts/SongRow';

export function ArtistScreen({ route }: ScreenProps<'Artist'>) {
  const { t } = useTranslation('guide');
  const catalogue = useCatalogue();
  const format = useFormat();

  const artist = catalogue.artist(route.params.id);
  if (!artist) return <NotFound />;

  const songs = furthestEntries(catalogue.entriesOfArtist(artist.id)).reverse();
  const nations = [...new Set(songs.map(entry => entry.nationCode))];
  const otherNames = new Set(songs.map(entry => entry.artistName));
  otherNames.delete(artist.name);
  const names = format.list([...otherNames]);

  return (
    <Screen header={<Header title={t('entry.artist')} />}>
      <Hero
        photo={artist.photo}
        subject={artist.name}
        nationCode={nations[0] ?? ''}
        artworkLabel={initials(artist.name)}
        uncropped
      />
      <Marquee title={artist.name} subtitle={names && t('artist.billedAs', { names })} />
      <Section title={t('entries')}>
        <Panel rows>
          {songs.map(entry => (
            <SongRow key={entry.id} entry={entry} />
          ))}
        </Panel>
      </Section>
      <Section title={t('artist.sangFor')}>
        <Panel rows>
          {nations.map(code => (
            <NationRow key={code} code={code} />
          ))}
        </Panel>
      </Section>
    </Screen>
  );
}
