import {DisclaimerFooter} from 'components/content/DisclaimerFooter';
import {FlightCard} from 'components/flights/FlightCard';
import {usePullToRefresh} from 'hooks/usePullToRefresh';
import type {ReactElement, ReactNode} from 'react';
import {FlatList, RefreshControl, StyleSheet, View} from 'react-native';
import {CARD_GAP, PAGE_PADDING} from 'theme/metrics';
import type {FlightSummary} from 'types/generated/api';

const FIRST_SCREEN_CARD_COUNT = 5;

interface FlightListProps {
  flights: FlightSummary[];
  nowMs: number;
  /** Shown above the cards. Each notice may render nothing. */
  notices: ReactNode;
  emptyContent: ReactElement;
  onOpenFlight: (flightId: string) => void;
}

export function FlightList({
  flights,
  nowMs,
  notices,
  emptyContent,
  onOpenFlight,
}: FlightListProps): ReactNode {
  const refreshProps = usePullToRefresh();
  return (
    <FlatList
      data={flights}
      keyExtractor={flight => flight.id}
      renderItem={({item: flight}) => (
        <View style={styles.item}>
          <FlightCard flight={flight} nowMs={nowMs} onPress={() => onOpenFlight(flight.id)} />
        </View>
      )}
      initialNumToRender={FIRST_SCREEN_CARD_COUNT}
      refreshControl={<RefreshControl {...refreshProps} />}
      ListHeaderComponent={
        <View style={styles.notices}>
          {notices}
          {/* This adds one gap below the last notice, and none when there is no notice. */}
          <View />
        </View>
      }
      ListEmptyComponent={emptyContent}
      ListFooterComponent={flights.length > 0 ? <DisclaimerFooter /> : null}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, padding: PAGE_PADDING, paddingTop: 8},
  notices: {gap: CARD_GAP},
  item: {paddingBottom: CARD_GAP},
});
