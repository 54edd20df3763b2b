import {Icon} from 'components/core/Icon';
import {PlaneShape} from 'components/core/PlaneShape';
import {RangeLabel} from 'components/storms/RangeLabel';
import {useCardContentWidth} from 'hooks/useCardContentWidth';
import {useUnits} from 'hooks/useUnits';
import {type ReactNode, useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Circle, ClipPath, Defs, G, Line, Path, RadialGradient, Stop} from 'react-native-svg';
import {createThemedStyles, useTheme} from 'theme/useTheme';
import type {Forecast, StormProximity} from 'types/generated/api';
import {formatRingPath} from 'utils/geometry/outline';
import {createRouteFrame} from 'utils/geometry/routeFrame';
import {computeRingLayout, type RingLayout, STORM_ICON_RADIUS} from 'utils/storms/stormRingLayout';
import {describeStormMotion, describeStormPosition} from 'utils/storms/stormText';
import {formatDistance} from 'utils/units';

const MAX_SIZE = 420;
const MARGIN = 10;
const ARROW_PATH = 'M0 -20V-36M-5 -30.5L0 -36L5 -30.5';

interface LayerProps {
  layout: RingLayout;
}

function CellLayer({layout}: LayerProps): ReactNode {
  const {fill} = useTheme().tones.storm;
  const [x, y] = layout.iconCenter;
  return (
    <>
      <Defs>
        <RadialGradient id="stormCell" gradientUnits="userSpaceOnUse" cx={x} cy={y} r={70}>
          <Stop offset={0} stopColor={fill} stopOpacity={0.7} />
          <Stop offset={1} stopColor={fill} stopOpacity={0.35} />
        </RadialGradient>
      </Defs>
      <Path d={formatRingPath(layout.outline)} fill="url(#stormCell)" fillRule="evenodd" />
    </>
  );
}

/** The route is solid behind the aircraft and dotted ahead of it, and ends at the airports. */
function RouteLayer({layout, radius}: LayerProps & {radius: number}): ReactNode {
  const {fill} = useTheme().tones.primary;
  return (
    <G stroke={fill} strokeWidth={2.5} strokeLinecap="round" fill={fill}>
      <Line y1={layout.aircraftY} y2={Math.min(layout.originY, radius)} />
      <Line
        y1={layout.aircraftY}
        y2={Math.max(layout.destinationY, -radius)}
        strokeDasharray="1 7"
      />
      <Circle cy={layout.originY} r={3} />
      <Circle cy={layout.destinationY} r={3} />
    </G>
  );
}

/** Labels each ring along the diagonal that is opposite to the storm. */
function RingLabels({layout}: LayerProps): ReactNode {
  const units = useUnits();
  const [edgeX, edgeY] = layout.nearestEdge;
  const xFactor = layout.iconCenter[0] < 0 ? Math.SQRT1_2 : -Math.SQRT1_2;
  const yFactor = edgeY > Math.abs(edgeX) ? -Math.SQRT1_2 : Math.SQRT1_2;
  return layout.rings.map(({distanceKm, radius}) => (
    <RangeLabel
      key={distanceKm}
      text={formatDistance(distanceKm, units)}
      x={(radius - 4) * xFactor}
      y={(radius + 12) * yFactor}
      anchor={xFactor < 0 ? 'end' : 'start'}
    />
  ));
}

interface StormRangeRingsProps {
  forecast: Forecast;
  storm: StormProximity;
}

/** The storm from above at the closest pass, to scale, with the aircraft facing up. */
export function StormRangeRings({forecast, storm}: StormRangeRingsProps): ReactNode {
  const {background, tones} = useTheme();
  const styles = useStyles();
  const units = useUnits();
  const size = Math.min(useCardContentWidth(), MAX_SIZE);
  const center = size / 2;
  const radius = center - MARGIN;
  const layout = useMemo(
    () => computeRingLayout(createRouteFrame(forecast.origin, forecast.destination), storm, radius),
    [forecast, storm, radius],
  );
  const {rings, nearestEdge, iconCenter, motionAngleDeg} = layout;
  const summary = `View from above. The storm’s nearest edge is ${describeStormPosition(storm, units)}. It is ${describeStormMotion(storm.motion, storm.routeSide, units)}.`;

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <Svg width={size} height={size} viewBox={`${-center} ${-center} ${size} ${size}`}>
        <Defs>
          <ClipPath id="outerRing">
            <Circle r={radius} />
          </ClipPath>
        </Defs>
        <Circle r={radius} fill={background} />
        <Circle r={rings[0]?.radius} fill={tones.primary.tint} />
        <G fill="none" stroke={tones.neutral.fill} strokeDasharray="2 4">
          {rings.map(ring => (
            <Circle key={ring.distanceKm} r={ring.radius} />
          ))}
        </G>
        <G clipPath="url(#outerRing)">
          <CellLayer layout={layout} />
          <RouteLayer layout={layout} radius={radius} />
        </G>
        <G
          fill="none"
          stroke={tones.storm.text}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Line x2={nearestEdge[0]} y2={nearestEdge[1]} strokeWidth={1.5} strokeDasharray="2 4" />
          {motionAngleDeg !== null && (
            <Path
              d={ARROW_PATH}
              transform={`translate(${iconCenter.join(' ')}) rotate(${motionAngleDeg})`}
            />
          )}
        </G>
        <RingLabels layout={layout} />
        <PlaneShape
          x={0}
          y={layout.aircraftY}
          size={28}
          rotationDeg={-90}
          color={tones.primary.fill}
          haloColor={tones.primary.tint}
        />
      </Svg>
      <View style={[styles.icon, {left: center + iconCenter[0], top: center + iconCenter[1]}]}>
        <Icon name="thunderstorm" size={18} color="onFill" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  chart: {alignSelf: 'center'},
  icon: {
    position: 'absolute',
    width: 2 * STORM_ICON_RADIUS,
    height: 2 * STORM_ICON_RADIUS,
    margin: -STORM_ICON_RADIUS,
    borderRadius: STORM_ICON_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.tones.storm.text,
  },
}));
