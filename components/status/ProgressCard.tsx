import {SectionCard} from 'components/content/SectionCard';
import {ToneChip} from 'components/content/ToneChip';
import {RouteArc} from 'components/flights/RouteArc';
import {ProgressSteps} from 'components/status/ProgressSteps';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {FlightSummary} from 'types/generated/api';
import {computeFlightProgress} from 'utils/flights/flightCardStatus';
import {type FlightPhase, getFlightPhase, getStatusChip} from 'utils/flights/flightPhase';
import {insertNoBreakSpaces} from 'utils/noBreakText';
import {describeProgress} from 'utils/status/statusText';
import {formatDuration} from 'utils/time';

/** In every other phase, the chip would repeat the current step or the notice above. */
const PHASES_WITH_CHIP: FlightPhase[] = ['upcoming', 'departingSoon', 'departureUnconfirmed'];

interface ProgressCardProps {
  flight: FlightSummary;
  nowMs: number;
}

/** A flight without live status reaches no step, so its progress follows the clock. */
function ScheduledProgress({flight, nowMs}: ProgressCardProps): ReactNode {
  return (
    <View style={styles.route}>
      <AppText variant="display">{flight.origin.iata}</AppText>
      <View style={styles.arc}>
        <RouteArc progress={computeFlightProgress(flight, nowMs)} />
        <AppText variant="caption" color="secondary" align="center">
          {formatDuration(flight.blockMinutes)}
        </AppText>
      </View>
      <AppText variant="display">{flight.destination.iata}</AppText>
    </View>
  );
}

export function ProgressCard({flight, nowMs}: ProgressCardProps): ReactNode {
  const {status, hasLiveStatus} = flight;
  if (status === 'cancelled') {
    return null;
  }
  const hasChip = hasLiveStatus && PHASES_WITH_CHIP.includes(getFlightPhase(flight, nowMs));
  return (
    <SectionCard>
      <View style={styles.header}>
        <AppText variant="heading" style={styles.headline}>
          {insertNoBreakSpaces(describeProgress(flight, nowMs))}
        </AppText>
        {hasChip && <ToneChip {...getStatusChip(flight, nowMs)} />}
      </View>
      {hasLiveStatus ? (
        <ProgressSteps status={status} />
      ) : (
        <ScheduledProgress flight={flight} nowMs={nowMs} />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  headline: {flexShrink: 1},
  route: {flexDirection: 'row', alignItems: 'center', gap: 8},
  arc: {flex: 1},
});
