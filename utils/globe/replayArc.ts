import type {CanvasPoint} from 'utils/globe/camera';

const MIN_REPLAY_SECONDS = 10;
const MAX_REPLAY_SECONDS = 30;
const LONGEST_REPLAY_DISTANCE_KM = 15_000;
const GROUND_PLANE_SCALE = 0.62;
/** On a shorter arc the plane grows less, so that it does not hide the route. */
const FULL_SCALE_ARC_EXTENT = 240;

/** The plane at one moment of the replay. */
export interface ArcFrame extends CanvasPoint {
  /** Clockwise from pointing right. It never wraps, so neighbors can be interpolated. */
  rotationRad: number;
  scale: number;
  /** The length of the arc behind the plane, in points. */
  flownLength: number;
}

export type ReplayArc = [ArcFrame, ...ArcFrame[]];

export function getReplayDurationMs(distanceKm: number): number {
  const distanceShare = Math.min(1, distanceKm / LONGEST_REPLAY_DISTANCE_KM);
  return 1000 * (MIN_REPLAY_SECONDS + (MAX_REPLAY_SECONDS - MIN_REPLAY_SECONDS) * distanceShare);
}

/** Precomputes a frame for each of `points`, which are at equal intervals of time. */
export function buildReplayArc([start, ...points]: [CanvasPoint, ...CanvasPoint[]]): ReplayArc {
  const getDirectionRad = (from: CanvasPoint, to: CanvasPoint): number =>
    Math.atan2(to.y - from.y, to.x - from.x);
  const rotationRad = getDirectionRad(start, points[0] ?? start);
  let frame: ArcFrame = {...start, rotationRad, scale: GROUND_PLANE_SCALE, flownLength: 0};
  const arc: ReplayArc = [frame];
  const extent = Math.max(...points.map(({x, y}) => Math.hypot(x - start.x, y - start.y)));
  const scaleGain = (1 - GROUND_PLANE_SCALE) * Math.min(1, extent / FULL_SCALE_ARC_EXTENT);
  points.forEach((point, index) => {
    const turnRad = getDirectionRad(frame, points[index + 1] ?? point) - frame.rotationRad;
    const heightShare = Math.sqrt(Math.sin(Math.PI * ((index + 1) / points.length)));
    frame = {
      ...point,
      rotationRad: frame.rotationRad + Math.atan2(Math.sin(turnRad), Math.cos(turnRad)),
      scale: GROUND_PLANE_SCALE + scaleGain * heightShare,
      flownLength: frame.flownLength + Math.hypot(point.x - frame.x, point.y - frame.y),
    };
    arc.push(frame);
  });
  return arc;
}

/** The frame at `progress`, from 0 to 1. It runs on the UI thread. */
export function getArcFrame(arc: ReplayArc, progress: number): ArcFrame {
  'worklet';
  const fractionalIndex = progress * (arc.length - 1);
  const index = Math.floor(fractionalIndex);
  const weight = fractionalIndex - index;
  const start = arc[index] ?? arc[0];
  const end = arc[index + 1] ?? start;
  return {
    x: start.x + (end.x - start.x) * weight,
    y: start.y + (end.y - start.y) * weight,
    rotationRad: start.rotationRad + (end.rotationRad - start.rotationRad) * weight,
    scale: start.scale + (end.scale - start.scale) * weight,
    flownLength: start.flownLength + (end.flownLength - start.flownLength) * weight,
  };
}
