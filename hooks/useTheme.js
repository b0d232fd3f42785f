/** The palette that the phone asks for, with a ready style for each tone. */
import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK, LIGHT } from '../constants/colors';

function createTheme(colors) {
  const byTone = (toStyle) =>
    StyleSheet.create(
      Object.fromEntries(Object.entries(colors.tones).map(([name, tone]) => [name, toStyle(tone)])),
    );
  return {
    colors,
    surface: byTone(({ fill, border }) => ({ backgroundColor: fill, borderColor: border })),
    ink: byTone(({ ink }) => ({ color: ink })),
    paint: StyleSheet.create({
      page: { backgroundColor: colors.page },
      backdrop: { backgroundColor: colors.backdrop },
      rule: { borderColor: colors.tones.plain.border },
      outline: { borderColor: colors.tones.muted.ink },
      raised: { boxShadow: colors.shadow },
      floating: { boxShadow: colors.deepShadow },
    }),
  };
}

const LIGHT_THEME = createTheme(LIGHT);
const DARK_THEME = createTheme(DARK);

export const ReducedMotionContext = createContext(false);

export default function useTheme() {
  const isDark = useColorScheme() === 'dark';
  const reducesMotion = useContext(ReducedMotionContext);
  return { ...(isDark ? DARK_THEME : LIGHT_THEME), isDark, reducesMotion };
}
