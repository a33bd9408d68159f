import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';
import { showId } from '../../../domain/catalogue/ids';
import { renderApp } from '../support/renderApp';
import { createMembersEvent, renderRoom } from './renderRoom';

const queryModals = () => screen.container.queryAll(element => element.type === 'Modal');

async function openMemberMenu() {
  const app = await renderRoom();
  await act(() => app.socket.emitFromServer('members', createMembersEvent(2)));
  await fireEvent.press(screen.getByText('People 2'));
  await fireEvent.press(screen.getByText('Guest 2'));
  return app;
}

test('opening the invitation link from inside its room does not stack a second room', async () => {
  const { group, services } = await renderRoom();
  const invitation = { groupId: group.id };
  jest.spyOn(services.groups, 'invitation').mockResolvedValue({ ok: true, value: invitation });
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;

  await act(() => handleUrl({ url: `sofajury://join/${group.code}` }));
  await waitFor(() => expect(services.groups.invitation).toHaveBeenCalledWith(group.code));
  await screen.findByText('Live');

  expect(screen.getAllByTestId('room', { includeHiddenElements: true })).toHaveLength(1);
});

test('Android’s back button returns from the name step to the code step', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const { services } = await renderApp({ email: 'ben@example.com', path: 'join' });
  const invitation = {
    title: 'Sofa night',
    showId: showId(2025, 'final'),
    hostName: 'Anna',
    memberCount: 1,
  };
  jest.spyOn(services.groups, 'invitation').mockResolvedValue({ ok: true, value: invitation });
  await fireEvent.changeText(screen.getByLabelText('Group code'), 'K7M4QX');
  await fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await screen.findByText('Hosted by Anna');

  const [, handleBackPress] = addBackListener.mock.lastCall;
  await act(() => handleBackPress());

  expect(screen.getByLabelText('Group code')).toHaveDisplayValue('K7M4QX');
});

test('the removal confirmation is nested in the member menu, as iOS requires', async () => {
  await openMemberMenu();
  const [menuModal] = queryModals();

  await fireEvent.press(screen.getByText('Remove from group'));

  expect(within(menuModal).getByText('Remove Guest 2?')).toBeOnTheScreen();
});

test('closing the group dismisses the member menu', async () => {
  const { socket, group } = await openMemberMenu();
  expect(queryModals()).toHaveLength(1);

  const closedGroup = { ...group, state: 'closed', closedReason: 'host' };
  await act(() => socket.emitFromServer('group', { revision: 3, group: closedGroup }));

  expect(queryModals()).toHaveLength(0);
});
