import {type SkyName, useDrawingPalette} from 'components/learn/shapes/palette';
import {CANVAS_HEIGHT, CANVAS_WIDTH} from 'components/learn/shapes/placement';
import {type ReactNode, useId} from 'react';
import Svg, {Defs, G, LinearGradient, Rect, Stop} from 'react-native-svg';

interface SkySceneProps {
  sky: SkyName;
  children: ReactNode;
}

/** The canvas of a drawing. Its children default to no fill and to round caps and joins. */
export function SkyScene({sky, children}: SkySceneProps): ReactNode {
  const colors = useDrawingPalette().skies[sky];
  const gradientId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}
      preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {colors.map((color, index) => (
            <Stop key={color} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={CANVAS_WIDTH} height={CANVAS_HEIGHT} fill={`url(#${gradientId})`} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}
