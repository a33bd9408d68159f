export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** The moment `ms` milliseconds after `date`, or before it when negative. */
export function addMs(date: Date, ms: number): Date {
  return new Date(date.getTime() + ms);
}
