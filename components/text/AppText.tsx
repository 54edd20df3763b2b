import type {ReactNode} from 'react';
import {Text, type TextProps, type TextStyle} from 'react-native';
import type {Theme, Tone} from 'theme/colors';
import {TEXT_VARIANTS, type TextVariant} from 'theme/typography';
import {useFontScale} from 'theme/useFontScale';
import {useTheme} from 'theme/useTheme';

export type TextColor = 'default' | 'secondary' | 'onFill' | Tone;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  align?: TextStyle['textAlign'];
  /** A lower limit on the system text size than the variant's own. */
  maxScale?: number;
}

export function getTextColor(theme: Theme, color: TextColor): string {
  switch (color) {
    case 'default':
      return theme.text;
    case 'secondary':
      return theme.secondaryText;
    case 'onFill':
      return theme.onFill;
    default:
      return theme.tones[color].text;
  }
}

export function AppText({
  variant = 'body',
  color = 'default',
  align,
  maxScale = TEXT_VARIANTS[variant].maxScale,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const theme = useTheme();
  const scale = Math.min(useFontScale(), maxScale);
  const {fontFamily, fontSize, lineHeight} = TEXT_VARIANTS[variant];
  const variantStyle: TextStyle = {
    fontFamily,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    color: getTextColor(theme, color),
    textAlign: align,
  };
  return <Text allowFontScaling={false} style={[variantStyle, style]} {...textProps} />;
}
