import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoardRow } from '../../../domain/board';
import type { Award } from '../../../domain/results/awards';
import type { JurorAward } from '../../../domain/results/jurorAwards';
import { countRevealSteps, type RevealSlot } from '../../../domain/results/reveal';
import type { SongAward } from '../../../domain/results/songAwards';
import { useFormat } from '../../components/useFormat';
import type { LabelledEntry } from '../../types/entry';
import type { FormattedAward, FormattedRow, ResultRow } from '../../types/results';

interface AwardOptions {
  /** Null omits members' names. */
  getSeatName: ((seat: number) => string) | null;
  maxNameCount: number;
}

/** Formatters for a group's result in the app's language. */
export function useResultFormat() {
  const { t } = useTranslation('results');
  const format = useFormat();

  return useMemo(() => {
    /** For example "Anna, Ben and 4 more" when `maxCount` is 3. */
    function formatNames(names: readonly string[], maxCount = Infinity): string {
      if (names.length <= maxCount) return format.list(names);
      const listed = names.slice(0, maxCount - 1);
      return t('andMore', { names: listed.join(', '), count: names.length - listed.length });
    }

    function formatJurorOrPair([first = '', second]: string[]): string {
      return second ? t('awards.pair', { first, second }) : first;
    }

    function formatJurorAward(award: JurorAward, { getSeatName, maxNameCount }: AwardOptions) {
      const mean = format.mean(award.mean);
      const names =
        getSeatName && award.winners.map(seats => formatJurorOrPair(seats.map(getSeatName)));
      return {
        winners: names && formatNames(names, maxNameCount),
        detail: t(`awards.${award.kind}.detail`, { mean }),
        value: mean,
        unit: t(`awards.${award.kind}.unit`),
      };
    }

    function formatSongStatistic(award: SongAward<LabelledEntry>) {
      if (award.kind === 'divisive') {
        return {
          detail: t('awards.divisive.detail', { lowest: award.minScore, highest: award.maxScore }),
          value: `${award.minScore}–${award.maxScore}`,
          unit: t('awards.divisive.unit'),
        };
      }
      const values = { count: award.reactionCount, emoji: award.topEmoji };
      return {
        detail: t('awards.reactions.detail', values),
        value: format.number(award.reactionCount),
        unit: t('awards.reactions.unit', values),
      };
    }

    function formatAward(award: Award<LabelledEntry>, options: AwardOptions): FormattedAward {
      const header = { kind: award.kind, title: t(`awards.${award.kind}.title`) };
      if ('winners' in award) return { ...header, ...formatJurorAward(award, options) };
      const nationNames = award.entries.map(entry => entry.nationName);
      return {
        ...header,
        ...formatSongStatistic(award),
        winners: formatNames(nationNames, options.maxNameCount),
        entry: award.entries.length === 1 ? award.entries[0] : undefined,
      };
    }

    function formatRow({ entry, place, mean }: BoardRow<LabelledEntry>): FormattedRow {
      return { entry, place, score: format.mean(mean) };
    }

    /** The accessibility label, for example "3rd: Estonia, Espresso Macchiato, 9.5 points". */
    function formatRowLabel({ entry, place, mean }: BoardRow<LabelledEntry>): string {
      return t('placeLabel', {
        place: format.ordinal(place),
        nation: entry.nationName,
        song: entry.song,
        mean: format.mean(mean),
      });
    }

    function formatSlotLabel({ place, row }: RevealSlot<ResultRow>): string {
      return row ? formatRowLabel(row) : t('reveal.hiddenPlace', { place: format.ordinal(place) });
    }

    function formatRevealIntro(rankedCount: number): string {
      if (rankedCount === 1) return t('reveal.onlyWinner');
      return t('reveal.countdown', { place: format.ordinal(countRevealSteps(rankedCount)) });
    }

    return {
      formatNames,
      formatAward,
      formatRow,
      formatRowLabel,
      formatSlotLabel,
      formatRevealIntro,
    };
  }, [t, format]);
}
