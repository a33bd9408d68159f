/** Tracks up to which revision a room has heard of every change. They can arrive in any order. */
export function trackRevisions(start: number) {
  let complete = start;
  const ahead = new Set<number>();

  function closeUp() {
    while (ahead.delete(complete + 1)) complete += 1;
  }

  return {
    completeUpTo: () => complete,
    heard(revision: number) {
      if (revision > complete) ahead.add(revision);
      closeUp();
    },
    heardAllUpTo(revision: number) {
      complete = Math.max(complete, revision);
      for (const early of ahead) if (early <= complete) ahead.delete(early);
      closeUp();
    },
  };
}
