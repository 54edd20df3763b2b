import type {ReactNode} from 'react';
import {Text, type TextAnchor} from 'react-native-svg';
import {BAR_MAX_FONT_SCALE, FONTS} from 'theme/typography';
import {useFontScale} from 'theme/useFontScale';
import {useTheme} from 'theme/useTheme';

const FONT_SIZE = 11;
const HALF_CAP_HEIGHT_EM = 0.35;

interface RangeLabelProps {
  text: string;
  x: number;
  /** The vertical center of the text. */
  y: number;
  anchor?: TextAnchor;
  isStrong?: boolean;
  color?: string;
}

/** A small label inside the `Svg` of a storm chart. */
export function RangeLabel({text, x, y, anchor, isStrong, color}: RangeLabelProps): ReactNode {
  const theme = useTheme();
  const fontSize = FONT_SIZE * Math.min(useFontScale(), BAR_MAX_FONT_SCALE);
  return (
    <Text
      transform={`translate(${x} ${y + fontSize * HALF_CAP_HEIGHT_EM})`}
      textAnchor={anchor}
      fontFamily={isStrong ? FONTS.bold : FONTS.regular}
      fontSize={fontSize}
      fill={color ?? theme.secondaryText}>
      {text}
    </Text>
  );
}
