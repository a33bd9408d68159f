import { screen } from '@testing-library/react-native';
import { showId } from '../../../domain/catalogue/ids';
import { createFakeSocket } from '../../support/fakeSocket';
import { renderApp } from '../support/renderApp';

/** The whole app, live on a fake socket in a room on the 2025 final that its user hosts. */
export async function renderRoom(device?) {
  let socket;
  let group;
  const app = await renderApp({
    email: 'anna@example.com',
    device: { ...device, openSocket: token => socket.open(token) },
    async prepare({ server, services }) {
      socket = createFakeSocket(server.url);
      const created = await services.groups.create({
        showId: showId(2025, 'final'),
        displayName: 'Anna',
        title: null,
        hiddenBoard: false,
      });
      group = created.value.group;
      return `groups/${group.id}`;
    },
  });
  await screen.findByText('Live');
  return { ...app, socket, group };
}

/** The `members` event for `memberCount` members. Anna has seat 1. */
export const createMembersEvent = memberCount => ({
  revision: memberCount,
  members: Array.from({ length: memberCount }, (_, index) => ({
    seat: index + 1,
    displayName: index === 0 ? 'Anna' : `Guest ${index + 1}`,
    isHost: index === 0,
  })),
});

export const queryFloatingReactions = () =>
  screen.queryAllByTestId('reaction', { includeHiddenElements: true });
