import {PlaneShape} from 'components/core/PlaneShape';
import {CrossTrackCell} from 'components/storms/CrossTrackCell';
import {RangeLabel} from 'components/storms/RangeLabel';
import {useUnits} from 'hooks/useUnits';
import type {ReactNode} from 'react';
import Svg, {Circle, ClipPath, Defs, G, Line, Path, Rect} from 'react-native-svg';
import {TILE_RADIUS} from 'theme/metrics';
import {useTheme} from 'theme/useTheme';
import type {FlightSummary} from 'types/generated/api';
import {RULES} from 'types/generated/rules';
import {getArrivalAirport} from 'utils/flights/flightSummary';
import {type ChartLayout, PLOT_HEIGHT, POINTS_PER_KM, ROUTE_Y} from 'utils/storms/stormChartLayout';
import {formatDistance} from 'utils/units';

export const AXIS_WIDTH = 48;

const GRID_OFFSETS_KM = [-1, -0.5, 0.5, 1].map(fraction => fraction * RULES.stormReportRadiusKm);
const CORRIDOR_RADIUS = RULES.stormRoutingRadiusKm * POINTS_PER_KM;
const PLANE_SIZE = 22;
const AIRPORT_ROW_HEIGHT = 18;

function DistanceGrid({width}: {width: number}): ReactNode {
  const {background, tones} = useTheme();
  const units = useUnits();
  return (
    <>
      <Rect width={width} height={PLOT_HEIGHT} rx={TILE_RADIUS} fill={background} />
      <Rect
        transform={`translate(0 ${ROUTE_Y - CORRIDOR_RADIUS})`}
        width={width}
        height={2 * CORRIDOR_RADIUS}
        fill={tones.primary.tint}
      />
      {GRID_OFFSETS_KM.map(offsetKm => (
        <G key={offsetKm} transform={`translate(0 ${ROUTE_Y + offsetKm * POINTS_PER_KM})`}>
          <Line x2={width} stroke={tones.neutral.fill} strokeDasharray="2 4" />
          <RangeLabel text={formatDistance(Math.abs(offsetKm), units)} x={-AXIS_WIDTH} y={0} />
        </G>
      ))}
      <RangeLabel text="Route" x={-AXIS_WIDTH} y={ROUTE_Y} isStrong color={tones.primary.text} />
      <RangeLabel text="LEFT SIDE" x={10} y={12} isStrong />
      <RangeLabel text="RIGHT SIDE" x={10} y={PLOT_HEIGHT - 12} isStrong />
    </>
  );
}

interface CrossTrackPlotProps {
  flight: FlightSummary;
  layout: ChartLayout;
  /** Excludes the axis labels. */
  width: number;
}

/** The drawing of the cross-track chart. */
export function CrossTrackPlot({flight, layout, width}: CrossTrackPlotProps): ReactNode {
  const {fill, tint} = useTheme().tones.primary;
  const {cells, originX, destinationX} = layout;
  const visibleAirports = [
    {text: flight.origin.iata, x: originX},
    {text: getArrivalAirport(flight).iata, x: destinationX},
  ].filter(({x}) => x >= 0 && x <= width - PLANE_SIZE / 2);
  return (
    <Svg width={AXIS_WIDTH + width} height={PLOT_HEIGHT + AIRPORT_ROW_HEIGHT}>
      <Defs>
        <ClipPath id="crossTrackPlot">
          <Rect width={width} height={PLOT_HEIGHT} rx={TILE_RADIUS} />
        </ClipPath>
      </Defs>
      <G transform={`translate(${AXIS_WIDTH} 0)`}>
        <DistanceGrid width={width} />
        <G clipPath="url(#crossTrackPlot)">
          {cells.map(cell => (
            <CrossTrackCell key={cell.storm.index} cell={cell} />
          ))}
          <Path d={`M${originX} ${ROUTE_Y}H${destinationX}`} stroke={fill} strokeWidth={2.5} />
          <Circle cx={destinationX} cy={ROUTE_Y} r={4} fill={fill} />
        </G>
        {visibleAirports.map(({text, x}) => (
          <RangeLabel key={text} text={text} x={x} y={PLOT_HEIGHT + 11} anchor="middle" />
        ))}
        <PlaneShape
          x={Math.max(originX, PLANE_SIZE) - 4}
          y={ROUTE_Y}
          size={PLANE_SIZE}
          color={fill}
          haloColor={tint}
        />
      </G>
    </Svg>
  );
}
