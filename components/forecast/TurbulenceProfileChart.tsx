import {Icon} from 'components/core/Icon';
import {ProfileDrawing} from 'components/forecast/ProfileDrawing';
import {AppText, type AppTextProps} from 'components/text/AppText';
import {useCardContentWidth} from 'hooks/useCardContentWidth';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {TEXT_VARIANTS} from 'theme/typography';
import {useFontScale} from 'theme/useFontScale';
import {createThemedStyles} from 'theme/useTheme';
import type {Forecast} from 'types/generated/api';
import {describeProfile} from 'utils/forecast/forecastText';
import {
  type ChartLabel,
  layOutAxisLabels,
  layOutPeakLabel,
  layOutStormMarks,
  STORM_MARK_SIZE,
} from 'utils/forecast/profileLabels';

const MAX_LABEL_SCALE = 1.4;

/** The box is twice the estimated width of the text, so that the text is never cut off. */
function PositionedLabel({label, ...textProps}: AppTextProps & {label: ChartLabel}): ReactNode {
  return (
    <AppText
      align="center"
      maxScale={MAX_LABEL_SCALE}
      style={[useStyles().label, {left: label.x - label.width, width: 2 * label.width}]}
      {...textProps}>
      {label.text}
    </AppText>
  );
}

interface TurbulenceProfileChartProps {
  forecast: Forecast;
  /** Draws the plane at this time after takeoff. */
  elapsedMinutes?: number;
}

/** The flight from the side, over its terrain, with a wave for each bumpy patch. */
export function TurbulenceProfileChart({
  forecast,
  elapsedMinutes,
}: TurbulenceProfileChartProps): ReactNode {
  const styles = useStyles();
  const width = useCardContentWidth();
  const fontScale = Math.min(useFontScale(), MAX_LABEL_SCALE);
  const markCenters = layOutStormMarks(forecast, width);
  const peakLabel = layOutPeakLabel(forecast, width, fontScale, elapsedMinutes);
  return (
    <View accessible role="img" aria-label={describeProfile(forecast)} style={styles.chart}>
      {(markCenters.length > 0 || peakLabel) && (
        <View style={styles.markRow}>
          {markCenters.map(x => (
            <View key={x} style={[styles.stormMark, {left: x - STORM_MARK_SIZE / 2}]}>
              <Icon name="thunderstorm" size={14} color="storm" />
            </View>
          ))}
          {peakLabel && (
            <PositionedLabel
              label={peakLabel}
              variant="captionStrong"
              color={forecast.overall ?? 'secondary'}
            />
          )}
        </View>
      )}
      <ProfileDrawing forecast={forecast} width={width} elapsedMinutes={elapsedMinutes} />
      <View style={{height: TEXT_VARIANTS.caption.lineHeight * fontScale + 2}}>
        {layOutAxisLabels(forecast, width, fontScale).map(label => (
          <PositionedLabel key={label.text} label={label} variant="caption" color="secondary" />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  chart: {overflow: 'hidden'},
  markRow: {height: STORM_MARK_SIZE},
  label: {position: 'absolute', bottom: 0},
  stormMark: {
    position: 'absolute',
    width: STORM_MARK_SIZE,
    height: STORM_MARK_SIZE,
    borderRadius: STORM_MARK_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.tones.storm.tint,
  },
}));
