import { DarkTheme, type Theme } from '@react-navigation/native';
import { colors, fonts } from '../components/theme';

const regular = { fontFamily: fonts.regular, fontWeight: 'normal' } as const;
const strong = { fontFamily: fonts.strong, fontWeight: 'normal' } as const;

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.mine,
    background: colors.ground,
    card: colors.panel,
    text: colors.text,
    border: colors.rule,
    notification: colors.twelve,
  },
  fonts: { regular, medium: strong, bold: strong, heavy: strong },
};
