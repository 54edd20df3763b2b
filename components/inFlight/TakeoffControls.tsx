import {ActionButton} from 'components/content/ActionButton';
import {InlineLink} from 'components/content/InlineLink';
import {AdjustTakeoffSheet} from 'components/inFlight/AdjustTakeoffSheet';
import {AppText} from 'components/text/AppText';
import {useNow} from 'hooks/useNow';
import {useRuntime} from 'hooks/useRuntime';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {clearLocalTakeoff, saveLocalTakeoff} from 'stores/takeoffStore';
import type {FlightSummary} from 'types/generated/api';
import {describeTakeoffBasis} from 'utils/inFlight/inFlightText';
import {canMarkTakeoff, type Takeoff} from 'utils/inFlight/inFlightTimeline';
import {insertNoBreakSpaces} from 'utils/noBreakText';

interface TakeoffControlsProps {
  flight: FlightSummary;
  takeoff: Takeoff;
}

/** Lets the user set the takeoff time, which a phone in airplane mode cannot learn. */
export function TakeoffControls({flight, takeoff}: TakeoffControlsProps): ReactNode {
  const {clock} = useRuntime().services;
  const nowMs = useNow();
  const [isAdjusting, setIsAdjusting] = useState(false);

  function saveTakeoff(atMs: number): void {
    saveLocalTakeoff(flight.id, {atMs, overridesReport: flight.isTakeoffReported});
    setIsAdjusting(false);
  }

  function resetTakeoff(): void {
    clearLocalTakeoff(flight.id);
    setIsAdjusting(false);
  }

  return (
    <>
      <View style={styles.row}>
        <AppText variant="detail" color="secondary" style={styles.basis}>
          {insertNoBreakSpaces(describeTakeoffBasis(takeoff, flight.origin.timeZone))}
        </AppText>
        <InlineLink label="Adjust" onPress={() => setIsAdjusting(true)} />
      </View>
      {canMarkTakeoff(takeoff, nowMs) && (
        <ActionButton
          label="We’ve just taken off"
          icon="airplane"
          emphasis="tinted"
          onPress={() => saveTakeoff(clock.getTime())}
        />
      )}
      {isAdjusting && (
        <AdjustTakeoffSheet
          flight={flight}
          takeoff={takeoff}
          onSave={saveTakeoff}
          onReset={resetTakeoff}
          onDismiss={() => setIsAdjusting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the whole touch target of the link inside the row.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginVertical: -10,
    paddingVertical: 10,
  },
  basis: {flex: 1},
});
