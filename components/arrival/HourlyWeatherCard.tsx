import {WeatherIcon} from 'components/arrival/WeatherIcon';
import {SectionCard} from 'components/content/SectionCard';
import {AppText} from 'components/text/AppText';
import {useUnits} from 'hooks/useUnits';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {TILE_RADIUS} from 'theme/metrics';
import {useIsLargeText} from 'theme/useFontScale';
import {createThemedStyles} from 'theme/useTheme';
import type {WeatherHour} from 'utils/arrival/arrivalWeather';
import {formatTemperature} from 'utils/units';

function HourCell({offsetHours, label, weather}: WeatherHour): ReactNode {
  const styles = useStyles();
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const isLanding = offsetHours === 0;
  const temperature = weather ? formatTemperature(weather.temperatureC, units) : '';
  return (
    <View
      accessible
      aria-label={`${label}: ${weather ? `${weather.conditionText}, ${temperature}` : 'no forecast'}`}
      style={[
        styles.cell,
        isLargeText ? styles.rowCell : styles.columnCell,
        isLanding && styles.landingCell,
      ]}>
      <AppText
        variant={isLanding ? 'captionStrong' : 'caption'}
        color={isLanding ? 'primary' : 'secondary'}
        style={isLargeText && styles.rowLabel}>
        {label}
      </AppText>
      {weather ? (
        <>
          <WeatherIcon condition={weather.condition} isDaytime={weather.isDaytime} size={32} />
          <AppText variant="bodyStrong">{temperature}</AppText>
        </>
      ) : (
        <AppText variant="caption" color="secondary" align="center" style={styles.missing}>
          No forecast
        </AppText>
      )}
    </View>
  );
}

export function HourlyWeatherCard({hours}: {hours: WeatherHour[]}): ReactNode {
  const styles = useStyles();
  const flexDirection = useIsLargeText() ? 'column' : 'row';
  return (
    <SectionCard style={[styles.card, {flexDirection}]}>
      {hours.map(hour => (
        <HourCell key={hour.offsetHours} {...hour} />
      ))}
    </SectionCard>
  );
}

const useStyles = createThemedStyles(theme => ({
  card: {padding: 8, gap: 0},
  cell: {alignItems: 'center', paddingVertical: 8, borderRadius: TILE_RADIUS},
  columnCell: {flex: 1, gap: 4},
  rowCell: {flexDirection: 'row', gap: 16, paddingHorizontal: 8},
  landingCell: {backgroundColor: theme.tones.primary.tint},
  rowLabel: {flex: 1},
  missing: {marginVertical: 'auto'},
}));
