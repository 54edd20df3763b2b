import {createContext, useContext} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {DARK_THEME, LIGHT_THEME, type Theme} from 'theme/colors';

/** Fixes the theme of a subtree, such as a screen that is always dark. */
export const FixedTheme = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const systemTheme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return useContext(FixedTheme) ?? systemTheme;
}

/** Returns a hook for a style sheet that depends on the theme. Each sheet is built once. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
