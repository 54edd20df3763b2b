import {DefaultTheme, type Theme as NavigationTheme} from '@react-navigation/native';
import type {Theme} from 'theme/colors';
import {FONTS} from 'theme/typography';

export function createNavigationTheme(theme: Theme): NavigationTheme {
  return {
    dark: theme.isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: theme.tones.primary.text,
      background: theme.background,
      card: theme.surface,
      text: theme.text,
      border: theme.border,
    },
    // Each weight is its own font family, so none is synthesized.
    fonts: {
      regular: {fontFamily: FONTS.regular, fontWeight: 'normal'},
      medium: {fontFamily: FONTS.bold, fontWeight: 'normal'},
      bold: {fontFamily: FONTS.bold, fontWeight: 'normal'},
      heavy: {fontFamily: FONTS.black, fontWeight: 'normal'},
    },
  };
}
