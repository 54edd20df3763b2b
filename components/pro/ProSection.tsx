import {NoticeBanner} from 'components/content/NoticeBanner';
import {SkeletonCards} from 'components/content/SkeletonCards';
import {useFlightDetail} from 'hooks/useFlightDetail';
import {useIsPro} from 'hooks/useIsPro';
import type {ReactNode} from 'react';
import type {FlightDetail, ProDetail} from 'types/generated/api';

/** After a purchase, the cached flight lacks its Pro data until a refresh succeeds. */
function PendingProData({flightId}: {flightId: string}): ReactNode {
  const {isFetching, refetch} = useFlightDetail(flightId);
  if (isFetching) {
    return <SkeletonCards count={1} />;
  }
  return (
    <NoticeBanner
      icon="cloud-download-outline"
      text="The Pro details of this flight haven’t downloaded yet."
      action={{label: 'Retry', onPress: () => void refetch()}}
    />
  );
}

interface ProSectionProps {
  detail: FlightDetail;
  /** Shown without Pro, also when the cached flight still holds Pro data. */
  lockedCard: ReactNode;
  children: (pro: ProDetail) => ReactNode;
}

export function ProSection({detail, lockedCard, children}: ProSectionProps): ReactNode {
  if (!useIsPro()) {
    return lockedCard;
  }
  return detail.pro ? children(detail.pro) : <PendingProData flightId={detail.flight.id} />;
}
