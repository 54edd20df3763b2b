import {AppText} from 'components/text/AppText';
import {INTENSITY_LABELS} from 'content/intensityText';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles, useTheme} from 'theme/useTheme';

const LEGEND_TONES = ['light', 'moderate', 'rough', 'storm'] as const;
const LABELS = {...INTENSITY_LABELS, storm: 'Storm'};

export function MapLegend(): ReactNode {
  const styles = useStyles();
  const {tones} = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_TONES.map(tone => (
        <View key={tone} style={styles.entry}>
          <View style={[styles.dot, {backgroundColor: tones[tone].fill}]} />
          <AppText variant="caption" color="secondary" maxScale={1}>
            {LABELS[tone]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  // Google's logo takes the left corner.
  legend: {
    flexDirection: 'row',
    alignSelf: 'flex-end',
    gap: 7,
    margin: 8,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 12,
    backgroundColor: theme.surface,
    pointerEvents: 'none',
  },
  entry: {flexDirection: 'row', alignItems: 'center', gap: 3},
  dot: {width: 8, height: 8, borderRadius: 4},
}));
