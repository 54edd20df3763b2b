import {Icon} from 'components/core/Icon';
import {HeaderGradient} from 'components/flightDetail/HeaderGradient';
import {RouteArc} from 'components/flights/RouteArc';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {HEADER_COLORS, HEADER_THEME} from 'theme/colors';
import {CARD_RADIUS, TILE_RADIUS} from 'theme/metrics';
import {FixedFontScale} from 'theme/useFontScale';
import {createThemedStyles, FixedTheme} from 'theme/useTheme';
import type {Airport, FlightSummary} from 'types/generated/api';
import {formatFlightNumber, getArrivalAirport} from 'utils/flights/flightSummary';
import {formatAirportTime} from 'utils/time';

interface StopLabelProps {
  airport: Airport;
  at: string;
  align: 'left' | 'right';
}

function StopLabel({airport, at, align}: StopLabelProps): ReactNode {
  return (
    <View>
      <AppText variant="title" align={align}>
        {airport.iata}
      </AppText>
      <AppText variant="captionStrong" color="secondary" align={align}>
        {formatAirportTime(at, airport.timeZone)}
      </AppText>
    </View>
  );
}

interface SharedPageDrawingProps {
  flight: FlightSummary;
  /** The flown fraction, from 0 to 1, of a flight that has departed. */
  progress?: number;
}

/** A miniature of the shared page in a browser window. */
export function SharedPageDrawing({flight, progress}: SharedPageDrawingProps): ReactNode {
  const styles = useStyles();
  const arrivalAirport = getArrivalAirport(flight);
  const title = `${formatFlightNumber(flight) ?? 'Flight'} to ${arrivalAirport.city}`;
  return (
    <View
      accessible
      role="img"
      aria-label={`Preview of the page for ${title}`}
      style={styles.window}>
      <FixedFontScale value={1}>
        <HeaderGradient />
        <FixedTheme value={HEADER_THEME}>
          <View style={styles.addressBar}>
            <Icon name="globe-outline" size={13} />
            <AppText variant="captionStrong" numberOfLines={1} style={styles.address}>
              {title}
            </AppText>
          </View>
        </FixedTheme>
        <View style={styles.routeCard}>
          <StopLabel airport={flight.origin} at={flight.departureAt} align="left" />
          <View style={styles.arc}>
            <RouteArc progress={progress} />
          </View>
          <StopLabel airport={arrivalAirport} at={flight.arrivalAt} align="right" />
        </View>
      </FixedFontScale>
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  window: {
    alignSelf: 'center',
    width: 272,
    gap: 10,
    padding: 12,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
  },
  addressBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: TILE_RADIUS,
    backgroundColor: HEADER_COLORS.control,
  },
  address: {flexShrink: 1},
  routeCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 12,
    borderRadius: TILE_RADIUS,
    backgroundColor: theme.surface,
  },
  arc: {flex: 1},
}));
