// Writes assets/geography/ from the world-atlas package (Natural Earth, public domain).
import {readFileSync, writeFileSync} from 'node:fs';

import {geoArea, geoCentroid, geoDistance} from 'd3-geo';
import type {MultiPolygon} from 'geojson';
import {feature, mesh} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
import type {EncodedGeography, EncodedShape} from 'utils/geometry/land';
import {decodePolyline, encodePolyline, type LonLat} from 'utils/geometry/polyline';

type Atlas = Topology<Record<'land' | 'countries', GeometryCollection>>;

function encodeShape(lines: LonLat[][]): EncodedShape {
  const positions = lines.flat();
  const [lon, lat] = geoCentroid({type: 'MultiPoint', coordinates: positions});
  const center: LonLat = [Math.round(lon), Math.round(lat)];
  const radiusRad = Math.max(...positions.map(position => geoDistance(center, position)));
  const radiusDeg = Math.ceil((radiusRad * 180) / Math.PI);
  return {lon: center[0], lat: center[1], radiusDeg, lines: lines.map(encodePolyline)};
}

/** Rounding can reverse an islet's winding, which d3 reads as the whole sphere but the islet. */
function hasValidWinding({lines}: EncodedShape): boolean {
  const areaSr = geoArea({type: 'Polygon', coordinates: lines.map(decodePolyline)});
  return areaSr > 0 && areaSr < 2 * Math.PI;
}

function encodeAtlas(atlas: Atlas): EncodedGeography {
  const polygons = feature(atlas, atlas.objects.land).features.flatMap(
    ({geometry}) => (geometry as MultiPolygon).coordinates as LonLat[][][],
  );
  const borders = mesh(atlas, atlas.objects.countries, (first, second) => first !== second);
  return {
    land: polygons.map(encodeShape).filter(hasValidWinding),
    borders: (borders.coordinates as LonLat[][]).map(line => encodeShape([line])),
  };
}

for (const scale of ['110m', '50m']) {
  const atlasText = readFileSync(`node_modules/world-atlas/countries-${scale}.json`, 'utf8');
  const geography = encodeAtlas(JSON.parse(atlasText) as Atlas);
  writeFileSync(`assets/geography/${scale}.json`, `${JSON.stringify(geography)}\n`);
}
