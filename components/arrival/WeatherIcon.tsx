import {formatTransform, type Placement} from 'components/learn/shapes/placement';
import {Cloud} from 'components/learn/shapes/scenery';
import type {ReactNode} from 'react';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {useTheme} from 'theme/useTheme';
import type {SkyCondition} from 'types/generated/api';

const LIGHT_PALETTE = {moon: '#7C85CF', cloud: '#8FBBFA', farCloud: '#C9DCF8'};
const DARK_PALETTE = {moon: '#F3E3B5', cloud: '#7FA9EA', farCloud: '#47669C'};

const RAYS_PATH =
  'M0 -19V-25M0 19V25M-19 0H-25M19 0H25M13.5 13.5l4 4M-13.5 13.5l-4 4M13.5 -13.5l4 -4M-13.5 -13.5l-4 -4';
const MOON_PATH = 'M-3 -21A21 21 0 1 0 21 4A17.5 17.5 0 0 1 -3 -21Z';
const STAR_PATH = 'M14 -19Q15 -14 20 -13Q15 -12 14 -7Q13 -12 8 -13Q13 -14 14 -19Z';
const FOG_PATH = 'M8 50H38M45 50H54M14 58H21M28 58H48';
const RAIN_PATH = 'M19 49l-3 8M32 49l-4 11M44 49l-3 8';
const SNOWFLAKE_PATH = 'M0 -4V4M-3.5 -2L3.5 2M-3.5 2L3.5 -2';
const SNOWFLAKE_PLACEMENTS = [
  {x: 16, y: 52},
  {x: 30, y: 57},
  {x: 44, y: 52},
];
const BOLT_PATH = 'M30 35L23 51H30L28 62L40 45H33L37 35Z';

interface SkyProps {
  condition: SkyCondition;
  isDaytime: boolean;
}

function useWeatherPalette(): typeof LIGHT_PALETTE {
  return useTheme().isDark ? DARK_PALETTE : LIGHT_PALETTE;
}

function SunOrMoon({isDaytime, ...placement}: Placement & {isDaytime: boolean}): ReactNode {
  const sun = useTheme().tones.moderate.fill;
  const {moon} = useWeatherPalette();
  return (
    <G transform={formatTransform(placement)}>
      {isDaytime ? (
        <>
          <Circle r={13} fill={sun} />
          <Path d={RAYS_PATH} stroke={sun} strokeWidth={4} />
        </>
      ) : (
        <Path d={MOON_PATH + STAR_PATH} fill={moon} />
      )}
    </G>
  );
}

function SkyShapes({condition, isDaytime}: SkyProps): ReactNode {
  const {light, moderate, neutral, storm} = useTheme().tones;
  const {cloud, farCloud} = useWeatherPalette();
  if (condition === 'clear') {
    return <SunOrMoon isDaytime={isDaytime} x={32} y={32} scale={1.08} />;
  }
  if (condition === 'partlyCloudy') {
    return (
      <>
        <SunOrMoon isDaytime={isDaytime} x={43} y={24} scale={0.74} />
        <Cloud x={27} y={43} scale={0.95} color={cloud} />
      </>
    );
  }
  if (condition === 'cloudy') {
    return (
      <>
        <Cloud x={41} y={28} scale={0.8} color={farCloud} />
        <Cloud x={28} y={41} color={cloud} />
      </>
    );
  }
  return (
    <>
      {!isDaytime && <SunOrMoon isDaytime={false} x={49} y={16} scale={0.55} />}
      <Cloud x={31} y={33} scale={1.04} color={condition === 'thunderstorm' ? storm.fill : cloud} />
      {condition === 'fog' && <Path d={FOG_PATH} stroke={neutral.fill} strokeWidth={3.5} />}
      {condition === 'rain' && <Path d={RAIN_PATH} stroke={light.fill} strokeWidth={3.5} />}
      {condition === 'thunderstorm' && (
        <Path d={BOLT_PATH} fill={moderate.fill} stroke={moderate.fill} />
      )}
      {condition === 'snow' &&
        SNOWFLAKE_PLACEMENTS.map(placement => (
          <Path
            key={placement.x}
            d={SNOWFLAKE_PATH}
            transform={formatTransform(placement)}
            stroke={light.fill}
            strokeWidth={2}
          />
        ))}
    </>
  );
}

export function WeatherIcon({size, ...sky}: SkyProps & {size: number}): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <G strokeLinecap="round" strokeLinejoin="round">
        <SkyShapes {...sky} />
      </G>
    </Svg>
  );
}
