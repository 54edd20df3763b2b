import type {UseQueryResult} from '@tanstack/react-query';
import {FreshnessNotice} from 'components/content/FreshnessNotice';
import {RequestFallback} from 'components/content/RequestFallback';
import {ScrollPage} from 'components/core/ScrollPage';
import {usePullToRefresh} from 'hooks/usePullToRefresh';
import type {CachedFlightDetail} from 'network/flightCache';
import type {ReactNode, Ref} from 'react';
import {RefreshControl, type ScrollView} from 'react-native';
import Animated, {type ScrollHandlerProcessed} from 'react-native-reanimated';
import {CARD_GAP} from 'theme/metrics';
import type {FlightDetail} from 'types/generated/api';

const AnimatedScrollPage = Animated.createAnimatedComponent(ScrollPage);

interface FlightTabPageProps {
  query: UseQueryResult<CachedFlightDetail>;
  children: (detail: FlightDetail) => ReactNode;
  /** The height at the top of the page that the expanded header covers. */
  topInset?: number;
  onScroll?: ScrollHandlerProcessed;
  ref?: Ref<ScrollView>;
}

/** The scrolling page of one flight tab, with pull to refresh and every request state. */
export function FlightTabPage({
  query,
  children,
  topInset = 0,
  onScroll,
  ref,
}: FlightTabPageProps): ReactNode {
  const refreshProps = usePullToRefresh();
  return (
    <AnimatedScrollPage
      ref={ref}
      hasBarBelow={false}
      onScroll={onScroll}
      scrollEventThrottle={16}
      contentContainerStyle={{paddingTop: topInset + CARD_GAP}}
      refreshControl={<RefreshControl {...refreshProps} progressViewOffset={topInset} />}>
      {query.data ? (
        <>
          <FreshnessNotice refreshedAtMs={query.data.refreshedAtMs} error={query.error} />
          {children(query.data)}
        </>
      ) : (
        <RequestFallback query={query} />
      )}
    </AnimatedScrollPage>
  );
}
