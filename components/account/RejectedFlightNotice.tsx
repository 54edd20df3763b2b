import {NoticeBanner} from 'components/content/NoticeBanner';
import {DeleteFlightSheet} from 'components/flights/DeleteFlightSheet';
import {type ReactNode, useState} from 'react';
import type {FlightSummary} from 'types/generated/api';
import {formatRouteCities} from 'utils/flights/flightSummary';
import {formatCalendarDate} from 'utils/time';

interface RejectedFlightNoticeProps {
  flight: FlightSummary;
  onDeleted: () => void;
}

/** Names the guest flight that blocks the merge, and offers to delete it. */
export function RejectedFlightNotice({flight, onDeleted}: RejectedFlightNoticeProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const name = `${formatRouteCities(flight)} on ${formatCalendarDate(flight.date, 'MMM d')}`;
  return (
    <>
      <NoticeBanner
        icon="cloud-upload-outline"
        text={`We can’t move ${name} into your account. Delete it to finish signing in, or sign out to keep it as a guest.`}
        action={{label: 'Delete this flight', onPress: () => setIsConfirming(true)}}
      />
      {isConfirming && (
        <DeleteFlightSheet
          flight={flight}
          onDeleted={onDeleted}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
