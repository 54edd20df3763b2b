import {SectionCard} from 'components/content/SectionCard';
import {Icon} from 'components/core/Icon';
import {PressableArea} from 'components/core/PressableArea';
import {BlurredMapDrawing} from 'components/map/BlurredMapDrawing';
import {RouteMapPreview} from 'components/map/RouteMapPreview';
import {LockedFeatureCard} from 'components/pro/LockedFeatureCard';
import {AppText} from 'components/text/AppText';
import {MAP_BENEFIT_TEXT, MAP_TITLE} from 'content/mapText';
import {useCardContentWidth} from 'hooks/useCardContentWidth';
import {useIsPro} from 'hooks/useIsPro';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {useRouteMapPrefetch} from 'hooks/useRouteMapPrefetch';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TILE_RADIUS} from 'theme/metrics';
import type {FlightSummary, Forecast} from 'types/generated/api';
import {getMappableForecast} from 'utils/map/mapRoute';

const PREVIEW_HEIGHT = 184;
const BLURRED_MAP_HEIGHT = 140;

interface RouteMapCardProps {
  flight: FlightSummary;
  forecast: Forecast;
}

export function LockedMapCard({forecast, height}: {forecast: Forecast; height: number}): ReactNode {
  const width = useCardContentWidth();
  return (
    <LockedFeatureCard title={MAP_TITLE} text={MAP_BENEFIT_TEXT}>
      <View accessible role="img" aria-label="Blurred route map" style={styles.image}>
        <BlurredMapDrawing forecast={forecast} width={width} height={height} />
      </View>
    </LockedFeatureCard>
  );
}

function UnlockedMapCard({flight, forecast}: RouteMapCardProps): ReactNode {
  const navigation = useRootNavigation();
  const width = useCardContentWidth();
  useRouteMapPrefetch(flight, forecast);
  return (
    <PressableArea
      aria-label="Open the route map"
      onPress={() => navigation.navigate('RouteMap', {flightId: flight.id})}>
      <SectionCard>
        <View style={styles.titleRow}>
          <View style={styles.title}>
            <AppText variant="heading">{MAP_TITLE}</AppText>
            <AppText variant="detail" color="secondary">
              Bumps, storms, clouds and winds
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} color="secondary" />
        </View>
        <View style={styles.image}>
          <RouteMapPreview
            flight={flight}
            forecast={forecast}
            width={width}
            height={PREVIEW_HEIGHT}
          />
        </View>
      </SectionCard>
    </PressableArea>
  );
}

/** A flight without weather has no map to open or to offer. */
export function RouteMapCard(props: RouteMapCardProps): ReactNode {
  const isPro = useIsPro();
  if (!getMappableForecast(props)) {
    return null;
  }
  return isPro ? (
    <UnlockedMapCard {...props} />
  ) : (
    <LockedMapCard forecast={props.forecast} height={BLURRED_MAP_HEIGHT} />
  );
}

const styles = StyleSheet.create({
  image: {borderRadius: TILE_RADIUS, overflow: 'hidden'},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 12},
  title: {flex: 1},
});
