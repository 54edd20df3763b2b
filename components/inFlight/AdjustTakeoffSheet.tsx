import {ActionButton} from 'components/content/ActionButton';
import {BottomSheet} from 'components/content/BottomSheet';
import {AppText} from 'components/text/AppText';
import {useNow} from 'hooks/useNow';
import {type ReactNode, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import type {FlightSummary} from 'types/generated/api';
import {getEarliestTakeoffMs, type Takeoff} from 'utils/inFlight/inFlightTimeline';
import {joinWithDots} from 'utils/text';
import {countMinutesBetween, formatAirportTime, formatDuration, MINUTE_MS} from 'utils/time';

const STEPS_MINUTES = [-5, 5, -30, 30];

interface AdjustTakeoffSheetProps {
  flight: FlightSummary;
  takeoff: Takeoff;
  onSave: (atMs: number) => void;
  onReset: () => void;
  onDismiss: () => void;
}

export function AdjustTakeoffSheet({
  flight,
  takeoff,
  onSave,
  onReset,
  onDismiss,
}: AdjustTakeoffSheetProps): ReactNode {
  const nowMs = useNow();
  const {city, timeZone} = flight.origin;

  function clampTakeoff(timeMs: number): number {
    return Math.max(Math.min(timeMs, nowMs), getEarliestTakeoffMs(flight));
  }

  const [atMs, setAtMs] = useState(clampTakeoff(takeoff.atMs));
  const elapsedMinutes = Math.floor(countMinutesBetween(atMs, nowMs));

  function moveTakeoff(timeMs: number): void {
    setAtMs(timeMs);
    AccessibilityInfo.announceForAccessibility(formatAirportTime(timeMs, timeZone));
  }

  return (
    <BottomSheet title="When did you take off?" onDismiss={onDismiss}>
      <AppText color="secondary">
        A close guess is enough. It only moves the timeline on this phone.
      </AppText>
      <View style={styles.time}>
        <AppText variant="display">{formatAirportTime(atMs, timeZone)}</AppText>
        <AppText variant="detail" color="secondary" align="center">
          {joinWithDots(
            elapsedMinutes > 0 ? `${formatDuration(elapsedMinutes)} ago` : 'Just now',
            `${city} time`,
          )}
        </AppText>
      </View>
      <View style={styles.steps}>
        {STEPS_MINUTES.map(stepMinutes => {
          const movedAtMs = clampTakeoff(atMs + stepMinutes * MINUTE_MS);
          return (
            <View key={stepMinutes} style={styles.step}>
              <ActionButton
                label={`${Math.abs(stepMinutes)} min ${stepMinutes < 0 ? 'earlier' : 'later'}`}
                emphasis="tinted"
                isDisabled={Math.abs(movedAtMs - atMs) < MINUTE_MS}
                onPress={() => moveTakeoff(movedAtMs)}
              />
            </View>
          );
        })}
      </View>
      <ActionButton label="Save" onPress={() => onSave(atMs)} />
      {takeoff.source === 'user' && (
        <ActionButton
          label={`Reset to ${formatAirportTime(flight.takeoffAt, timeZone)}`}
          emphasis="plain"
          onPress={onReset}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  time: {alignItems: 'center', paddingVertical: 8},
  steps: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  step: {flexBasis: '45%', flexGrow: 1},
});
