import {updateNotificationStore, useNotificationStore} from 'stores/notificationStore';
import {useTakeoffStore} from 'stores/takeoffStore';

/** Moves the state that the stores keep per flight to the ids in `newIdByOldId`. */
export function replaceFlightIds(newIdByOldId: Record<string, string>): void {
  const getNewId = (flightId: string): string => newIdByOldId[flightId] ?? flightId;
  const {refusedFlightIds, shownMessages} = useNotificationStore.getState();
  updateNotificationStore({
    refusedFlightIds: refusedFlightIds.map(getNewId),
    // A message id starts with its flight id and a colon.
    shownMessages: shownMessages.map(({id, atMs}) => ({id: id.replace(/^[^:]+/, getNewId), atMs})),
  });
  useTakeoffStore.setState(({takeoffs}) => ({
    takeoffs: takeoffs.map(takeoff => ({...takeoff, flightId: getNewId(takeoff.flightId)})),
  }));
}
