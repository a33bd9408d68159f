import { createBrowserDevice } from '../../src/api/browser/device';
import { startApp } from '../../web/start';
import { createDevAds, createDevBilling } from '../stores/app';
import { StandInVideoPlayer } from './StandInVideoPlayer';

startApp({
  ...createBrowserDevice(),
  ads: createDevAds(),
  billing: createDevBilling(),
  VideoPlayer: StandInVideoPlayer,
});
