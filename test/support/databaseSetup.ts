export { beginTestRun as setup } from './database';
