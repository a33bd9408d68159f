import type { Base } from './base';

/** Browser tabs share their storage, so a tab reloads it before the user can edit a stale copy. */
export function syncWithOtherTabs({ device, session, outbox, onStop }: Base): void {
  if (!device.onTabFocus) return;
  onStop(device.onTabFocus(() => void session.reloadStoredState().then(outbox.drain)));
}
