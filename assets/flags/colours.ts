const red = '#E5354A';
const maroon = '#B3374A';
const orange = '#F28C28';
const yellow = '#FFCE3A';
const green = '#1F9254';
const sky = '#3C95E0';
const blue = '#2468D4';
const white = '#F3ECDC';
// Lifted, since true black would vanish on the dark ground.
const black = '#4D5559';

/** Each flag's main colours, from one palette so that all artwork belongs together. */
export const nationColours: Record<string, string[] | undefined> = {
  AD: [blue, yellow, red],
  AL: [red, black],
  AM: [red, blue, orange],
  AT: [red, white],
  AU: [blue, white, red],
  AZ: [sky, red, green],
  BA: [blue, yellow, white],
  BE: [black, yellow, red],
  BG: [white, green, red],
  BY: [red, green, white],
  CH: [red, white],
  CS: [blue, white, red],
  CY: [orange, white, green],
  CZ: [blue, white, red],
  DE: [black, red, yellow],
  DK: [red, white],
  EE: [sky, black, white],
  ES: [red, yellow],
  FI: [blue, white],
  FR: [blue, white, red],
  GB: [blue, white, red],
  GE: [red, white],
  GR: [blue, white],
  HR: [red, white, blue],
  HU: [red, white, green],
  IE: [green, white, orange],
  IL: [blue, white],
  IS: [blue, white, red],
  IT: [green, white, red],
  LT: [yellow, green, red],
  LU: [red, white, sky],
  LV: [maroon, white],
  MA: [red, green],
  MC: [red, white],
  MD: [blue, yellow, red],
  ME: [red, yellow],
  MK: [red, yellow],
  MT: [red, white],
  NL: [red, white, blue],
  NO: [red, white, blue],
  PL: [white, red],
  PT: [green, yellow, red],
  RO: [blue, yellow, red],
  RS: [red, blue, white],
  RU: [white, blue, red],
  SE: [blue, yellow],
  SI: [white, blue, red],
  SK: [white, blue, red],
  SM: [sky, white],
  TR: [red, white],
  UA: [sky, yellow],
  YU: [blue, white, red],
};
