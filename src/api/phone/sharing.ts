import Clipboard from '@react-native-clipboard/clipboard';
import { encode as toBase64 } from 'js-base64';
import { PixelRatio, Platform } from 'react-native';
import Share, { type ShareOptions } from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import type { ShareOutcome, Sharing } from '../../types/device';

async function openSheet(options: ShareOptions): Promise<ShareOutcome> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

// Only the list forms take a file's name as given on both platforms. On Android the library can
// hand other apps a file from the internal cache, but not from its default, the external one.
function shareFile(dataUri: string, fileName: string) {
  return openSheet({ urls: [dataUri], filenames: [fileName], useInternalStorage: true });
}

export const phoneSharing: Sharing = {
  async capture(view, { width, height }) {
    // view-shot counts points on iOS and pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    return captureRef(view, {
      format: 'png',
      result: 'data-uri',
      width: width / pixelsPerUnit,
      height: height / pixelsPerUnit,
    });
  },
  shareImage: ({ uri, fileName }) => shareFile(uri, fileName),
  shareCsv: ({ text, fileName }) => shareFile(`data:text/csv;base64,${toBase64(text)}`, fileName),
  shareText: message => openSheet({ message }),
  copyText: text => Promise.resolve(Clipboard.setString(text)),
};
