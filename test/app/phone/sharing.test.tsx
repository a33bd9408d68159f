import { PixelRatio, Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';
import { phoneSharing } from '../../../src/api/phone/sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', { width: 360, height: 640 }],
  ['android', { width: 1080, height: 1920 }],
])('a card is captured in the units of %s', async (os, size) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  await phoneSharing.capture({}, { width: 1080, height: 1920 });
  expect(captureRef.mock.lastCall[1]).toMatchObject({ ...size, result: 'data-uri' });
});

test('a CSV reaches the share sheet as UTF-8, under its name', async () => {
  const text = '\uFEFFŁódź,Daði 💃\r\n';
  Share.open.mockResolvedValue({ success: true });
  expect(await phoneSharing.shareCsv({ text, fileName: 'final.csv' })).toBe('shared');
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    urls: [`data:text/csv;base64,${Buffer.from(text).toString('base64')}`],
    filenames: ['final.csv'],
  });
});

test('closing the sheet is not a failure', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true };
  });
  expect(await phoneSharing.shareText('K7M 4QX')).toBe('cancelled');
});

test('a sheet that cannot open is a failure', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));
  await expect(phoneSharing.shareText('K7M 4QX')).rejects.toThrow('not_available');
});
