import sharp from 'sharp';
import { writePack } from '../support/catalogue';

/** Writes a pack with one photo for the 2025 contest, and resolves to its directory. */
export async function writePhotoPack() {
  const image = sharp({ create: { width: 800, height: 600, channels: 3, background: 'teal' } });
  return writePack({
    'venue.png': await image.png().toBuffer(),
    'photos.csv':
      'year,nation,file,author,licence,source\n2025,,venue.png,Anna,CC0,https://example.com',
  });
}

/** Resolves to the URL of the first photo in the server's catalogue, if it has one. */
export async function findPhotoUrl(serverUrl: string) {
  const catalogueJson = await (await fetch(`${serverUrl}/api/v1/catalogue`)).text();
  const photoPath = catalogueJson.match(/\/media\/\w+\.webp/)?.[0];
  return photoPath && serverUrl + photoPath;
}
