import sharp from 'sharp';

const MAX_SHEET_WIDTH = 2000;
const GAP = 8;
const CAPTION_HEIGHT = 24;

function createCaption(text, width) {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${CAPTION_HEIGHT}">
      <text y="18" font-family="sans-serif" font-size="14">${text}</text>
    </svg>`,
  );
}

/** Writes `screenshots` (`{ name, path }`, each `width` by `height`) as one captioned grid. */
export async function writeContactSheet(outputPath, screenshots, { width, height }) {
  const cellWidth = width + GAP;
  const cellHeight = height + CAPTION_HEIGHT;
  const columnCount = Math.min(screenshots.length, Math.floor(MAX_SHEET_WIDTH / cellWidth));
  const rowCount = Math.ceil(screenshots.length / columnCount);

  const layers = screenshots.flatMap(({ name, path }, index) => {
    const left = (index % columnCount) * cellWidth;
    const top = Math.floor(index / columnCount) * cellHeight;
    return [
      { input: createCaption(name, width), left, top },
      { input: path, left, top: top + CAPTION_HEIGHT },
    ];
  });
  const size = { width: columnCount * cellWidth, height: rowCount * cellHeight };
  await sharp({ create: { ...size, channels: 3, background: 'white' } })
    .composite(layers)
    .toFile(outputPath);
}
