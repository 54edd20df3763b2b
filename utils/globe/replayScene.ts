import type {FlightSummary} from 'types/generated/api';
import {getArrivalAirport} from 'utils/flights/flightSummary';
import {DEGREES_PER_RADIAN} from 'utils/geometry/sphere';
import {formatLinePath} from 'utils/geometry/svgPath';
import {
  type AirportLabel,
  type AirportMarker,
  layOutAirportLabels,
} from 'utils/globe/airportLabels';
import {
  type CanvasPoint,
  createProjection,
  type GlobeCamera,
  type Rectangle,
} from 'utils/globe/camera';
import {buildReplayArc, getArcFrame, type ReplayArc} from 'utils/globe/replayArc';
import {createReplayCamera, type ReplayLayout} from 'utils/globe/replayCamera';
import {buildReplayRoute} from 'utils/globe/replayRoute';
import {hasReturnedToOrigin} from 'utils/logbook/logbookEntries';

/** The arc's height is exaggerated: a share of the route's length, up to a share of the radius. */
const ARC_HEIGHT_LENGTH_SHARE = 0.2;
const MAX_ARC_HEIGHT_RADII = 0.2;
const ARC_BOUNDS_MARGIN = 8;

/** The lowest part of the viewport holds the painted plane's side view, and no label. */
export const SIDE_VIEW_HEIGHT_SHARE = 0.15;

/** Everything that a replay draws above the land, in canvas points. */
export interface ReplayScene {
  camera: GlobeCamera;
  arc: ReplayArc;
  arcPath: string;
  arcBounds: Rectangle;
  groundPath: string;
  markers: AirportMarker[];
  labels: AirportLabel[];
}

function formatPath(points: CanvasPoint[]): string {
  return formatLinePath(points.map(({x, y}) => [x, y]));
}

function measureBounds(points: CanvasPoint[]): Rectangle {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const x = Math.floor(Math.min(...xValues)) - ARC_BOUNDS_MARGIN;
  const y = Math.floor(Math.min(...yValues)) - ARC_BOUNDS_MARGIN;
  const width = Math.ceil(Math.max(...xValues)) + ARC_BOUNDS_MARGIN - x;
  const height = Math.ceil(Math.max(...yValues)) + ARC_BOUNDS_MARGIN - y;
  return {x, y, width, height};
}

/** In an orthographic view, altitude moves a point straight away from the center of the disc. */
function raisePoints(
  groundPoints: CanvasPoint[],
  center: CanvasPoint,
  spanDeg: number,
): CanvasPoint[] {
  const spanRadii = spanDeg / DEGREES_PER_RADIAN;
  const heightRadii = Math.min(MAX_ARC_HEIGHT_RADII, spanRadii * ARC_HEIGHT_LENGTH_SHARE);
  return groundPoints.map(({x, y}, index) => {
    const factor = 1 + heightRadii * Math.sin((Math.PI * index) / (groundPoints.length - 1));
    return {x: center.x + (x - center.x) * factor, y: center.y + (y - center.y) * factor};
  });
}

export function buildReplayScene(flight: FlightSummary, layout: ReplayLayout): ReplayScene {
  const route = buildReplayRoute(flight);
  const camera = createReplayCamera(route, layout);
  const projection = createProjection(camera);
  const groundPoints = route.positions
    .map(position => projection(position))
    .filter(point => point !== null)
    .map(([x, y]) => ({x, y}));
  const [start = camera.center, ...points] = raisePoints(
    groundPoints,
    camera.center,
    route.spanDeg,
  );
  const arc = buildReplayArc([start, ...points]);
  const end = getArcFrame(arc, 1);
  const originMarker = {code: flight.origin.iata, ...start};
  const arrivalMarker = {code: getArrivalAirport(flight).iata, x: end.x, y: end.y};
  const markers = hasReturnedToOrigin(flight) ? [originMarker] : [originMarker, arrivalMarker];
  const labelAreaHeight = layout.viewport.height * (1 - SIDE_VIEW_HEIGHT_SHARE);
  return {
    camera,
    arc,
    arcPath: formatPath(arc),
    arcBounds: measureBounds(arc),
    groundPath: formatPath(groundPoints),
    markers,
    labels: layOutAirportLabels(markers, arc, {...layout.viewport, height: labelAreaHeight}),
  };
}
