// Draws the app's icons and launch pictures from assets/icons/mark.svg.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { type IconFile, iconFiles } from './phone/icons';

const GROUND = '#071411';
const CORNER_SHARE = { square: 0, rounded: 0.22, circle: 0.5 };

const mark = await readFile('assets/icons/mark.svg', 'utf8');

function drawIcon({ pixels, ground, markShare }: Omit<IconFile, 'path'>): string {
  const inset = Math.round((pixels * (1 - markShare)) / 2);
  const side = pixels - 2 * inset;
  const backdrop =
    ground === 'none'
      ? ''
      : `<rect width="${pixels}" height="${pixels}" rx="${pixels * CORNER_SHARE[ground]}" fill="${GROUND}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${pixels} ${pixels}">
${backdrop}
<svg x="${inset}" y="${inset}" width="${side}" height="${side}">
${mark}</svg>
</svg>
`;
}

for (const icon of iconFiles) {
  const picture = sharp(Buffer.from(drawIcon(icon)));
  if (icon.opaque) picture.removeAlpha();
  await mkdir(dirname(icon.path), { recursive: true });
  await picture.png({ compressionLevel: 9 }).toFile(icon.path);
}

const favicon = drawIcon({ pixels: 100, ground: 'rounded', markShare: 0.92 });
await writeFile('assets/icons/icon.svg', favicon);
console.log(`Drew ${iconFiles.length} pictures and the favicon.`);
