import {AppText} from 'components/text/AppText';
import {INTENSITY_LABELS} from 'content/intensityText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {BAR_MAX_FONT_SCALE} from 'theme/typography';
import {useTheme} from 'theme/useTheme';

const LEGEND_TONES = ['light', 'moderate', 'rough', 'storm'] as const;
const LABELS = {...INTENSITY_LABELS, storm: 'Storm'};

export function MapLegend(): ReactNode {
  const {tones} = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_TONES.map(tone => (
        <View key={tone} style={styles.entry}>
          <View style={[styles.dot, {backgroundColor: tones[tone].fill}]} />
          <AppText variant="caption" color="secondary" maxScale={BAR_MAX_FONT_SCALE}>
            {LABELS[tone]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 14},
  entry: {flexDirection: 'row', alignItems: 'center', gap: 4},
  dot: {width: 8, height: 8, borderRadius: 4},
});
