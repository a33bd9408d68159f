import { act, fireEvent, screen } from '@testing-library/react-native';
import { entryId } from '../../../domain/catalogue/ids';
import { queryFloatingReactions, createMembersEvent, renderRoom } from './renderRoom';

const NORWAY_ENTRY_ID = entryId(2025, 'final', 'NO');
const pressByRole = (role, name) => fireEvent.press(screen.getByRole(role, { name }));

test('a tap shows at once, with one haptic, and is pending until the server acknowledges it', async () => {
  const hapticTap = jest.fn();
  const { server, socket } = await renderRoom({ hapticTap });
  server.delay(/^PUT/);

  await pressByRole('radio', '9');
  await pressByRole('radio', '9');
  expect(screen.getByLabelText('9 points, waiting to send')).toBeOnTheScreen();
  expect(hapticTap).toHaveBeenCalledTimes(1);

  server.recover();
  await screen.findByLabelText('9 points');
  expect(socket.getEmitted('score')).toMatchObject([{ entryId: NORWAY_ENTRY_ID, value: 9 }]);
});

test('a lost connection shows Reconnecting, and the queued score is sent after reconnecting', async () => {
  const { server, socket } = await renderRoom();
  server.fail();
  await act(() => socket.disconnect());
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  await pressByRole('radio', '5');
  await pressByRole('button', 'On fire');

  server.recover();
  socket.allowConnections();
  await screen.findByText('Live');
  await screen.findByLabelText('5 points');
  expect(socket.getEmitted('reaction')).toEqual([]);
});

test('taps on emoji are dropped until a second has passed', async () => {
  let now = Date.now();
  const { socket } = await renderRoom({ now: () => now });
  for (const delayMs of [0, 200, 200, 200, 399]) {
    now += delayMs;
    await pressByRole('button', 'On fire');
  }
  now += 1;
  await pressByRole('button', 'Dancing');

  expect(socket.getEmitted('reaction')).toMatchObject([
    { emoji: '🔥', entryId: NORWAY_ENTRY_ID },
    { emoji: '💃', entryId: NORWAY_ENTRY_ID },
  ]);
});

test('at most twelve reactions are displayed, always including the user’s own', async () => {
  const { socket } = await renderRoom();
  const membersEvent = createMembersEvent(50);
  const layer = screen.getByTestId('reaction-layer', { includeHiddenElements: true });
  await fireEvent(layer, 'layout', { nativeEvent: { layout: { width: 640 } } });
  const applause = screen.getByRole('button', { name: 'Applause' });
  await act(() => {
    socket.emitFromServer('members', membersEvent);
    socket.emitFromServer(
      'reaction',
      membersEvent.members.slice(1).map(({ seat }) => [seat, 0]),
    );
  });
  expect(queryFloatingReactions()).toHaveLength(12);

  await fireEvent.press(applause);
  expect(queryFloatingReactions().length).toBeLessThanOrEqual(12);
  expect(queryFloatingReactions().at(-1)).toHaveTextContent('👏Anna');
});

test('a share error is shown until the next attempt', async () => {
  const shareText = jest
    .fn()
    .mockRejectedValueOnce(new Error('No activity'))
    .mockResolvedValue('cancelled');
  const { server, group } = await renderRoom({ sharing: { shareText } });
  await fireEvent.press(screen.getByTestId('room-code'));

  await pressByRole('button', /Share invitation/);
  expect(await screen.findByText(/That didn't work/)).toBeOnTheScreen();
  await pressByRole('button', /Share invitation/);
  expect(screen.queryByText(/That didn't work/)).toBeNull();
  expect(shareText).toHaveBeenLastCalledWith(
    expect.stringContaining(`${server.url}/join/${group.code}`),
  );
});

test('a list of 50 members is collapsed until the user expands it', async () => {
  const { socket } = await renderRoom();
  await act(() => socket.emitFromServer('members', createMembersEvent(50)));
  await fireEvent.press(screen.getByText('People 50'));
  expect(screen.getAllByTestId('member-row')).toHaveLength(15);

  await fireEvent.press(screen.getByText('Show everyone (50)'));
  expect(screen.getAllByTestId('member-row')).toHaveLength(50);
});
