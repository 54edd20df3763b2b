import {SectionCard} from 'components/content/SectionCard';
import {ToneChip} from 'components/content/ToneChip';
import {PressableArea} from 'components/core/PressableArea';
import {FlightCardFootnotes} from 'components/flights/FlightCardFootnotes';
import {FlightCardHeader} from 'components/flights/FlightCardHeader';
import {FlightForecastRow} from 'components/flights/FlightForecastRow';
import {FlightPhaseRow} from 'components/flights/FlightPhaseRow';
import {MarkLandedButton} from 'components/flights/MarkLandedButton';
import {RouteSummary} from 'components/flights/RouteSummary';
import {useIsFlightSaved} from 'hooks/useIsFlightSaved';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_GAP, CARD_PADDING} from 'theme/metrics';
import type {FlightSummary} from 'types/generated/api';
import {getCardForecast} from 'utils/flights/flightCardForecast';
import {describeFlightCard, formatOperator} from 'utils/flights/flightCardLabel';
import {
  computeFlightProgress,
  formatDepartureCountdown,
  getPhaseDetail,
} from 'utils/flights/flightCardStatus';
import {getFlightPhase, getStatusChip} from 'utils/flights/flightPhase';
import {formatFlightNumber, formatRouteCodes, getArrivalAirport} from 'utils/flights/flightSummary';

interface FlightCardProps {
  flight: FlightSummary;
  nowMs: number;
  onPress: () => void;
}

export function FlightCard({flight, nowMs, onPress}: FlightCardProps): ReactNode {
  const {origin} = flight;
  const arrivalAirport = getArrivalAirport(flight);
  const phase = getFlightPhase(flight, nowMs);
  const phaseDetail = getPhaseDetail(flight, nowMs);
  const forecast = getCardForecast(flight, nowMs);
  const hasSavedMark = useIsFlightSaved(flight.id) && forecast !== null;
  return (
    <SectionCard style={styles.card}>
      <PressableArea
        aria-label={describeFlightCard(flight, nowMs, hasSavedMark)}
        onPress={onPress}
        style={styles.content}>
        <FlightCardHeader
          title={formatFlightNumber(flight) ?? formatRouteCodes(flight)}
          detail={formatDepartureCountdown(flight, nowMs)}
          caption={formatOperator(flight)}
          trailing={<ToneChip {...getStatusChip(flight, nowMs)} />}
        />
        <RouteSummary
          departure={{airport: origin, at: flight.departureAt, scheduledAt: flight.schedDep}}
          arrival={{airport: arrivalAirport, at: flight.arrivalAt, scheduledAt: flight.schedArr}}
          progress={computeFlightProgress(flight, nowMs)}
        />
        {phaseDetail && <FlightPhaseRow phase={phase} {...phaseDetail} />}
        {forecast && <FlightForecastRow forecast={forecast} />}
        <FlightCardFootnotes
          isSampleData={forecast?.kind === 'rated' && forecast.isSampleData}
          isSaved={hasSavedMark}
        />
      </PressableArea>
      {/* Inside the card's own button, a screen reader could not reach this one. */}
      {phase === 'arrivalUnconfirmed' && (
        <View style={styles.action}>
          <MarkLandedButton flight={flight} />
        </View>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, gap: 0},
  content: {padding: CARD_PADDING, gap: CARD_GAP},
  action: {marginTop: -4, paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING},
});
