import {useDrawingPalette} from 'components/learn/shapes/palette';
import {formatTransform} from 'components/learn/shapes/placement';
import {createContext, type ReactNode, useContext} from 'react';
import {Line, Text} from 'react-native-svg';
import {FONTS} from 'theme/typography';

const FONT_SIZE = 11.5;
const LEADER_GAP = 6;

/** False inside a thumbnail, where labels would be too small to read. */
export const LabelVisibility = createContext(true);

interface DrawingLabelProps {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  /** Draws a vertical leader line from the text to this coordinate. */
  targetY?: number;
}

export function DrawingLabel({
  text,
  x,
  y,
  anchor = 'middle',
  targetY,
}: DrawingLabelProps): ReactNode {
  const color = useDrawingPalette().label;
  if (!useContext(LabelVisibility)) {
    return null;
  }
  return (
    <>
      <Text
        transform={formatTransform({x, y})}
        textAnchor={anchor}
        fill={color}
        fontFamily={FONTS.bold}
        fontSize={FONT_SIZE}>
        {text}
      </Text>
      {targetY !== undefined && (
        <Line
          x1={x}
          x2={x}
          y1={targetY > y ? y + LEADER_GAP : y - FONT_SIZE - LEADER_GAP / 3}
          y2={targetY}
          stroke={color}
          strokeOpacity={0.5}
          strokeWidth={0.8}
        />
      )}
    </>
  );
}
