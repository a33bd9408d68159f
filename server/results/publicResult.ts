import { combinedRanking } from '../../domain/board';
import type { Language } from '../../domain/languages';
import { listJurors } from '../../domain/results/jurors';
import type { ServerContext } from '../context';
import { findPublicResult } from '../groups/resultLinks';

/**
 * Returns the aggregated ranking for `token` in `language`, or null for an unknown token. The value
 * has no names, ballots or join code, so a template cannot leak them.
 */
export async function loadPublicResult(context: ServerContext, token: string, language: Language) {
  const catalogue = context.catalogue.current();
  const group = await findPublicResult(context.pool, catalogue, token);
  const show = group && catalogue.show(group.showId);
  if (!group || !show) return null;

  const t = context.translator(language);
  const meanFormat = new Intl.NumberFormat(language, { minimumFractionDigits: 1 });
  const entries = catalogue.lineUp(show.id);
  return {
    groupTitle: group.title,
    showName: t(`format:showOfYear.${catalogue.showLabel(show)}`, { year: show.year }),
    voterCount: listJurors(entries, group.ballots).length,
    rows: combinedRanking(entries, group.ballots).map(({ entry, place, mean }) => ({
      place,
      nationCode: entry.nationCode,
      nation: catalogue.nationName(entry.nationCode, language),
      song: entry.song,
      artist: entry.artistName,
      mean: meanFormat.format(mean),
    })),
  };
}

export type PublicResult = NonNullable<Awaited<ReturnType<typeof loadPublicResult>>>;
