import { compile } from 'html-to-text';
import sharp from 'sharp';
import { tidyLine } from '../../../domain/text';
import { CellError, plainText, webAddress } from '../read/cells';
import type { Skip } from './subjects';
import type { WikiFile, Wikipedia } from './wikipedia';

/** Licences that ask for no more than the credit that the app shows. */
const FREE_LICENCE = /^(CC0|CC BY(-SA)? \d|Public domain|Attribution$)/i;
const PHOTO_TYPE = /^image\/(jpeg|png|webp|tiff)$/;

const htmlToText = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: '[style*="display: none"]', format: 'skip' },
    { selector: '[style*="display:none"]', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: ' ' } },
  ],
});

export interface DownloadedPhoto {
  picture: Buffer;
  format: string;
  author: string;
  licence: string;
  source: string;
}

/** The credit as the import would accept it, so that one odd file cannot hold up the pack. */
function readCredit({ extmetadata, descriptionurl = '' }: WikiFile['imageinfo'][number]) {
  const text = (html?: { value: string }) => plainText(tidyLine(htmlToText(html?.value ?? '')));
  try {
    return {
      // Where a file states how it wants to be credited, that replaces the author's name.
      author: text(extmetadata.Attribution) || text(extmetadata.Artist),
      licence: text(extmetadata.LicenseShortName),
      source: webAddress(descriptionurl),
    };
  } catch (error) {
    if (error instanceof CellError) return undefined;
    throw error;
  }
}

async function formatOf(picture: Buffer): Promise<string> {
  // The header alone would pass a file that is cut short.
  await sharp(picture).raw().toBuffer();
  return (await sharp(picture).metadata()).format;
}

export async function downloadPhoto(
  wikipedia: Wikipedia,
  file: WikiFile | undefined,
): Promise<DownloadedPhoto | Skip> {
  const info = file?.imagerepository === 'shared' ? file.imageinfo[0] : undefined;
  if (!info?.thumburl) return { skipped: 'the picture is not on Wikimedia Commons' };
  if (!PHOTO_TYPE.test(info.mime ?? '')) return { skipped: 'the picture is not a photo' };

  const credit = readCredit(info);
  if (!credit?.author) return { skipped: 'the picture has no usable credit' };
  if (!FREE_LICENCE.test(credit.licence)) {
    return { skipped: `the picture's licence is ${credit.licence || 'not stated'}` };
  }

  const { status, body: picture } = await wikipedia.download(info.thumburl);
  const format = status === 200 && (await formatOf(picture).catch(() => undefined));
  return format ? { ...credit, picture, format } : { skipped: 'the picture could not be fetched' };
}
