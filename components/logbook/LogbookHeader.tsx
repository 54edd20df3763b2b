import {SectionCard} from 'components/content/SectionCard';
import {StatRow} from 'components/content/StatRow';
import {TabTitleBar} from 'components/core/TabTitleBar';
import {GLOBE_COLORS} from 'components/globe/globeColors';
import {LogbookGlobe} from 'components/globe/LogbookGlobe';
import {LogbookEmptyState} from 'components/logbook/LogbookEmptyState';
import {useUnits} from 'hooks/useUnits';
import {memo, type ReactNode, useMemo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HEADER_THEME} from 'theme/colors';
import {PAGE_PADDING} from 'theme/metrics';
import {useFontScale} from 'theme/useFontScale';
import {FixedTheme} from 'theme/useTheme';
import type {FlightSummary} from 'types/generated/api';
import {computeTotals} from 'utils/logbook/logbookEntries';
import {formatTotals} from 'utils/logbook/logbookText';

const TITLE_HEIGHT = 72;
/** The height of the globe, as a share of the window's. */
const GLOBE_HEIGHT_SHARE = 0.29;
/** The height reserved for the empty state and the tab bar. */
const EMPTY_STATE_HEIGHT = 330;
const CARD_OVERLAP = 36;

/** The title, the globe, and a card with the totals or, without flights, the empty state. */
export const LogbookHeader = memo(function LogbookHeader({
  flights,
}: {
  flights: FlightSummary[];
}): ReactNode {
  const units = useUnits();
  const {width, height} = useWindowDimensions();
  const horizonY = useSafeAreaInsets().top + TITLE_HEIGHT;
  const fontScale = useFontScale();
  const isEmpty = flights.length === 0;
  const emptyStateY = isEmpty ? height - EMPTY_STATE_HEIGHT * fontScale : 0;
  const bottomY = Math.round(Math.max(horizonY + height * GLOBE_HEIGHT_SHARE, emptyStateY));
  const layout = useMemo(
    () => ({canvas: {width, height: bottomY + CARD_OVERLAP}, horizonY, bottomY}),
    [width, horizonY, bottomY],
  );
  return (
    <>
      <View style={[styles.space, {height: layout.canvas.height}]}>
        <LogbookGlobe flights={flights} layout={layout} />
        <FixedTheme value={HEADER_THEME}>
          <TabTitleBar title="Logbook" />
        </FixedTheme>
      </View>
      <SectionCard style={styles.card}>
        {isEmpty ? (
          <LogbookEmptyState />
        ) : (
          <StatRow stats={formatTotals(computeTotals(flights, units), units)} align="center" />
        )}
      </SectionCard>
    </>
  );
});

const styles = StyleSheet.create({
  space: {backgroundColor: GLOBE_COLORS.space},
  card: {marginTop: -CARD_OVERLAP, marginHorizontal: PAGE_PADDING},
});
