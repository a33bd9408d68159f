/**
 * Runs `work` once at a time. Calls made during a run share one more run after it, so each caller
 * gets the outcome of a run that began after its call.
 */
export function coalesce<Outcome>(work: () => Promise<Outcome>): () => Promise<Outcome> {
  let running: Promise<Outcome> | undefined;
  let queued: Promise<Outcome> | undefined;

  function start() {
    queued = undefined;
    running ??= work().finally(() => (running = undefined));
    return running;
  }

  return () => (running ? (queued ??= running.then(start, start)) : start());
}
