import * as bundledFlags from '../../assets/flags';

const FLAG_SVGS: Record<string, string | undefined> = bundledFlags;

/** Returns the flag of `nationCode` as a data URI, or undefined if none is bundled. */
export function getFlagDataUri(nationCode: string): string | undefined {
  const svg = FLAG_SVGS[nationCode];
  return svg && `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}
