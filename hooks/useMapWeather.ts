import {useDeferredValue, useMemo} from 'react';
import type {MapFrame, RouteMap} from 'types/generated/api';
import {buildMapWeather, type MapLayer, type MapWeather, selectLayers} from 'utils/map/mapWeather';
import {memoizeByIdentity} from 'utils/map/memoize';

/**
 * The geometry of `layers` in `frame`. Each frame is traced once, in a deferred render, so that a
 * fast drag skips frames instead of delaying the thumb.
 */
export function useMapWeather(
  map: RouteMap,
  frame: MapFrame,
  layers: readonly MapLayer[],
): MapWeather {
  const getFrameWeather = useMemo(
    () => memoizeByIdentity((mapFrame: MapFrame) => buildMapWeather(map, mapFrame)),
    [map],
  );
  const selection = useDeferredValue(
    useMemo(() => ({getFrameWeather, frame}), [getFrameWeather, frame]),
  );
  return useMemo(
    () => selectLayers(selection.getFrameWeather(selection.frame), layers),
    [selection, layers],
  );
}
