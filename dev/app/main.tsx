import { createBrowserDevice } from '../../src/api/browser/device';
import { start } from '../../web/start';
import { createDevAds, createDevBilling } from '../stores/app';
import { StandInVideoPlayer } from './StandInVideoPlayer';

void start({
  ...createBrowserDevice(),
  ads: createDevAds(),
  billing: createDevBilling(),
  VideoPlayer: StandInVideoPlayer,
});
