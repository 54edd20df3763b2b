import {EmptyState} from 'components/content/EmptyState';
import {RequestFallback} from 'components/content/RequestFallback';
import {SectionCard} from 'components/content/SectionCard';
import {SegmentedControl} from 'components/content/SegmentedControl';
import {IconControl} from 'components/core/IconControl';
import {ScreenFrame} from 'components/core/ScreenFrame';
import {ScrollPage} from 'components/core/ScrollPage';
import {TabTitleBar} from 'components/core/TabTitleBar';
import {RouteSummary} from 'components/flights/RouteSummary';
import {IntensityBadge} from 'components/forecast/IntensityBadge';
import {IntensityStrip} from 'components/forecast/IntensityStrip';
import {useFlightList} from 'hooks/useFlightList';
import type {ReactNode} from 'react';

export function FlightsScreen(): ReactNode {
  const query = useFlightList();
  return (
    <ScreenFrame>
      <TabTitleBar
        title="Flights"
        action={<IconControl icon="add" label="Add flight" isFilled onPress={() => undefined} />}
      />
      <ScrollPage>
        {!query.data && <RequestFallback query={query} />}
        <SegmentedControl
          label="x"
          options={[
            {value: 'a', label: 'Flight number'},
            {value: 'b', label: 'Route'},
          ]}
          value="a"
          onChange={() => undefined}
        />
        {query.data?.flights.map(f => (
          <SectionCard key={f.id}>
            <RouteSummary
              departure={{airport: f.origin, at: f.departureAt}}
              arrival={{airport: f.destination, at: f.arrivalAt}}
            />
            <IntensityStrip bands={f.forecastOverview?.bands ?? []} />
            <IntensityBadge intensity="moderate" />
            <IntensityBadge intensity="rough" />
          </SectionCard>
        ))}
        <EmptyState title="Add your first flight" text="Placeholder" />
      </ScrollPage>
    </ScreenFrame>
  );
}
