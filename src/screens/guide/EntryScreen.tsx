import { useTranslation } from 'react-i18next';
import { outcomeOf, type Outcome } from '../../../domain/guide/songs';
import { Badge } from '../../components/Badge';
import { Figures } from '../../components/guide/Figures';
import { Marquee } from '../../components/guide/Marquee';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import type { ColorName } from '../../components/theme';
import { useFormat } from '../../components/useFormat';
import { useCatalogue, useLabels } from '../../context/catalogue/hooks';
import type { ScreenProps } from '../../types/navigation';
import { EntryLinks } from './parts/EntryLinks';
import { EntryVideos } from './parts/EntryVideos';
import { Hero } from './parts/Hero';
import { NotFound } from './parts/NotFound';

const OUTCOME_COLORS: Partial<Record<Outcome, ColorName>> = {
  winner: 'mine',
  qualified: 'room',
  disqualified: 'danger',
  withdrawn: 'danger',
};

export function EntryScreen({ route }: ScreenProps<'Entry'>) {
  const { t } = useTranslation('guide');
  const catalogue = useCatalogue();
  const format = useFormat();
  const labels = useLabels();

  const entry = catalogue.entry(route.params.id);
  if (!entry) return <NotFound />;

  const outcome = outcomeOf(catalogue, entry);
  const won = outcome === 'winner';
  const place = entry.place && format.ordinal(entry.place);
  const figures = [
    { label: t('entry.place'), value: place, highlighted: won },
    { label: t('entry.points'), value: entry.points },
    { label: t('entry.runningOrder'), value: entry.runningOrder },
  ];

  return (
    <Screen
      header={
        <Header
          title={labels.nation(entry.nationCode)}
          subtitle={labels.showOfYear(entry.showId)}
        />
      }
    >
      <Hero
        photo={catalogue.artist(entry.artistId)?.photo}
        subject={entry.artistName}
        nationCode={entry.nationCode}
        artworkLabel={String(entry.year)}
        uncropped
      />
      <Marquee
        title={entry.song}
        subtitle={entry.artistName}
        badge={
          <Badge label={t(`outcome.${outcome}`)} color={OUTCOME_COLORS[outcome]} filled={won} />
        }
      />
      {figures.some(({ value }) => value !== null) && <Figures columns={3} figures={figures} />}
      <EntryVideos entry={entry} />
      <EntryLinks entry={entry} />
    </Screen>
  );
}
