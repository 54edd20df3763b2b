import {ManualFlightForm} from 'components/addFlight/ManualFlightForm';
import {SkeletonCards} from 'components/content/SkeletonCards';
import {ScreenFrame} from 'components/core/ScreenFrame';
import {ScrollPage} from 'components/core/ScrollPage';
import {TopBar} from 'components/core/TopBar';
import {useAirport} from 'hooks/useAirport';
import type {ReactNode} from 'react';
import type {RootScreenProps} from 'routes';
import {z} from 'zod';

export function ManualFlightScreen({route: {params}}: RootScreenProps<'ManualFlight'>): ReactNode {
  const origin = useAirport(params?.origin);
  const destination = useAirport(params?.destination);
  // A link can carry any text as the date.
  const date = z.iso.date().safeParse(params?.date).data;
  return (
    <ScreenFrame>
      <TopBar title="Enter your flight" />
      {origin === undefined || destination === undefined ? (
        <ScrollPage>
          <SkeletonCards />
        </ScrollPage>
      ) : (
        <ManualFlightForm
          origin={origin}
          destination={destination}
          date={date}
          flightNumber={params?.flightNumber}
        />
      )}
    </ScreenFrame>
  );
}
