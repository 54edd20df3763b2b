import {SectionHeading} from 'components/content/SectionHeading';
import {GLOBE_COLORS} from 'components/globe/globeColors';
import {LogbookHeader} from 'components/logbook/LogbookHeader';
import {LogbookRow} from 'components/logbook/LogbookRow';
import {usePullToRefresh} from 'hooks/usePullToRefresh';
import {useUnits} from 'hooks/useUnits';
import {type ReactNode, useMemo, useState} from 'react';
import {RefreshControl, SectionList, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HEADER_COLORS} from 'theme/colors';
import {CARD_GAP, PAGE_PADDING} from 'theme/metrics';
import {createThemedStyles} from 'theme/useTheme';
import type {FlightSummary} from 'types/generated/api';
import {computeTotals, groupFlightsByYear} from 'utils/logbook/logbookEntries';
import {formatYearTotals} from 'utils/logbook/logbookText';

const RENDERED_SCREEN_COUNT = 7;

interface LogbookListProps {
  flights: FlightSummary[];
  /** Shown between the totals and the first year. */
  notice: ReactNode;
}

export function LogbookList({flights, notice}: LogbookListProps): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  const insets = useSafeAreaInsets();
  const refreshProps = usePullToRefresh();
  const years = useMemo(() => groupFlightsByYear(flights), [flights]);
  const [expandedFlightId, setExpandedFlightId] = useState<string | null>(null);
  return (
    <>
      <View style={[styles.darkBackdrop, styles.overscrollBackdrop]} />
      <SectionList
        sections={years}
        stickySectionHeadersEnabled={false}
        windowSize={RENDERED_SCREEN_COUNT}
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            {...refreshProps}
            tintColor={HEADER_COLORS.secondaryText}
            progressViewOffset={insets.top}
          />
        }
        ListHeaderComponent={
          <>
            <LogbookHeader flights={flights} />
            <View style={styles.notice}>{notice}</View>
          </>
        }
        renderSectionHeader={({section}) => (
          <View style={styles.year}>
            <SectionHeading
              title={section.key}
              note={formatYearTotals(computeTotals(section.data, units), units)}
            />
          </View>
        )}
        renderSectionFooter={() => <View style={styles.yearGap} />}
        renderItem={({item, index, section}) => (
          <LogbookRow
            flight={item}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
            isExpanded={item.id === expandedFlightId}
            onExpand={setExpandedFlightId}
          />
        )}
      />
      {/* Keeps the light status bar legible after the globe has scrolled away. */}
      <View style={[styles.darkBackdrop, {height: insets.top}]} />
    </>
  );
}

const useStyles = createThemedStyles(theme => ({
  darkBackdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: GLOBE_COLORS.space,
  },
  overscrollBackdrop: {height: '50%'},
  content: {flexGrow: 1, paddingBottom: 4, backgroundColor: theme.background},
  notice: {gap: CARD_GAP, paddingTop: CARD_GAP, paddingHorizontal: PAGE_PADDING},
  year: {paddingHorizontal: PAGE_PADDING, paddingBottom: 10},
  yearGap: {height: CARD_GAP},
}));
