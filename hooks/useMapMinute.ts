import {useNow} from 'hooks/useNow';
import {useTakeoff} from 'hooks/useTakeoff';
import {useCallback, useState} from 'react';
import type {FlightSummary} from 'types/generated/api';
import {hasInFlightView} from 'utils/inFlight/inFlightTimeline';
import {clampMinute, type MapTimeline} from 'utils/map/mapTimeline';
import {countMinutesBetween} from 'utils/time';

interface MapMinute {
  minute: number;
  selectMinute: (minute: number) => void;
  /** Present in flight, after the user has moved the scrubber. */
  returnToNow?: () => void;
}

/** The scrubber's minute. Until the user moves it, it is takeoff, or follows a flight underway. */
export function useMapMinute(flight: FlightSummary, timeline: MapTimeline): MapMinute {
  const nowMs = useNow();
  const takeoff = useTakeoff(flight);
  const [selectedMinute, setSelectedMinute] = useState<number | null>(null);
  const clearSelection = useCallback(() => setSelectedMinute(null), []);
  const isInFlight = hasInFlightView(flight, takeoff, nowMs);
  const currentMinute = isInFlight ? Math.floor(countMinutesBetween(takeoff.atMs, nowMs)) : 0;
  return {
    minute: clampMinute(timeline, selectedMinute ?? currentMinute),
    selectMinute: setSelectedMinute,
    returnToNow: isInFlight && selectedMinute !== null ? clearSelection : undefined,
  };
}
