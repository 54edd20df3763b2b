import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'theme/useTheme';
import type {IntensityBand} from 'types/generated/api';

/** The flight from takeoff to landing as one bar, colored by intensity and gray where unknown. */
export function IntensityStrip({bands}: {bands: IntensityBand[]}): ReactNode {
  const {tones} = useTheme();
  return (
    <View aria-hidden style={styles.strip}>
      {bands.map(({minutes, intensity}, index) => (
        <View
          key={index}
          style={[
            styles.band,
            {flex: minutes, backgroundColor: tones[intensity ?? 'neutral'].fill},
            intensity === 'smooth' && styles.smoothBand,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', gap: 2, overflow: 'hidden'},
  band: {height: 6, minWidth: 3, borderRadius: 3},
  smoothBand: {opacity: 0.5},
});
