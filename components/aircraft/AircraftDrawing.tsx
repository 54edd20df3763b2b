import {LiverySideView} from 'components/globe/LiverySideView';
import {useDrawingPalette} from 'components/learn/shapes/palette';
import {CANVAS_HEIGHT, CANVAS_WIDTH} from 'components/learn/shapes/placement';
import {Cloud, CloudLayers} from 'components/learn/shapes/scenery';
import {SkyScene} from 'components/learn/shapes/SkyScene';
import {AppText} from 'components/text/AppText';
import {getLivery} from 'content/liveries';
import {useCardContentWidth} from 'hooks/useCardContentWidth';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle} from 'react-native-svg';
import {CARD_PADDING, CARD_RADIUS} from 'theme/metrics';
import {BAR_MAX_FONT_SCALE} from 'theme/typography';

/** The height of the plane, as a share of the width inside the card. */
const PLANE_HEIGHT_SHARE = 0.32;

/** One generic airliner for every type, in the colors of `airlineCode`. It tops a card. */
export const AircraftDrawing = memo(function AircraftDrawing({
  airlineCode,
}: {
  airlineCode: string | null;
}): ReactNode {
  const {sun} = useDrawingPalette();
  const contentWidth = useCardContentWidth();
  const height = ((contentWidth + 2 * CARD_PADDING) * CANVAS_HEIGHT) / CANVAS_WIDTH;
  return (
    <View aria-hidden style={[styles.canvas, {height}]}>
      <View style={StyleSheet.absoluteFill}>
        <SkyScene sky="blue">
          <Circle cx={248} cy={50} r={30} fill={sun} opacity={0.16} />
          <Circle cx={248} cy={50} r={19} fill={sun} />
          <Cloud x={274} y={64} scale={0.95} />
          <Cloud x={142} y={40} scale={0.6} opacity={0.6} />
          <Cloud x={44} y={148} scale={0.8} opacity={0.7} />
          <CloudLayers />
        </SkyScene>
      </View>
      <View style={styles.plane}>
        <LiverySideView
          livery={getLivery(airlineCode)}
          height={contentWidth * PLANE_HEIGHT_SHARE}
        />
      </View>
      <AppText variant="caption" maxScale={BAR_MAX_FONT_SCALE} style={styles.caption}>
        Illustration
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: {
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -CARD_PADDING,
    marginHorizontal: -CARD_PADDING,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
  plane: {transform: [{translateY: -4}, {rotate: '-5deg'}]},
  caption: {position: 'absolute', right: CARD_PADDING, bottom: 6},
});
