import { captureRef } from 'react-native-view-shot';
import type { ShareOutcome, Sharing } from '../../types/device';

const DOWNLOAD_GRACE_MS = 60_000;

/** Null when the browser has no share sheet, or will not open it for this. */
async function openShareSheet(data: ShareData): Promise<ShareOutcome | null> {
  if (!('canShare' in navigator) || !navigator.canShare(data)) return null;
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError' ? 'cancelled' : null;
  }
}

function download(file: File): ShareOutcome {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
  return 'saved';
}

async function shareFile(file: File) {
  return (await openShareSheet({ files: [file] })) ?? download(file);
}

export const browserSharing: Sharing = {
  preload() {
    // view-shot imports this module on the first capture, and reports an import error itself.
    import('html2canvas-pro').catch(() => undefined);
  },

  capture: (view, pixels) => captureRef(view, { ...pixels, format: 'png', result: 'data-uri' }),

  async shareImage({ uri, fileName }) {
    const image = await (await fetch(uri)).blob();
    return shareFile(new File([image], fileName, { type: 'image/png' }));
  },

  shareCsv: ({ text, fileName }) => shareFile(new File([text], fileName, { type: 'text/csv' })),

  async shareText(text) {
    const outcome = await openShareSheet({ text });
    if (outcome) return outcome;
    await navigator.clipboard.writeText(text);
    return 'copied';
  },

  async copyText(text) {
    await navigator.clipboard.writeText(text);
  },
};
