import {FlightTopBar} from 'components/flightDetail/FlightTopBar';
import {HeaderGradient} from 'components/flightDetail/HeaderGradient';
import {RouteSummary} from 'components/flights/RouteSummary';
import type {CollapsingHeader} from 'hooks/useCollapsingHeader';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {HEADER_THEME} from 'theme/colors';
import {PAGE_PADDING} from 'theme/metrics';
import {FixedTheme} from 'theme/useTheme';
import type {FlightSummary} from 'types/generated/api';
import {getArrivalAirport} from 'utils/flights/flightSummary';

const COLLAPSE_DURATION_MS = 280;
/** The fraction of the collapse at which the route summary has faded out. */
const FADE_OUT_PROGRESS = 0.7;

interface FlightHeaderProps {
  flight: FlightSummary;
  header: CollapsingHeader;
  /** Collapses the route summary at any scroll offset. */
  isCompact: boolean;
  onOpenMenu: () => void;
  /** The tab control. */
  children: ReactNode;
}

/**
 * The header takes only its compact height in the layout, and the rest overlaps the page. It
 * collapses by transforms, so scrolling never resizes the page, which would make short pages jump.
 */
export function FlightHeader({
  flight,
  header: {collapsibleHeight, onCollapsibleLayout, scrollOffset},
  isCompact,
  onOpenMenu,
  children,
}: FlightHeaderProps): ReactNode {
  const [isScrolled, setIsScrolled] = useState(false);
  const isRouteVisible = !isCompact && !isScrolled;
  const compactProgress = useDerivedValue<number>(() =>
    withTiming(isCompact ? 1 : 0, {duration: COLLAPSE_DURATION_MS}),
  );
  const progress = useDerivedValue(() =>
    clamp(scrollOffset.get() / Math.max(collapsibleHeight, 1), compactProgress.get(), 1),
  );
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: -progress.get() * collapsibleHeight}],
  }));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - progress.get() / FADE_OUT_PROGRESS),
  }));

  useAnimatedReaction(
    () => scrollOffset.get() > collapsibleHeight * FADE_OUT_PROGRESS,
    (isPastFadeOut, wasPastFadeOut) => {
      if (isPastFadeOut !== (wasPastFadeOut ?? false)) {
        scheduleOnRN(setIsScrolled, isPastFadeOut);
      }
    },
  );

  return (
    <FixedTheme value={HEADER_THEME}>
      <View style={[styles.header, {marginBottom: -collapsibleHeight}]}>
        <Animated.View style={[StyleSheet.absoluteFill, slideStyle]}>
          <HeaderGradient />
        </Animated.View>
        <FlightTopBar flight={flight} isRouteVisible={isRouteVisible} onOpenMenu={onOpenMenu} />
        <View aria-hidden={!isRouteVisible} onLayout={onCollapsibleLayout} style={styles.clip}>
          <Animated.View style={[styles.route, slideStyle, fadeStyle]}>
            <RouteSummary
              departure={{
                airport: flight.origin,
                at: flight.departureAt,
                scheduledAt: flight.schedDep,
              }}
              arrival={{
                airport: getArrivalAirport(flight),
                at: flight.arrivalAt,
                scheduledAt: flight.divertedTo ? undefined : flight.schedArr,
              }}
            />
          </Animated.View>
        </View>
        <Animated.View style={[styles.tabs, slideStyle]}>{children}</Animated.View>
      </View>
    </FixedTheme>
  );
}

const styles = StyleSheet.create({
  header: {zIndex: 1, pointerEvents: 'box-none'},
  clip: {overflow: 'hidden', pointerEvents: 'none'},
  route: {paddingHorizontal: PAGE_PADDING + 2, paddingBottom: 12},
  tabs: {paddingHorizontal: PAGE_PADDING, paddingBottom: 12},
});
