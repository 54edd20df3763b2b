import {HourlyWeatherCard} from 'components/arrival/HourlyWeatherCard';
import {SectionCard} from 'components/content/SectionCard';
import {SectionHeading} from 'components/content/SectionHeading';
import {StatRow} from 'components/content/StatRow';
import {Icon} from 'components/core/Icon';
import {Separator} from 'components/core/Separator';
import {AppText} from 'components/text/AppText';
import {useUnits} from 'hooks/useUnits';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Airport, AirportWeather, ProDetail} from 'types/generated/api';
import {listAirportFacts, listWeatherHours} from 'utils/arrival/arrivalWeather';

interface AirportReportProps {
  airport: Airport;
  weather: AirportWeather;
  pro: ProDetail;
}

/** The hours around the landing, and what the weather means for the approach. */
export function AirportReport({airport, weather, pro}: AirportReportProps): ReactNode {
  const units = useUnits();
  return (
    <>
      <SectionHeading title="Around landing" />
      <HourlyWeatherCard
        hours={listWeatherHours(pro.hourlyWeather, weather.validAt, airport.timeZone)}
      />
      <SectionHeading title="Airport conditions" note={airport.iata} />
      <SectionCard>
        {pro.airportConditionNotes.map(note => (
          <View key={note} style={styles.note}>
            <Icon name="information-circle-outline" color="primary" />
            <AppText style={styles.noteText}>{note}</AppText>
          </View>
        ))}
        <Separator />
        <StatRow stats={listAirportFacts(airport, weather, units)} />
      </SectionCard>
    </>
  );
}

const styles = StyleSheet.create({
  note: {flexDirection: 'row', gap: 10},
  noteText: {flex: 1},
});
