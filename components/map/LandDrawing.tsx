import {LINE_WIDTHS, useMapPalette} from 'components/map/mapPalette';
import type {ReactNode} from 'react';
import {G, Path} from 'react-native-svg';
import type {LandPaths} from 'utils/map/mapLand';

interface LandDrawingProps {
  paths: LandPaths;
  /** Points per unit of the paths. */
  scale: number;
}

export function LandDrawing({paths, scale}: LandDrawingProps): ReactNode {
  const palette = useMapPalette();
  return (
    <G fill="none" strokeWidth={LINE_WIDTHS.border / scale} strokeLinejoin="round">
      <Path d={paths.land} fill={palette.land} stroke={palette.coast} />
      {paths.graticule !== undefined && <Path d={paths.graticule} stroke={palette.graticule} />}
      <Path d={paths.borders} stroke={palette.border} />
    </G>
  );
}
