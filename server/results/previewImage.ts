import range from 'lodash/range.js';
import sharp from 'sharp';
import { html } from '../pages/html';
import { getFlagDataUri } from './flags';

export const PREVIEW_WIDTH = 1200;
export const PREVIEW_HEIGHT = 630;

const COLORS = {
  ground: '#071411',
  key: '#1A352E',
  room: '#6FE3C1',
  mine: '#FFBE45',
  twelve: '#FF8CC6',
};
const COLUMN_WIDTH = 330;
const FLAG_GAP = 24;
const LOGO_DOT_COUNT = 12;

/** The podium's columns for places 1 to 3. */
const COLUMNS = [
  { centerX: 600, top: 380, flagWidth: 330, fill: COLORS.room, dotColor: COLORS.ground },
  { centerX: 250, top: 450, flagWidth: 255, fill: COLORS.key, dotColor: COLORS.room },
  { centerX: 950, top: 500, flagWidth: 255, fill: COLORS.key, dotColor: COLORS.room },
];

function renderDots(fills: string[], centerX: number, y: number, radius: number) {
  return fills.map((fill, index) => {
    const x = centerX + (index - (fills.length - 1) / 2) * radius * 3;
    return html`<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}" />`;
  });
}

function renderColumn(nationCode: string, index: number) {
  const column = COLUMNS[index];
  if (!column) return null;
  const { centerX, top, flagWidth, fill, dotColor } = column;
  const flagHeight = (flagWidth * 2) / 3;
  const placeDots = range(index + 1).map(() => dotColor);

  return html`<g transform="translate(${centerX - flagWidth / 2} ${top - FLAG_GAP - flagHeight})">
      <clipPath id="flag${index}">
        <rect width="${flagWidth}" height="${flagHeight}" rx="24" />
      </clipPath>
      <image
        href="${getFlagDataUri(nationCode)}"
        width="${flagWidth}"
        height="${flagHeight}"
        clip-path="url(#flag${index})"
      />
    </g>
    <rect
      x="${centerX - COLUMN_WIDTH / 2}"
      y="${top}"
      width="${COLUMN_WIDTH}"
      height="${PREVIEW_HEIGHT}"
      rx="24"
      fill="${fill}"
    />
    ${renderDots(placeDots, centerX, (top + PREVIEW_HEIGHT) / 2, 20)}`;
}

/** Renders the first three of `nationCodes` on a podium. It has no text, so it needs no fonts. */
export function renderPreviewImage(nationCodes: string[]): Promise<Buffer> {
  const logoDots = [...range(LOGO_DOT_COUNT - 1).map(() => COLORS.mine), COLORS.twelve];
  const svg = html`<svg
    xmlns="http://www.w3.org/2000/svg"
    width="${PREVIEW_WIDTH}"
    height="${PREVIEW_HEIGHT}"
  >
    <rect width="100%" height="100%" fill="${COLORS.ground}" />
    ${renderDots(logoDots, PREVIEW_WIDTH / 2, 68, 13)} ${nationCodes.map(renderColumn)}
  </svg>`;
  return sharp(Buffer.from(svg.markup)).png().toBuffer();
}
