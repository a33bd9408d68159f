import { fireEvent, render, screen } from '@testing-library/react-native';
import { YouTubePlayer } from '../../../src/api/phone/YouTubePlayer';

// The real player library runs; only the native web view under it is replaced.
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));

async function renderPlayer() {
  const calls = { onReady: jest.fn(), onError: jest.fn() };
  await render(
    <YouTubePlayer videoId="Kb-Mj0Nd5gw" title="Waterloo" width={390} height={219} {...calls} />,
  );
  const webView = screen.getByLabelText('Waterloo');
  const post = message =>
    fireEvent(webView, 'message', { nativeEvent: { data: JSON.stringify(message) } });
  return { ...calls, webView, post };
}

test("the player's page is local, and names the app to YouTube", async () => {
  const { webView } = await renderPlayer();
  expect(webView.props.source).toEqual({
    baseUrl: 'https://app.sofajury',
    html: expect.stringContaining('Kb-Mj0Nd5gw'),
  });
});

test.each([100, 150, 152, 153])("YouTube's error %i is a failure", async code => {
  const { post, onError } = await renderPlayer();
  await post({ eventType: 'playerError', data: code });
  expect(onError).toHaveBeenCalledTimes(1);
});

test.each(['onError', 'onContentProcessDidTerminate', 'onRenderProcessGone'])(
  "the web view's %s is a failure",
  async event => {
    const { webView, onError } = await renderPlayer();
    webView.props[event]();
    expect(onError).toHaveBeenCalledTimes(1);
  },
);
