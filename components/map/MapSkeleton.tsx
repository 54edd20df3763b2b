import {SkeletonCards} from 'components/content/SkeletonCards';
import {useMapPalette} from 'components/map/mapPalette';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_RADIUS} from 'theme/metrics';

/** The shapes of the map and its panel, while they load. */
export function MapSkeleton(): ReactNode {
  const {land} = useMapPalette();
  return (
    <>
      <View style={[styles.map, {backgroundColor: land}]} />
      <SkeletonCards count={1} />
    </>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, borderRadius: CARD_RADIUS},
});
