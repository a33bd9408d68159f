import kebabCase from 'lodash/kebabCase';
import type { CardContent } from '../../../types/results';

/** Returns the content of `card` as plain text, for the clipboard and screen readers. */
export function formatCardText(card: CardContent): string {
  const headerLines = [card.title, `${card.year} · ${card.showName}`, card.caption];
  const rankingLines = card.rows.map(
    ({ place, entry, score }) => `${place}. ${entry.nationName} – ${entry.song} (${score})`,
  );
  const awardLines = card.awards.map(({ title, winners, detail }) =>
    winners ? `${title}: ${winners} – ${detail}` : `${title}: ${detail}`,
  );
  return [headerLines, rankingLines, awardLines, [card.jurorNames]]
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

/** Returns a name without extension, such as `sofa-jury-2025-final-basel`, ending in `suffixes`. */
export function buildFileName(card: CardContent, ...suffixes: string[]): string {
  return kebabCase(['sofa jury', card.year, card.showName, ...suffixes].join(' '));
}
