import {IconTile} from 'components/content/IconTile';
import {ListRow} from 'components/content/ListRow';
import {Icon} from 'components/core/Icon';
import {PressableArea} from 'components/core/PressableArea';
import {Separator} from 'components/core/Separator';
import {IntensityBadge} from 'components/forecast/IntensityBadge';
import {LogbookRowActions} from 'components/logbook/LogbookRowActions';
import {AppText} from 'components/text/AppText';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {CARD_PADDING, CARD_RADIUS, PAGE_PADDING} from 'theme/metrics';
import {createThemedStyles} from 'theme/useTheme';
import type {FlightSummary} from 'types/generated/api';
import {formatFlownRoute, formatNumberAndDate, formatSpokenRating} from 'utils/logbook/logbookText';

interface LogbookRowProps {
  flight: FlightSummary;
  /** The first and last rows of a year round the corners of its card. */
  isFirst: boolean;
  isLast: boolean;
  isExpanded: boolean;
  /** Receives the flight's id, or null to collapse the row. */
  onExpand: (flightId: string | null) => void;
}

export const LogbookRow = memo(function LogbookRow({
  flight,
  isFirst,
  isLast,
  isExpanded,
  onExpand,
}: LogbookRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const route = formatFlownRoute(flight);
  const numberAndDate = formatNumberAndDate(flight);
  const rating = flight.forecastOverview?.overall ?? null;
  return (
    <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && (
        <View style={styles.separator}>
          <Separator />
        </View>
      )}
      <View style={styles.row}>
        <PressableArea
          aria-label={`Replay ${route}, ${numberAndDate}, ${formatSpokenRating(rating)}`}
          onPress={() => navigation.navigate('Replay', {flightId: flight.id})}
          style={styles.replay}>
          <ListRow title={route} leading={<IconTile icon="play" />}>
            <View style={styles.details}>
              <AppText variant="detail" color="secondary">
                {numberAndDate}
              </AppText>
              <IntensityBadge intensity={rating} />
            </View>
          </ListRow>
        </PressableArea>
        <PressableArea
          aria-label={`More for ${route}, ${numberAndDate}`}
          aria-expanded={isExpanded}
          onPress={() => onExpand(isExpanded ? null : flight.id)}
          style={styles.more}>
          <Icon
            name={isExpanded ? 'chevron-up' : 'ellipsis-vertical'}
            size={18}
            color="secondary"
          />
        </PressableArea>
      </View>
      {isExpanded && <LogbookRowActions flight={flight} />}
    </View>
  );
});

const useStyles = createThemedStyles(theme => ({
  card: {marginHorizontal: PAGE_PADDING, backgroundColor: theme.surface},
  first: {paddingTop: 4, borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS},
  last: {
    paddingBottom: 4,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
  separator: {paddingHorizontal: CARD_PADDING},
  row: {flexDirection: 'row'},
  replay: {flex: 1, paddingLeft: CARD_PADDING},
  details: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  more: {alignItems: 'center', justifyContent: 'center'},
}));
