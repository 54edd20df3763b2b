import {GLOBE_COLORS} from 'components/globe/globeColors';
import {memo, type ReactNode, useDeferredValue, useId, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, Defs, Path, RadialGradient, Stop} from 'react-native-svg';
import type {GlobeCamera} from 'utils/globe/camera';
import {projectSurface} from 'utils/globe/surface';

const ATMOSPHERE_THICKNESS = 30;

/** Light falls from the upper left of the part of the globe that is on the canvas. */
function getLightCircle({canvas, center, radius}: GlobeCamera): Record<'cx' | 'cy' | 'r', number> {
  const litRadius = Math.min(radius, canvas.height / 2);
  const horizonY = center.y - radius;
  return {cx: center.x - litRadius * 0.2, cy: horizonY + litRadius * 0.62, r: litRadius * 1.42};
}

/** Projected in a deferred render, so that the projection does not delay the screen's opening. */
function GeographyPaths({camera}: {camera: GlobeCamera}): ReactNode {
  const deferredCamera = useDeferredValue<GlobeCamera | null>(camera, null);
  const paths = useMemo(() => deferredCamera && projectSurface(deferredCamera), [deferredCamera]);
  if (!paths) {
    return null;
  }
  return (
    <>
      <Path d={paths.land} fill={GLOBE_COLORS.land} />
      <Path
        d={paths.borders}
        fill="none"
        stroke={GLOBE_COLORS.border}
        strokeOpacity={0.55}
        strokeWidth={0.7}
        strokeLinejoin="round"
      />
      <Path
        d={paths.graticule}
        fill="none"
        stroke={GLOBE_COLORS.graticule}
        strokeOpacity={0.17}
        strokeWidth={0.6}
      />
    </>
  );
}

/** The lit sphere with its land and atmosphere. It renders only when `camera` changes. */
export const GlobeSurface = memo(function GlobeSurface({camera}: {camera: GlobeCamera}): ReactNode {
  const atmosphereId = useId();
  const shadeId = useId();
  const disc = {cx: camera.center.x, cy: camera.center.y, r: camera.radius};
  const atmosphere = {...disc, r: disc.r + ATMOSPHERE_THICKNESS};
  const surfaceOffset = disc.r / atmosphere.r;
  return (
    <Svg {...camera.canvas} style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={atmosphereId} gradientUnits="userSpaceOnUse" {...atmosphere}>
          <Stop offset={surfaceOffset} stopColor={GLOBE_COLORS.atmosphere} stopOpacity={0.55} />
          <Stop
            offset={(2 * surfaceOffset + 1) / 3}
            stopColor={GLOBE_COLORS.atmosphere}
            stopOpacity={0.2}
          />
          <Stop offset={1} stopColor={GLOBE_COLORS.atmosphere} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={shadeId} gradientUnits="userSpaceOnUse" {...getLightCircle(camera)}>
          <Stop offset={0.1} stopColor={GLOBE_COLORS.shadow} stopOpacity={0} />
          <Stop offset={0.6} stopColor={GLOBE_COLORS.shadow} stopOpacity={0.3} />
          <Stop offset={1} stopColor={GLOBE_COLORS.shadow} stopOpacity={0.8} />
        </RadialGradient>
      </Defs>
      <Circle {...atmosphere} fill={`url(#${atmosphereId})`} />
      <Circle {...disc} fill={GLOBE_COLORS.ocean} />
      <GeographyPaths camera={camera} />
      <Circle {...disc} fill={`url(#${shadeId})`} />
    </Svg>
  );
});
