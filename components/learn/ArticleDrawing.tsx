import {AircraftAgeDrawing} from 'components/learn/drawings/AircraftAgeDrawing';
import {CirclingDrawing} from 'components/learn/drawings/CirclingDrawing';
import {EnginesDrawing} from 'components/learn/drawings/EnginesDrawing';
import {FallingFeelingDrawing} from 'components/learn/drawings/FallingFeelingDrawing';
import {FearInTheBodyDrawing} from 'components/learn/drawings/FearInTheBodyDrawing';
import {ForecastMethodDrawing} from 'components/learn/drawings/ForecastMethodDrawing';
import {IntensitiesDrawing} from 'components/learn/drawings/IntensitiesDrawing';
import {JetStreamsDrawing} from 'components/learn/drawings/JetStreamsDrawing';
import {LightningDrawing} from 'components/learn/drawings/LightningDrawing';
import {MountainsDrawing} from 'components/learn/drawings/MountainsDrawing';
import {SeatBeltSignDrawing} from 'components/learn/drawings/SeatBeltSignDrawing';
import {SoundsDrawing} from 'components/learn/drawings/SoundsDrawing';
import {StormAvoidanceDrawing} from 'components/learn/drawings/StormAvoidanceDrawing';
import {TurbulenceDrawing} from 'components/learn/drawings/TurbulenceDrawing';
import {WarmAirDrawing} from 'components/learn/drawings/WarmAirDrawing';
import {WingFlexDrawing} from 'components/learn/drawings/WingFlexDrawing';
import {LabelVisibility} from 'components/learn/shapes/DrawingLabel';
import {CANVAS_HEIGHT, CANVAS_WIDTH} from 'components/learn/shapes/placement';
import type {ArticleId} from 'content/articleIds';
import {ARTICLES} from 'content/articles/catalog';
import {type ComponentType, memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_RADIUS} from 'theme/metrics';

const DRAWINGS: Record<ArticleId, ComponentType> = {
  turbulence: TurbulenceDrawing,
  intensities: IntensitiesDrawing,
  fallingFeeling: FallingFeelingDrawing,
  wingFlex: WingFlexDrawing,
  jetStreams: JetStreamsDrawing,
  mountains: MountainsDrawing,
  warmAir: WarmAirDrawing,
  stormAvoidance: StormAvoidanceDrawing,
  lightning: LightningDrawing,
  engines: EnginesDrawing,
  sounds: SoundsDrawing,
  seatBeltSign: SeatBeltSignDrawing,
  circling: CirclingDrawing,
  aircraftAge: AircraftAgeDrawing,
  fearInTheBody: FearInTheBodyDrawing,
  forecastMethod: ForecastMethodDrawing,
};

interface ArticleDrawingProps {
  articleId: ArticleId;
}

/** The drawing of an article, with its labels and its spoken description. */
export function ArticleDrawing({articleId}: ArticleDrawingProps): ReactNode {
  const Drawing = DRAWINGS[articleId];
  return (
    <View
      accessible
      role="img"
      aria-label={ARTICLES[articleId].drawingLabel}
      style={[styles.canvas, styles.figure]}>
      <Drawing />
    </View>
  );
}

/** The same drawing without labels, as the decorative top of a card. */
export const ArticleThumbnail = memo(function ArticleThumbnail({
  articleId,
}: ArticleDrawingProps): ReactNode {
  const Drawing = DRAWINGS[articleId];
  return (
    <View aria-hidden style={[styles.canvas, styles.thumbnail]}>
      <LabelVisibility value={false}>
        <Drawing />
      </LabelVisibility>
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: {width: '100%', aspectRatio: CANVAS_WIDTH / CANVAS_HEIGHT, overflow: 'hidden'},
  figure: {borderRadius: CARD_RADIUS},
  thumbnail: {
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
    pointerEvents: 'none',
  },
});
