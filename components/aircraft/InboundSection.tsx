import {InboundRouteMap} from 'components/aircraft/InboundRouteMap';
import {NoticeCard} from 'components/content/NoticeCard';
import {SectionCard} from 'components/content/SectionCard';
import {SectionHeading} from 'components/content/SectionHeading';
import {ToneChip} from 'components/content/ToneChip';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {FlightSummary, InboundLeg} from 'types/generated/api';
import {
  describeInboundLeg,
  describeInboundShift,
  locateInboundAircraft,
} from 'utils/aircraft/inboundLeg';
import {formatFlightNumber} from 'utils/flights/flightSummary';
import {joinWithDots} from 'utils/text';

interface InboundSectionProps {
  flight: FlightSummary;
  inbound: InboundLeg | null;
  nowMs: number;
}

function InboundCard({
  flight,
  inbound,
  nowMs,
}: InboundSectionProps & {inbound: InboundLeg}): ReactNode {
  const {title, text} = describeInboundLeg(inbound, flight, nowMs);
  const shift = describeInboundShift(inbound);
  const hasRoute = inbound.origin.icao !== flight.origin.icao;
  const position = hasRoute ? locateInboundAircraft(inbound, flight, nowMs) : null;
  return (
    <SectionCard>
      <View style={styles.description}>
        {shift && <ToneChip label={`${shift.label} than scheduled`} tone={shift.tone} />}
        <AppText variant="heading">{title}</AppText>
        <AppText variant="detail" color="secondary">
          {text}
        </AppText>
      </View>
      {position && (
        <InboundRouteMap
          origin={inbound.origin}
          destination={flight.origin}
          fraction={position.fraction}
        />
      )}
      {position?.note !== undefined && (
        <AppText variant="caption" color="secondary">
          {position.note}
        </AppText>
      )}
    </SectionCard>
  );
}

export function InboundSection({flight, inbound, nowMs}: InboundSectionProps): ReactNode {
  const note = inbound
    ? joinWithDots(
        formatFlightNumber(inbound.flightNumber),
        `${inbound.origin.iata} to ${flight.origin.iata}`,
      )
    : undefined;
  return (
    <>
      <SectionHeading title="Inbound aircraft" note={note} />
      {inbound ? (
        <InboundCard flight={flight} inbound={inbound} nowMs={nowMs} />
      ) : (
        <NoticeCard
          icon="airplane"
          title="No inbound flight known yet"
          text="The flight that brings your plane usually appears on the day you travel."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  description: {alignItems: 'flex-start', gap: 4},
});
