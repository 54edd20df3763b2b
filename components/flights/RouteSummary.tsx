import {RouteArc} from 'components/flights/RouteArc';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from 'theme/useFontScale';
import type {Airport} from 'types/generated/api';
import {formatDayOffset} from 'utils/localTime';
import {
  countDaysBetween,
  countMinutesBetween,
  formatAirportTime,
  formatDuration,
  getAirportDate,
} from 'utils/time';

export interface RouteStop {
  airport: Airport;
  at: string;
  /** Shown struck through when it differs from `at`. */
  scheduledAt?: string;
}

interface StopColumnProps extends RouteStop {
  align: 'left' | 'right';
  dayOffset?: number;
}

function StopColumn({
  airport,
  at,
  scheduledAt = at,
  align,
  dayOffset = 0,
}: StopColumnProps): ReactNode {
  const time = formatAirportTime(at, airport.timeZone);
  const scheduledTime = formatAirportTime(scheduledAt, airport.timeZone);
  return (
    <View style={styles.stop}>
      <AppText variant="display" align={align}>
        {airport.iata}
      </AppText>
      <AppText variant="detail" color="secondary" align={align} numberOfLines={2}>
        {airport.city}
      </AppText>
      <AppText variant="bodyStrong" align={align} maxScale={1.6}>
        {time}
        {dayOffset !== 0 && (
          <AppText variant="captionStrong" color="secondary" maxScale={1.6}>
            {` ${formatDayOffset(dayOffset)}`}
          </AppText>
        )}
      </AppText>
      {scheduledTime !== time && (
        <AppText
          aria-label={`Was ${scheduledTime}`}
          variant="caption"
          color="secondary"
          align={align}
          style={styles.struckThrough}>
          {scheduledTime}
        </AppText>
      )}
    </View>
  );
}

interface RouteSummaryProps {
  departure: RouteStop;
  arrival: RouteStop;
  /** The flown share, from 0 to 1, of a flight that is en route. */
  progress?: number;
}

/** Both airports with their local times, around an arc with the duration. */
export function RouteSummary({departure, arrival, progress}: RouteSummaryProps): ReactNode {
  const isLargeText = useIsLargeText();
  const dayOffset = countDaysBetween(
    getAirportDate(departure.at, departure.airport.timeZone),
    getAirportDate(arrival.at, arrival.airport.timeZone),
  );
  const duration = (
    <AppText variant="caption" color="secondary" align="center">
      {formatDuration(countMinutesBetween(departure.at, arrival.at))}
    </AppText>
  );
  return (
    <View>
      <View style={styles.row}>
        <StopColumn {...departure} align="left" />
        {!isLargeText && (
          <View style={styles.middle}>
            <RouteArc progress={progress} />
            {duration}
          </View>
        )}
        <StopColumn {...arrival} align="right" dayOffset={dayOffset} />
      </View>
      {isLargeText && duration}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 2},
  stop: {flex: 1, minWidth: 90},
  middle: {flex: 1},
  struckThrough: {textDecorationLine: 'line-through'},
});
