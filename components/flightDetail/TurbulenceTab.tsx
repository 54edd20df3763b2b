import type {UseQueryResult} from '@tanstack/react-query';
import {DisclaimerFooter} from 'components/content/DisclaimerFooter';
import {FlightTabPage} from 'components/flightDetail/FlightTabPage';
import {RouteMapCard} from 'components/map/RouteMapCard';
import {PilotReportSection} from 'components/pilotReports/PilotReportSection';
import {StormSection} from 'components/storms/StormSection';
import {StormSummaryCard} from 'components/storms/StormSummaryCard';
import type {CollapsingHeader} from 'hooks/useCollapsingHeader';
import type {CachedFlightDetail} from 'network/flightCache';
import {type ReactNode, useRef} from 'react';
import type {ScrollView} from 'react-native';

interface TurbulenceTabProps {
  query: UseQueryResult<CachedFlightDetail>;
  header: CollapsingHeader;
}

export function TurbulenceTab({query, header}: TurbulenceTabProps): ReactNode {
  const pageRef = useRef<ScrollView>(null);
  return (
    <FlightTabPage
      ref={pageRef}
      query={query}
      topInset={header.collapsibleHeight}
      onScroll={header.onScroll}>
      {({flight, forecast}) =>
        forecast && (
          <>
            <StormSummaryCard forecast={forecast} onPress={() => pageRef.current?.scrollToEnd()} />
            <RouteMapCard flight={flight} forecast={forecast} />
            <StormSection flight={flight} forecast={forecast} />
            <PilotReportSection flight={flight} forecast={forecast} />
            <DisclaimerFooter />
          </>
        )
      }
    </FlightTabPage>
  );
}
