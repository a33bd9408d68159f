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

// view-shot's web build calls the same library, but cannot exclude the rest of the page from cloning.
async function captureElement(element: HTMLElement, pixels: { width: number; height: number }) {
  const { default: html2canvas } = await import('html2canvas-pro');
  const canvas = document.createElement('canvas');
  canvas.width = pixels.width;
  canvas.height = pixels.height;
  await html2canvas(element, {
    canvas,
    scale: pixels.width / element.getBoundingClientRect().width,
    logging: false,
    ignoreElements: other =>
      document.body.contains(other) && !other.contains(element) && !element.contains(other),
  });
  return canvas.toDataURL('image/png');
}

export const browserSharing: Sharing = {
  preload() {
    // `captureElement` imports it again, and rejects if the import fails.
    import('html2canvas-pro').catch(() => undefined);
  },

  // In react-native-web, a view's ref is its DOM element.
  capture: (view, pixels) => captureElement(view as unknown as HTMLElement, pixels),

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
