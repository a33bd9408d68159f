import { nationColours } from '../../../assets/flags/colours';
import { LampWall } from '../LampWall';
import { colors } from '../theme';

/** Returns the flag colors of `nationCode`, or the app's accents for an unknown code. */
export function getNationPalette(nationCode: string): string[] {
  return nationColours[nationCode] ?? [colors.twelve, colors.mine, colors.room];
}

/** A decorative dot pattern that fills its parent. */
export function NationPattern({ nationCode = '' }: { nationCode?: string }) {
  return <LampWall palette={getNationPalette(nationCode)} seed={nationCode} />;
}
