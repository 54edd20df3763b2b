import {AIRFRAME_COLORS, type Livery} from 'content/liveries';
import {type ReactNode, useId} from 'react';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';

const DRAWING_WIDTH = 240;
const DRAWING_HEIGHT = 84;

const FUSELAGE_PATH =
  'M8 40Q28 38 56 38H200C214 38 221 42 226 46C233 49 237 51 237 54C237 59 222 62 204 62H76' +
  'C52 62 28 52 8 44Z';
const REAR_FUSELAGE_PATH = 'M8 40Q28 38 56 38C62 46 70 55 84 62H76C52 62 28 52 8 44Z';
const STRIPE_PATH = 'M56 38H61C70 50 80 54 104 54H214Q170 57.5 104 57.5C78 57.5 66 52 56 38Z';
const FIN_PATH = 'M5 2H16Q18 2 19.5 3.5L49 33Q54 38 62 38L20 40Z';
const FIN_RIBBONS_PATH =
  'M12.1 20Q22 19 28 12L33 17Q26 26 15.3 28ZM16.8 32Q29 29 36 20L38 22Q30 32 17.8 34.5Z';
const STABILIZER_PATH = 'M38 46L12 35H3L18 46Z';
const WING_PATH = 'M154 58Q150 54 142 53L98 42H89L112 59Q136 62 154 58Z';
const WINGLET_PATH = 'M98 42L87 30H83L89 42Z';
const ENGINE_PATH = 'M139 61Q150 57.5 164 59Q166 66 164 73Q150 74.5 139 70Z';
const ENGINE_METAL_PATH =
  'M164 59L167 59.8Q168.5 66 167 72.2L164 73Q166 66 164 59ZM139 62.5L131 65.5L139 68.5Z';
const WINDSHIELD_PATH = 'M213 44H222.5L226.5 47.5L215 48Z';

/** The painted plane from the side, where the tail shows its colors best. */
export function LiverySideView({livery, height}: {livery: Livery; height: number}): ReactNode {
  const shadeId = useId();
  const {glass, highlight, wing} = AIRFRAME_COLORS;
  const rim = {stroke: highlight, strokeOpacity: 0.6, strokeWidth: 0.7};
  return (
    <Svg
      width={(height * DRAWING_WIDTH) / DRAWING_HEIGHT}
      height={height}
      viewBox={`0 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}`}>
      <Defs>
        <LinearGradient id={shadeId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={highlight} stopOpacity={0.3} />
          <Stop offset={0.4} stopColor={highlight} stopOpacity={0} />
          <Stop offset={0.5} stopColor={glass} stopOpacity={0} />
          <Stop offset={1} stopColor={glass} stopOpacity={0.35} />
        </LinearGradient>
      </Defs>
      <Path d={FIN_PATH} fill={livery.tail} {...rim} />
      <Path d={FIN_RIBBONS_PATH} fill={livery.accent} />
      <Path d={FUSELAGE_PATH} fill={livery.fuselage} {...rim} />
      <Path d={REAR_FUSELAGE_PATH} fill={livery.tail} />
      <Path d={STRIPE_PATH} fill={livery.accent} />
      <Path
        d="M78 47H204"
        stroke={glass}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeDasharray={[0.1, 4.7]}
      />
      <Path d={FUSELAGE_PATH} fill={`url(#${shadeId})`} />
      <Path d={WINDSHIELD_PATH} fill={glass} />
      <Path d={STABILIZER_PATH} fill={wing} />
      <Path d={WING_PATH} fill={wing} stroke={glass} strokeOpacity={0.25} strokeWidth={0.6} />
      <Path d={WING_PATH} fill={`url(#${shadeId})`} />
      <Path d={WINGLET_PATH} fill={livery.tail} {...rim} />
      <Path d={ENGINE_METAL_PATH} fill={wing} />
      <Path d={ENGINE_PATH} fill={livery.engines} {...rim} />
      <Path d={ENGINE_PATH} fill={`url(#${shadeId})`} />
    </Svg>
  );
}
