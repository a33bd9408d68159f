import { act, cleanup, configure, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../../App';
import { createServices } from '../../../src/context/services';
import { createTestDevice } from '../../support/device';
import { startMemoryServer } from '../../support/memoryServer';

configure({ asyncUtilTimeout: 20_000 });

const running = [];

afterEach(async () => {
  await cleanup();
  for (const { services, server } of running.splice(0)) {
    services.stop();
    await server.close();
  }
});

/**
 * The whole app on a test device, against an in-memory server, with the catalogue loaded.
 *
 * - `email` signs in first.
 * - `device` replaces parts of the device, such as `openSocket`.
 * - `prepare({ server, device, services })` runs before the first screen, and may return `path`.
 * - `path` is the link that the app is opened with, such as `scorecards`.
 */
export async function renderApp({ email, device: parts, prepare, path } = {}) {
  const server = await startMemoryServer();
  const device = createTestDevice(server.url, parts);
  const services = await createServices(device);
  const app = { server, device, services };
  running.push(app);

  await services.catalogue.refresh();
  if (email) {
    await services.session.requestCode(email, 'en');
    await services.session.verifyCode(email, server.latestCode(email), 'en');
  }
  const link = (await prepare?.(app)) ?? path;
  Linking.getInitialURL.mockResolvedValue(`sofajury://${link ?? ''}`);
  await render(<App services={services} />);
  await act(async () => {});
  await screen.findAllByRole('heading');
  return app;
}
