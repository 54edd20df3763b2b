import {measureClearance, type Point, type Rectangle} from 'utils/globe/camera';

const LABEL_WIDTH = 50;
const LABEL_HEIGHT = 24;
const EDGE_MARGIN = 8;
/** Leaves room for the plane on the ground. */
const LABEL_GAP = 18;
/** Sides of the airport as x and y signs, in order of preference. */
const SIDES = [
  [0, 1],
  [0, -1],
  [-1, 0],
  [1, 0],
] as const;

export interface AirportMarker extends Point {
  code: string;
}

export interface AirportLabel {
  code: string;
  box: Rectangle;
}

export function areOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function listCandidateBoxes(marker: Point, viewport: Rectangle): Rectangle[] {
  const maxX = viewport.x + viewport.width - EDGE_MARGIN - LABEL_WIDTH;
  return SIDES.map(([xSign, ySign]) => {
    const x = marker.x + xSign * (LABEL_GAP + LABEL_WIDTH / 2) - LABEL_WIDTH / 2;
    const y = marker.y + ySign * (LABEL_GAP + LABEL_HEIGHT / 2) - LABEL_HEIGHT / 2;
    return {
      x: Math.max(viewport.x + EDGE_MARGIN, Math.min(x, maxX)),
      y: Math.max(viewport.y, Math.min(y, viewport.y + viewport.height - LABEL_HEIGHT)),
      width: LABEL_WIDTH,
      height: LABEL_HEIGHT,
    };
  });
}

/** Positions the labels of one or two airports inside `viewport`, apart and clear of `arc`. */
export function layOutAirportLabels(
  markers: AirportMarker[],
  arc: Point[],
  viewport: Rectangle,
): AirportLabel[] {
  const scoreBox = (box: Rectangle): number =>
    Math.min(LABEL_GAP - 1, ...arc.map(point => measureClearance(box, point)));
  const labels: AirportLabel[] = [];
  for (const marker of markers) {
    const box = listCandidateBoxes(marker, viewport)
      .filter(candidate => labels.every(label => !areOverlapping(label.box, candidate)))
      .reduce((best, candidate) => (scoreBox(candidate) > scoreBox(best) ? candidate : best));
    labels.push({code: marker.code, box});
  }
  return labels;
}
