import {geoDistance, geoEquirectangular, geoGraticule10, geoPath, type GeoProjection} from 'd3-geo';
import {getRegionalGeography, getWorldGeography} from 'utils/geometry/land';
import type {LonLat} from 'utils/geometry/polyline';
import {convertToLonLat, type RouteFrame} from 'utils/geometry/routeFrame';
import {DEGREES_PER_RADIAN} from 'utils/geometry/sphere';
import {computeScreenAngleDeg} from 'utils/map/mapRoute';

/** A larger region has too many positions at the finer scale to project on a phone. */
const MAX_REGIONAL_RADIUS_DEG = 30;

/** SVG path data. */
export interface LandPaths {
  land: string;
  borders: string;
  /** Shows the map's motion over open ocean. */
  graticule?: string;
}

/** Projects the geography within `radiusDeg` of `center`, at the scale that suits that radius. */
export function projectLand(
  projection: GeoProjection,
  center: LonLat,
  radiusDeg: number,
): LandPaths {
  const {land, borders} =
    radiusDeg <= MAX_REGIONAL_RADIUS_DEG
      ? getRegionalGeography(center, radiusDeg)
      : getWorldGeography();
  const formatPath = geoPath(projection.precision(0)).digits(1);
  return {land: formatPath(land) ?? '', borders: formatPath(borders) ?? ''};
}

/** The land within `marginKm` of the route, in along-track and cross-track kilometers. */
export function projectRouteLand(frame: RouteFrame, marginKm: number): LandPaths {
  const middleKm = frame.lengthKm / 2;
  const middle = convertToLonLat(frame, [middleKm, 0]);
  const kmPerRadian = middleKm / geoDistance(convertToLonLat(frame, [0, 0]), middle);
  const projection = geoEquirectangular()
    .rotate([-middle[0], -middle[1], computeScreenAngleDeg(frame, middleKm)])
    .scale(kmPerRadian)
    .translate([middleKm, 0])
    .clipExtent([
      [-marginKm, -marginKm],
      [frame.lengthKm + marginKm, marginKm],
    ]);
  const radiusDeg = ((middleKm + marginKm) / kmPerRadian) * DEGREES_PER_RADIAN;
  const paths = projectLand(projection, middle, radiusDeg);
  return {...paths, graticule: geoPath(projection).digits(1)(geoGraticule10()) ?? ''};
}
