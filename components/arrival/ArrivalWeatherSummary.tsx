import {WeatherIcon} from 'components/arrival/WeatherIcon';
import {SectionCard} from 'components/content/SectionCard';
import {StatRow} from 'components/content/StatRow';
import {Separator} from 'components/core/Separator';
import {AppText} from 'components/text/AppText';
import {OverlineText} from 'components/text/OverlineText';
import {useUnits} from 'hooks/useUnits';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {AirportWeather} from 'types/generated/api';
import {listWeatherFacts} from 'utils/arrival/arrivalWeather';
import {SAMPLE_DATA_TEXT} from 'utils/flights/flightCardLabel';
import {formatTemperature} from 'utils/units';

interface ArrivalWeatherSummaryProps {
  heading: string;
  weather: AirportWeather;
}

export function ArrivalWeatherSummary({heading, weather}: ArrivalWeatherSummaryProps): ReactNode {
  const units = useUnits();
  return (
    <SectionCard>
      <View style={styles.summary}>
        <View style={styles.header}>
          <OverlineText role="heading" style={styles.heading}>
            {heading}
          </OverlineText>
          {weather.isSampleData && <OverlineText>{SAMPLE_DATA_TEXT}</OverlineText>}
        </View>
        <View style={styles.row}>
          <View accessible style={styles.reading}>
            <AppText variant="display" style={styles.temperature}>
              {formatTemperature(weather.temperatureC, units)}
            </AppText>
            <AppText variant="bodyStrong">{weather.conditionText}</AppText>
          </View>
          <WeatherIcon condition={weather.condition} isDaytime={weather.isDaytime} size={88} />
        </View>
        <AppText variant="detail" color="secondary">
          {weather.description}
        </AppText>
      </View>
      <Separator />
      <StatRow stats={listWeatherFacts(weather, units)} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 4},
  header: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12},
  heading: {flexShrink: 1},
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  reading: {flex: 1},
  temperature: {fontSize: 54, lineHeight: 62},
});
