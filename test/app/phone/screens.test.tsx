import { getStateFromPath } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native/pure';
import { Dimensions } from 'react-native';
import { showId } from '../../../domain/catalogue/ids';
import { linksFor } from '../../../src/navigators/links';
import { failOnConsoleOutput, listNativeDefects } from './support/nativeDefects';
import {
  emitLayoutEvents,
  launchPhoneApp,
  openLink,
  pressControl,
  signIn,
} from './support/phoneApp';
import { createScorecard, createScoredGroup } from './support/sampleData';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };

/** Each screen's path and a text that it renders. `:name` is a key of `sampleIds`. */
const SCREENS = [
  ['', 'Score now'],
  ['groups', 'Past groups'],
  ['scorecards', /^Edited/],
  ['guide', 'History'],
  ['search', 'Every song since 1956'],
  ['settings', 'Delete account'],
  ['about', 'Credits'],
  ['store', 'Buy for €3.99'],
  ['scorecards/new', 'Or carry on with'],
  ['scorecards/:scorecard', 'My ranking'],
  ['scorecards/:scorecard/share', 'Export as CSV'],
  ['groups/new', 'Create group'],
  ['join', 'Continue'],
  ['groups/:openGroup', 'Live'],
  ['groups/:openGroup/big-screen', 'This needs a wider window'],
  ['groups/:closedGroup', 'The host closed this group.'],
  ['groups/:closedGroup/reveal', 'The votes are in'],
  ['groups/:closedGroup/share', 'Result link'],
  ['current', 'Current edition'],
  ['contests/1974', 'Brighton 1974'],
  ['entries/:entry', 'Running order'],
  ['entries/:entry/videos/:video', 'Open in YouTube'],
  ['artists/:artist', 'Sang for'],
  ['nations/SE', 'Place by year'],
];

/** Each tab, sheet or dialog: its screen's path, the control that opens it and a text in it. */
const SUBVIEWS = [
  ['guide', 'tab', 'Nations', 'Albania'],
  ['contests/1974', 'tab', 'Results', 'Winner'],
  ['contests/1974', 'tab', 'Videos', 'Find on YouTube'],
  ['nations/SE', 'tab', 'Artists', 'ABBA'],
  ['nations/SE', 'tab', 'Fan clubs', /OGAE/],
  ['scorecards', 'button', 'Rename My final', 'Rename scorecard'],
  ['scorecards', 'button', 'Delete My final', 'Delete this scorecard?'],
  ['scorecards/new', 'button', /Basel/, 'Choose a contest'],
  ['scorecards/:scorecard', 'tab', 'My ranking', 'Norway'],
  ['scorecards/:scorecard', 'button', 'Note', '0/200'],
  ['settings', 'button', /Language/, 'Polski'],
  ['settings', 'button', /Display name/, 'Save'],
  ['groups/:openGroup', 'tab', 'My scores', "Who's on stage?"],
  ['groups/:openGroup', 'tab', 'Board', '2/2'],
  ['groups/:openGroup', 'tab', 'People 2', 'Host tools'],
  ['groups/:openGroup', 'button', /^Invite people/, 'Copy link'],
  ['groups/:closedGroup', 'tab', 'My scores', 'Clear'],
  ['groups/:closedGroup', 'tab', 'People 2', 'Leave group'],
  ['groups/:closedGroup', 'radio', 'Ranking', /^2 voters/],
  ['groups/:closedGroup', 'radio', 'Awards', 'Us against Europe'],
  ['groups/:closedGroup', 'radio', 'Jury', "Everyone's top ten"],
  ['groups/:closedGroup', 'radio', 'Grid', '12'],
];

let app;
let sampleIds;

failOnConsoleOutput();

const setWindow = window => act(() => Dimensions.set({ window, screen: window }));
const openPath = path => openLink(path.replace(/:(\w+)/g, (_match, name) => sampleIds[name]));

async function expectRenderedWithoutDefects(expectedText) {
  await screen.findAllByText(expectedText);
  await emitLayoutEvents();
  expect(listNativeDefects()).toEqual([]);
}

beforeAll(async () => {
  app = await launchPhoneApp();
  await signIn(app, 'anna@example.com');
  const { catalogue, rooms, reveals } = app.getServices();
  const closedGroup = await createScoredGroup(app, 'Last night');
  await rooms.get(closedGroup.id).close();
  reveals.markSeen(closedGroup.id);
  const openGroup = await createScoredGroup(app, 'Tonight');

  const guide = catalogue.store.getState().catalogue;
  const entry = guide.entriesOfShow(showId(1957, 'final')).find(({ place }) => place === 1);
  sampleIds = {
    scorecard: createScorecard(app, 'My final'),
    openGroup: openGroup.id,
    closedGroup: closedGroup.id,
    entry: entry.id,
    artist: entry.artistId,
    video: guide.videosOfSong(entry)[0].id,
  };
}, 300_000);

beforeEach(async () => {
  await setWindow(PHONE_WINDOW);
  await app.remount();
});

afterAll(() => app.stop());

test('SCREENS covers every route except SignIn, which signIn.test.tsx covers', () => {
  const { config } = linksFor('');
  const visitedRoutes = SCREENS.map(([path]) => getStateFromPath(path, config).routes.at(-1).name);
  expect(new Set([...visitedRoutes, 'SignIn'])).toEqual(new Set(Object.keys(config.screens)));
});

test.each(SCREENS)('/%s renders', async (path, expectedText) => {
  await openPath(path);
  await expectRenderedWithoutDefects(expectedText);
});

test.each(SUBVIEWS)(
  '/%s renders after pressing the %s %s',
  async (path, role, name, expectedText) => {
    await openPath(path);
    await pressControl(name, role);
    await expectRenderedWithoutDefects(expectedText);
  },
);

test.each([
  ['groups/:openGroup/big-screen', 'Scan to join the jury'],
  ['groups/:closedGroup/big-screen', 'Replay'],
])('/%s renders on a tablet', async (path, expectedText) => {
  await setWindow(TABLET_WINDOW);
  await openPath(path);
  await expectRenderedWithoutDefects(expectedText);
});
