import {AircraftDrawing} from 'components/aircraft/AircraftDrawing';
import {SectionCard} from 'components/content/SectionCard';
import {StatRow} from 'components/content/StatRow';
import {Separator} from 'components/core/Separator';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {FlightDetail} from 'types/generated/api';
import {describeMissingAircraft, listAircraftFacts} from 'utils/aircraft/aircraftText';

export function AircraftCard({detail, nowMs}: {detail: FlightDetail; nowMs: number}): ReactNode {
  const {aircraft, flight} = detail;
  const operatorCode = flight.operatedBy === null ? flight.airlineCode : null;
  const facts = listAircraftFacts(detail);
  const {title, text} = aircraft
    ? {title: aircraft.typeName, text: flight.operatedBy ?? flight.airlineName}
    : describeMissingAircraft(flight, nowMs);
  return (
    <SectionCard>
      <AircraftDrawing airlineCode={aircraft?.livery ?? operatorCode} />
      <View style={styles.description}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {text !== null && <AppText color="secondary">{text}</AppText>}
      </View>
      {facts.length > 0 && (
        <>
          <Separator />
          <StatRow stats={facts} />
        </>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  description: {gap: 2},
});
