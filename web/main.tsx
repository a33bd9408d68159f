import { createBrowserDevice } from '../src/api/browser/device';
import { start } from './start';

void start(createBrowserDevice());
