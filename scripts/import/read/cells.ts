import { YOUTUBE_ID } from '../../../domain/catalogue/schemas';

/** Says what is wrong with a cell. The message follows the cell's text: `"x" is not a number`. */
export class CellError extends Error {}

/** Turns a cell's tidied text, which is never empty, into a value. */
export type CellReader<Value> = (text: string) => Value;

const MAX_TEXT_LENGTH = 300;
const MAX_ADDRESS_LENGTH = 1000;

/** Headers and codes are compared by their letters and digits: `Semi-final 1` is `semifinal1`. */
export const squash = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

export const plainText: CellReader<string> = text => {
  if (text.length > MAX_TEXT_LENGTH) {
    throw new CellError(`is longer than ${MAX_TEXT_LENGTH} characters`);
  }
  if (/\p{Cc}/u.test(text)) throw new CellError('holds a control character. Type it again');
  if (/^#(N\/A|NAME\?|(REF|VALUE|ERROR|DIV\/0)!)$/.test(text)) {
    throw new CellError("is a spreadsheet's error. Fix the formula, or type the text");
  }
  return text;
};

/** Reverts a spreadsheet's smart quotes, which would otherwise create a second artist or fan club. */
export const readName: CellReader<string> = text =>
  plainText(text).replace(/[‘’]/g, "'").replace(/[“”]/g, '"');

/** Also reads `12.0` and `2,025`, as a formatted column saves them. `1.000` could be either. */
export function wholeNumber(min: number, max: number): CellReader<number> {
  return text => {
    const digits = text
      .replace(/[.,]00?$/, '')
      .replace(/^([1-9])(?:[ '’]|[.,](?!000))(\d{3})$/, '$1$2');
    const value = Number(digits);
    if (/^\d+$/.test(digits) && value >= min && value <= max) return value;
    throw new CellError(`is not a whole number from ${min} to ${max}`);
  };
}

export function oneOf<Value extends string>(
  values: readonly Value[],
  otherSpellings: Record<string, NoInfer<Value>> = {},
): CellReader<Value> {
  const spellings = new Map(Object.entries(otherSpellings));
  for (const value of values) spellings.set(value, value);
  return text => {
    const value = spellings.get(squash(text));
    if (!value) throw new CellError(`is not one of ${values.join(', ')}`);
    return value;
  };
}

export const yesOrNo: CellReader<boolean> = text => {
  if (/^(yes|y|true|1)$/i.test(text)) return true;
  if (/^(no|n|false|0)$/i.test(text)) return false;
  throw new CellError('is not yes, no or blank');
};

export const nationCode: CellReader<string> = text => {
  if (!/^[a-z]{2}$/i.test(text)) throw new CellError('is not a two-letter code, such as SE');
  return text.toUpperCase();
};

/** An address copied from a browser's bar may lack its `https://`. */
function parseWebAddress(text: string): URL | null {
  const url = URL.parse(/^[a-z]+:/i.test(text) ? text : `https://${text}`);
  const isWebAddress = url && /^https?:$/.test(url.protocol) && url.hostname.includes('.');
  return isWebAddress && !url.username ? url : null;
}

export const webAddress: CellReader<string> = text => {
  const address = parseWebAddress(text)?.href;
  if (!address) throw new CellError('is not a web address, such as https://example.org');
  if (address.length > MAX_ADDRESS_LENGTH) {
    throw new CellError(`is longer than ${MAX_ADDRESS_LENGTH} characters`);
  }
  return address;
};

function idInAddress({ hostname, pathname, searchParams }: URL) {
  if (hostname === 'youtu.be') return pathname.split('/')[1];
  if (!/(^|\.)youtube(-nocookie)?\.com$/.test(hostname)) return undefined;
  // An embedded playlist has "videoseries", which is also 11 letters, where the id would be.
  const inPath = /^\/(?:embed|shorts|live|v)\/(?!videoseries)([^/]+)/.exec(pathname);
  return inPath?.[1] ?? searchParams.get('v');
}

/** The id of a video, from the id itself or from any of YouTube's addresses for it. */
export function findYouTubeId(text: string): string | undefined {
  const url = parseWebAddress(text);
  const id = url ? idInAddress(url) : text;
  return id && YOUTUBE_ID.test(id) ? id : undefined;
}

export const youTubeId: CellReader<string> = text => {
  const id = findYouTubeId(text);
  if (!id) throw new CellError("is not a YouTube video's id or address. Paste the whole address");
  return id;
};

export const musicBrainzId: CellReader<string> = text => {
  const id = text.toLowerCase().replace(/^https?:\/\/musicbrainz\.org\/artist\//, '');
  if (/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/.test(id)) return id;
  throw new CellError("is not a MusicBrainz artist's id or address");
};
