import {DisclaimerFooter} from 'components/content/DisclaimerFooter';
import {StatRow} from 'components/content/StatRow';
import {Separator} from 'components/core/Separator';
import {IntensityBadge} from 'components/forecast/IntensityBadge';
import {MapLegend} from 'components/map/MapLegend';
import {MapScrubber, TRACK_INSET} from 'components/map/MapScrubber';
import {AppText} from 'components/text/AppText';
import {useNow} from 'hooks/useNow';
import {useUnits} from 'hooks/useUnits';
import {memo, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BAR_MAX_FONT_SCALE} from 'theme/typography';
import {useIsLargeText} from 'theme/useFontScale';
import type {FlightSummary, Forecast} from 'types/generated/api';
import {SAMPLE_DATA_TEXT} from 'utils/flights/flightCardLabel';
import {describeModelRun} from 'utils/forecast/forecastText';
import type {MapRoute} from 'utils/map/mapRoute';
import {
  describeClouds,
  describeMoment,
  describeStormAhead,
  describeWind,
  formatSpokenMoment,
  type MomentText,
} from 'utils/map/mapText';
import type {MapMoment, MapTimeline} from 'utils/map/mapTimeline';
import {joinWithDots} from 'utils/text';
import {formatAirportTime} from 'utils/time';

const MIN_BOTTOM_PADDING = 12;

/** Its height is the same at every minute, so that the scrubber stays under the finger. */
function MomentHeading({moment, text}: {moment: MapMoment; text: MomentText}): ReactNode {
  const isLargeText = useIsLargeText();
  const isOnGround = moment.phase !== 'airborne';
  const badge = (
    <View aria-hidden={isOnGround} style={[styles.row, isOnGround && styles.hidden]}>
      <IntensityBadge intensity={moment.intensity} />
    </View>
  );
  return (
    <View style={styles.heading}>
      <View style={[styles.row, styles.spread]}>
        <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.shrinking}>
          {text.title}
        </AppText>
        {!isLargeText && badge}
      </View>
      <View style={styles.row}>
        <AppText variant="detail" color="secondary" numberOfLines={1} style={styles.shrinking}>
          {text.location}
        </AppText>
        {text.altitude !== null && !isLargeText && (
          <AppText variant="detail" color="secondary">{` · ${text.altitude}`}</AppText>
        )}
      </View>
      {isLargeText && (
        <View style={[styles.row, styles.spread]}>
          <AppText variant="detail" color="secondary" numberOfLines={1} style={styles.shrinking}>
            {text.altitude}
          </AppText>
          {badge}
        </View>
      )}
    </View>
  );
}

function GateTimes({flight, route}: {flight: FlightSummary; route: MapRoute}): ReactNode {
  const gates = [
    {airport: route.origin, time: flight.departureAt},
    {airport: route.destination, time: flight.arrivalAt},
  ];
  return (
    <View style={[styles.row, styles.spread]}>
      {gates.map(({airport, time}) => (
        <AppText
          key={airport.iata}
          variant="caption"
          color="secondary"
          maxScale={BAR_MAX_FONT_SCALE}>
          {airport.iata} {formatAirportTime(time, airport.timeZone)}
        </AppText>
      ))}
    </View>
  );
}

function PanelFooter({forecast}: {forecast: Forecast}): ReactNode {
  const modelRun = describeModelRun(forecast.modelRunAt, useNow());
  return (
    <DisclaimerFooter notes={[joinWithDots(forecast.isSampleData && SAMPLE_DATA_TEXT, modelRun)]} />
  );
}

const MemoizedGateTimes = memo(GateTimes);
const MemoizedMapLegend = memo(MapLegend);
const MemoizedPanelFooter = memo(PanelFooter);

interface MapPanelProps {
  flight: FlightSummary;
  forecast: Forecast;
  route: MapRoute;
  timeline: MapTimeline;
  moment: MapMoment;
  onChangeMinute: (minute: number) => void;
}

export function MapPanel({
  flight,
  forecast,
  route,
  timeline,
  moment,
  onChangeMinute,
}: MapPanelProps): ReactNode {
  const units = useUnits();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
  const text = describeMoment(moment, route, forecast);
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={{paddingBottom}}>
      <MomentHeading moment={moment} text={text} />
      <MapScrubber
        timeline={timeline}
        minute={moment.minute}
        spokenValue={formatSpokenMoment(moment, text)}
        onChange={onChangeMinute}
      />
      <View style={styles.details}>
        <View style={styles.captions}>
          <MemoizedGateTimes flight={flight} route={route} />
          <MemoizedMapLegend />
        </View>
        <Separator />
        <StatRow
          stats={[
            describeWind(moment.tailwindKmh, units),
            describeClouds(moment),
            describeStormAhead(forecast, moment.minute),
          ]}
        />
        <MemoizedPanelFooter forecast={forecast} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: TRACK_INSET, paddingTop: 18},
  details: {paddingHorizontal: TRACK_INSET, gap: 10},
  captions: {gap: 4},
  row: {flexDirection: 'row', alignItems: 'center'},
  spread: {justifyContent: 'space-between', gap: 8},
  shrinking: {flexShrink: 1},
  hidden: {opacity: 0},
});
