import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { FINAL_2025, finalist } from '../../support/scorecards';
import { renderApp } from '../support/renderApp';

const email = 'anna@example.com';

async function syncedCard({ services }) {
  const { scorecards } = services;
  const id = scorecards.createFrom({
    showId: FINAL_2025,
    title: null,
    scores: { [finalist('NO')]: 8 },
  });
  await new Promise(resolve => scorecards.unsent.subscribe(resolve));
  await scorecards.refresh();
  return id;
}

const openEditor = () =>
  renderApp({ email, prepare: async app => `scorecards/${await syncedCard(app)}` });

const give = points => userEvent.press(screen.getByRole('radio', { name: String(points) }));
const secondSong = () => within(screen.getByTestId('entry-LU'));

describe('a slow server', () => {
  it('leaves the cached scorecards on show, with a spinner', async () => {
    const { server } = await renderApp({
      email,
      async prepare(app) {
        await syncedCard(app);
        app.server.delay();
        return 'scorecards';
      },
    });

    expect(await screen.findByLabelText('Syncing your scorecards')).toBeOnTheScreen();
    expect(screen.getByText('Norway')).toBeOnTheScreen();

    server.recover();
    await waitFor(() => expect(screen.queryByLabelText('Syncing your scorecards')).toBeNull());
  });

  it('does not hold up a score', async () => {
    const { server } = await openEditor();
    server.delay();

    await give(10);
    expect(secondSong().getByLabelText('10 points')).toBeOnTheScreen();
    expect(screen.getByText('Syncing…')).toBeOnTheScreen();

    server.recover();
    expect(await screen.findByText('Saved to your profile')).toBeOnTheScreen();
  });
});

describe('an unreachable server', () => {
  it('queues a score, and sends it on reconnecting', async () => {
    const { server, device } = await openEditor();
    server.fail();
    await act(async () => device.online.set(false));

    await give(12);
    expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();

    server.recover();
    await act(async () => device.online.set(true));
    expect(await screen.findByText('Saved to your profile')).toBeOnTheScreen();
    expect(secondSong().getByLabelText('12 points')).toBeOnTheScreen();
  });

  it('is named over the cached list, with Retry', async () => {
    const { server } = await renderApp({
      email,
      async prepare(app) {
        await syncedCard(app);
        app.server.fail();
        return 'scorecards';
      },
    });
    await screen.findByText(/Can't reach your account/);
    expect(screen.getByText('Norway')).toBeOnTheScreen();

    server.recover();
    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await waitFor(() => expect(screen.queryByText(/Can't reach your account/)).toBeNull());
  });
});

describe('a refusal', () => {
  it('of the token asks for sign-in, and the score is sent after it', async () => {
    const { server } = await openEditor();
    server.refuse('unauthorized', /^PUT/);

    await give(7);
    await screen.findByText(/Please sign in again/);
    server.recover();

    await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
    expect(await screen.findByDisplayValue(email)).toBeOnTheScreen();
    await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
    await userEvent.paste(await screen.findByLabelText('Code'), server.latestCode(email));

    expect(await screen.findByText('Saved to your profile')).toBeOnTheScreen();
    expect(secondSong().getByLabelText('7 points')).toBeOnTheScreen();
  });

  it.each([
    ['banned', /This account has been suspended/],
    ['scorecard_limit', /on this device only. Your account can't hold more/],
    ['group_closed', /on this device only. This group is closed/],
  ])('for %s gives the reason and keeps the score', async (code, message) => {
    const { server, services } = await openEditor();
    server.refuse(code, /^PUT/);

    await give(5);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(secondSong().getByLabelText('5 points')).toBeOnTheScreen();
    expect(services.outbox.count()).toBe(1);
  });
});
