import {RouteArc} from 'components/flights/RouteArc';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from 'theme/useFontScale';
import type {Airport} from 'types/generated/api';
import {formatDayOffset} from 'utils/addFlight/localTime';
import {
  countDaysBetween,
  countMinutesBetween,
  formatAirportTime,
  formatDuration,
  getAirportDate,
} from 'utils/time';

const STOP_MAX_FONT_SCALE = 1.6;

export interface RouteStop {
  airport: Airport;
  at: string;
  /** Shown struck through when it differs from `at`. */
  scheduledAt?: string;
}

type Alignment = 'left' | 'right';

function AirportColumn({airport, align}: {airport: Airport; align: Alignment}): ReactNode {
  return (
    <View style={styles.airport}>
      <AppText variant="display" align={align}>
        {airport.iata}
      </AppText>
      <AppText
        variant="detail"
        color="secondary"
        align={align}
        maxScale={STOP_MAX_FONT_SCALE}
        numberOfLines={3}>
        {airport.city}
      </AppText>
    </View>
  );
}

interface StopTimeProps extends RouteStop {
  align: Alignment;
  dayOffset?: number;
}

function StopTime({airport, at, scheduledAt = at, align, dayOffset = 0}: StopTimeProps): ReactNode {
  const time = formatAirportTime(at, airport.timeZone);
  const scheduledTime = formatAirportTime(scheduledAt, airport.timeZone);
  return (
    <View style={[styles.times, align === 'right' && styles.mirrored]}>
      <AppText variant="bodyStrong" align={align} maxScale={STOP_MAX_FONT_SCALE}>
        {time}
        {dayOffset !== 0 && (
          <AppText variant="captionStrong" color="secondary" maxScale={STOP_MAX_FONT_SCALE}>
            {` ${formatDayOffset(dayOffset)}`}
          </AppText>
        )}
      </AppText>
      {scheduledTime !== time && (
        <AppText
          aria-label={`Was ${scheduledTime}`}
          variant="detail"
          color="secondary"
          maxScale={STOP_MAX_FONT_SCALE}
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
  /** The flown fraction, from 0 to 1, of a flight that has departed. */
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
        <AirportColumn airport={departure.airport} align="left" />
        {!isLargeText && (
          <View style={styles.middle}>
            <RouteArc progress={progress} />
            {duration}
          </View>
        )}
        <AirportColumn airport={arrival.airport} align="right" />
      </View>
      <View style={styles.row}>
        <StopTime {...departure} align="left" />
        <StopTime {...arrival} align="right" dayOffset={dayOffset} />
      </View>
      {isLargeText && duration}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 2},
  airport: {flex: 1, minWidth: 90},
  middle: {flex: 1},
  times: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6},
  mirrored: {flexDirection: 'row-reverse'},
  struckThrough: {textDecorationLine: 'line-through'},
});
