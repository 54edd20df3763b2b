import {Icon, type IconName} from 'components/core/Icon';
import {Separator} from 'components/core/Separator';
import {IntensityBadge} from 'components/forecast/IntensityBadge';
import {IntensityStrip} from 'components/forecast/IntensityStrip';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CardForecast, UnratedCardForecast} from 'utils/flights/flightCardForecast';

const UNRATED_ICONS: Record<UnratedCardForecast['kind'], IconName> = {
  notOpen: 'time-outline',
  notDownloaded: 'cloud-download-outline',
  building: 'hourglass-outline',
  unavailable: 'help-circle-outline',
};

function ForecastNote({icon, text}: {icon: IconName; text: string}): ReactNode {
  return (
    <View style={styles.iconLine}>
      <Icon name={icon} size={18} color="secondary" />
      <AppText variant="detail" color="secondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

function StormCount({count}: {count: number | null}): ReactNode {
  if (count === null) {
    return (
      <AppText variant="detail" color="secondary">
        Storms unknown
      </AppText>
    );
  }
  return (
    count > 0 && (
      <View style={styles.iconLine}>
        <Icon name="thunderstorm" size={16} color="storm" />
        <AppText variant="detailStrong" color="storm">{`${count} nearby`}</AppText>
      </View>
    )
  );
}

/** The rating and the storm count on a flight card, or the reason that there is no rating. */
export function FlightForecastRow({forecast}: {forecast: CardForecast}): ReactNode {
  if (forecast.kind !== 'rated') {
    return (
      <>
        <Separator />
        <ForecastNote icon={UNRATED_ICONS[forecast.kind]} text={forecast.text} />
      </>
    );
  }
  return (
    <>
      <IntensityStrip bands={forecast.bands} />
      <View style={styles.rating}>
        <IntensityBadge intensity={forecast.overall} />
        <AppText variant="detail" color="secondary" style={styles.text}>
          {forecast.durationText}
        </AppText>
        <StormCount count={forecast.stormCount} />
      </View>
      {forecast.notes.map(note => (
        <ForecastNote key={note} icon="information-circle-outline" text={note} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  iconLine: {flexDirection: 'row', alignItems: 'center', gap: 6},
  rating: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  text: {flexGrow: 1, flexShrink: 1},
});
