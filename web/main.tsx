import { createBrowserDevice } from '../src/api/browser/device';
import { startApp } from './start';

startApp(createBrowserDevice());
