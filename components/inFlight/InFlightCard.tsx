import {SectionCard} from 'components/content/SectionCard';
import {Icon, type IconName} from 'components/core/Icon';
import {Separator} from 'components/core/Separator';
import {IntensityBadge} from 'components/forecast/IntensityBadge';
import {TurbulenceProfileChart} from 'components/forecast/TurbulenceProfileChart';
import {AppText} from 'components/text/AppText';
import {OverlineText} from 'components/text/OverlineText';
import {useUnits} from 'hooks/useUnits';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from 'theme/colors';
import {useIsLargeText} from 'theme/useFontScale';
import type {Forecast} from 'types/generated/api';
import {
  describePosition,
  describeRide,
  describeStart,
  listRemainingPeriods,
} from 'utils/inFlight/inFlightText';
import type {Takeoff, TimelinePosition} from 'utils/inFlight/inFlightTimeline';
import {describeNextStorm} from 'utils/inFlight/nextStormText';
import {insertNoBreakSpaces} from 'utils/noBreakText';

function IconLine({icon, tone, text}: {icon: IconName; tone: Tone; text: string}): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.line}>
      {!isLargeText && <Icon name={icon} size={18} color={tone} />}
      <AppText variant="detail" style={styles.lineText}>
        {insertNoBreakSpaces(text)}
      </AppText>
    </View>
  );
}

interface InFlightCardProps {
  forecast: Forecast;
  position: TimelinePosition;
  takeoff: Takeoff;
  /** The time zone of the origin. */
  timeZone: string;
  /** The takeoff controls. */
  children: ReactNode;
}

export function InFlightCard({
  forecast,
  position,
  takeoff,
  timeZone,
  children,
}: InFlightCardProps): ReactNode {
  const units = useUnits();
  const {phase, elapsedMinutes} = position;
  const [period] = phase === 'enRoute' ? listRemainingPeriods(forecast, elapsedMinutes) : [];
  const {headline, text} =
    phase === 'beforeStart'
      ? describeStart(forecast, takeoff, timeZone)
      : describeRide(forecast, elapsedMinutes);
  return (
    <SectionCard>
      <View style={styles.positionRow}>
        <OverlineText>{describePosition(position)}</OverlineText>
        {period && <IntensityBadge intensity={period.intensity} />}
      </View>
      <View style={styles.outlook}>
        <AppText role="heading" variant="title">
          {insertNoBreakSpaces(headline)}
        </AppText>
        <AppText color="secondary">{insertNoBreakSpaces(text)}</AppText>
      </View>
      <TurbulenceProfileChart
        forecast={forecast}
        elapsedMinutes={phase === 'enRoute' ? elapsedMinutes : undefined}
      />
      {period && (
        <View style={styles.lines}>
          {period.intensity !== null && (
            <IconLine icon="cafe" tone={period.intensity} text={period.feelText} />
          )}
          <IconLine
            icon="thunderstorm"
            tone="storm"
            text={describeNextStorm(forecast, elapsedMinutes, units)}
          />
        </View>
      )}
      <Separator />
      {children}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  positionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  outlook: {gap: 4},
  lines: {gap: 8},
  line: {flexDirection: 'row', gap: 10},
  lineText: {flexShrink: 1},
});
