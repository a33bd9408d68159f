/** Runs with real time until paused, and can be moved forward. */
export function createTestClock() {
  let offsetMs = 0;
  let pausedAt: number | undefined;
  return {
    now: () => new Date((pausedAt ?? Date.now()) + offsetMs),
    advance(ms: number) {
      offsetMs += ms;
    },
    pause() {
      pausedAt ??= Date.now();
    },
    resume() {
      pausedAt = undefined;
    },
  };
}
