import {PressableArea} from 'components/core/PressableArea';
import {AXIS_WIDTH} from 'components/storms/CrossTrackPlot';
import {AppText} from 'components/text/AppText';
import {useUnits} from 'hooks/useUnits';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {MIN_TOUCH_SIZE} from 'theme/metrics';
import {createThemedStyles} from 'theme/useTheme';
import {type ChartLayout, PIN_RADIUS} from 'utils/storms/stormChartLayout';
import {describeStormPosition} from 'utils/storms/stormText';
import {formatCount} from 'utils/units';

interface CrossTrackTargetsProps {
  layout: ChartLayout;
  onZoomToStorm: (stormIndex: number) => void;
  onOpenStorm: (stormIndex: number) => void;
}

/** The controls over the cross-track plot: numbered pins, and areas that open a close-up. */
export function CrossTrackTargets({
  layout,
  onZoomToStorm,
  onOpenStorm,
}: CrossTrackTargetsProps): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  return (
    <>
      {layout.zoomAreas.map(({left, right, first, stormCount}) => (
        <PressableArea
          key={first.index}
          aria-label={`Zoom in on ${formatCount(stormCount, 'storm')}, starting ${first.locationText}`}
          onPress={() => onZoomToStorm(first.index)}
          style={[styles.zoomArea, {left: AXIS_WIDTH + left, width: right - left}]}>
          {({pressed}) => pressed && <View style={styles.highlight} />}
        </PressableArea>
      ))}
      {layout.cells
        .filter(cell => !cell.isCrowded)
        .map(({storm, center: [x, y]}) => (
          <PressableArea
            key={storm.index}
            aria-label={`Storm ${storm.index + 1}, ${describeStormPosition(storm, units)}`}
            onPress={() => onOpenStorm(storm.index)}
            style={[styles.pinTarget, {left: AXIS_WIDTH + x, top: y}]}>
            <View style={styles.pin}>
              <AppText variant="captionStrong" color="onFill" maxScale={1}>
                {storm.index + 1}
              </AppText>
            </View>
          </PressableArea>
        ))}
    </>
  );
}

const useStyles = createThemedStyles(theme => ({
  zoomArea: {position: 'absolute', top: 0, bottom: 0},
  highlight: {flex: 1, opacity: 0.3, backgroundColor: theme.tones.storm.fill},
  pinTarget: {
    position: 'absolute',
    margin: -MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    minWidth: 2 * PIN_RADIUS,
    height: 2 * PIN_RADIUS,
    borderRadius: PIN_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.tones.storm.text,
  },
}));
