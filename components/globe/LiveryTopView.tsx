import {GLOBE_COLORS} from 'components/globe/globeColors';
import {AIRFRAME_COLORS, type Livery} from 'content/liveries';
import type {ReactNode} from 'react';
import Svg, {G, Path} from 'react-native-svg';

const FUSELAGE_PATH =
  'M31 0C31-1.9 27-3.6 22-3.6H-14C-20-3.6-26-2-30-.6V.6C-26 2-20 3.6-14 3.6H22C27 3.6 31 1.9 31 0Z';
const REAR_FUSELAGE_PATH = 'M-10-3.6H-14C-20-3.6-26-2-30-.6V.6C-26 2-20 3.6-14 3.6H-10L-7 0Z';
const CHEVRON_PATH = 'M-10-3.6L-7 0L-10 3.6H-7L-4 0L-7-3.6Z';
const WINDSHIELD_PATH = 'M25.4-2.2Q29 0 25.4 2.2L24.4 1.8Q26.2 0 24.4-1.8Z';
const WING_PATH = 'M10-3L-8-28.5L-12.6-30L-4.2-11L-4-3Z';
const WING_TIP_PATH = 'M-2.7-21L-8-28.5L-12.6-30L-8.6-21Z';
const WING_BAND_PATH = 'M-1-18.6L-2.7-21H-8.6L-7.55-18.6Z';
const ENGINE_PATH = 'M2-12.6L9.6-13Q11-13 11-10.8T9.6-8.6L2-9Z';
const STABILIZER_PATH = 'M-20.5-2L-28-11.5H-31L-28-1Z';

/** The painted plane from above, with its nose toward positive x. */
export function LiveryTopView({livery, size}: {livery: Livery; size: number}): ReactNode {
  const outline = {stroke: GLOBE_COLORS.planeOutline, strokeWidth: 0.7};
  const highlight = {stroke: AIRFRAME_COLORS.highlight, strokeWidth: 0.6};
  return (
    <Svg width={size} height={size} viewBox="-32 -32 64 64">
      {[1, -1].map(ySign => (
        <G key={ySign} transform={`scale(1 ${ySign})`} strokeLinejoin="round">
          <Path d={ENGINE_PATH} fill={livery.engines} {...highlight} />
          <Path d={WING_PATH} fill={AIRFRAME_COLORS.wing} {...outline} />
          <Path d={WING_BAND_PATH} fill={livery.accent} />
          <Path d={WING_TIP_PATH} fill={livery.tail} {...highlight} />
          <Path d={STABILIZER_PATH} fill={livery.tail} {...highlight} />
        </G>
      ))}
      <Path d={FUSELAGE_PATH} fill={livery.fuselage} {...outline} />
      <Path d={REAR_FUSELAGE_PATH} fill={livery.tail} {...highlight} />
      <Path d={CHEVRON_PATH} fill={livery.accent} />
      <Path d="M-17 0H-30" stroke={livery.accent} strokeWidth={1.2} strokeLinecap="round" />
      <Path d={WINDSHIELD_PATH} fill={AIRFRAME_COLORS.glass} />
    </Svg>
  );
}
