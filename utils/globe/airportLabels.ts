import {type CanvasPoint, measureClearance, type Rectangle} from 'utils/globe/camera';

const LABEL_WIDTH = 50;
const LABEL_HEIGHT = 24;
const EDGE_MARGIN = 8;
/** Leaves room for the plane on the ground. */
const LABEL_GAP = 18;
const SUFFICIENT_CLEARANCE = 17;
/** Sides of the airport as x and y signs, in order of preference. */
const SIDES = [
  [0, 1],
  [0, -1],
  [-1, 0],
  [1, 0],
] as const;

export interface AirportMarker extends CanvasPoint {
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

function listCandidateBoxes(marker: CanvasPoint, area: Rectangle): Rectangle[] {
  const maxX = area.x + area.width - EDGE_MARGIN - LABEL_WIDTH;
  return SIDES.map(([xSign, ySign]) => {
    const x = marker.x + xSign * (LABEL_GAP + LABEL_WIDTH / 2) - LABEL_WIDTH / 2;
    const y = marker.y + ySign * (LABEL_GAP + LABEL_HEIGHT / 2) - LABEL_HEIGHT / 2;
    return {
      x: Math.max(area.x + EDGE_MARGIN, Math.min(x, maxX)),
      y: Math.max(area.y, Math.min(y, area.y + area.height - LABEL_HEIGHT)),
      width: LABEL_WIDTH,
      height: LABEL_HEIGHT,
    };
  });
}

/** Positions the labels of one or two airports inside `area`, apart and clear of `arc`. */
export function layOutAirportLabels(
  markers: AirportMarker[],
  arc: CanvasPoint[],
  area: Rectangle,
): AirportLabel[] {
  const labels: AirportLabel[] = [];

  function scoreBox(box: Rectangle): number {
    const clearance = Math.min(
      SUFFICIENT_CLEARANCE,
      ...arc.map(point => measureClearance(box, point)),
    );
    return labels.some(label => areOverlapping(label.box, box)) ? -1 : clearance;
  }

  for (const marker of markers) {
    const box = listCandidateBoxes(marker, area).reduce((best, candidate) =>
      scoreBox(candidate) > scoreBox(best) ? candidate : best,
    );
    labels.push({code: marker.code, box});
  }
  return labels;
}
