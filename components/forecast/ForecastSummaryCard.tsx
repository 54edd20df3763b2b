import {SectionCard} from 'components/content/SectionCard';
import {type Stat, StatRow} from 'components/content/StatRow';
import {Separator} from 'components/core/Separator';
import {IntensityBadge} from 'components/forecast/IntensityBadge';
import {TurbulenceProfileChart} from 'components/forecast/TurbulenceProfileChart';
import {AppText} from 'components/text/AppText';
import {OverlineText} from 'components/text/OverlineText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Forecast} from 'types/generated/api';
import {SAMPLE_DATA_TEXT} from 'utils/flights/flightCardLabel';
import {listIntensityTotals} from 'utils/forecast/forecastPeriods';
import {
  describeCruiseAltitude,
  describeOverallDuration,
  getIntensityLabel,
  getSummaryBody,
} from 'utils/forecast/forecastText';
import {formatDuration} from 'utils/time';

interface ForecastSummaryCardProps {
  forecast: Forecast;
  hasChart: boolean;
}

export function ForecastSummaryCard({forecast, hasChart}: ForecastSummaryCardProps): ReactNode {
  const totals = listIntensityTotals(forecast).map(({intensity, minutes}): Stat => ({
    value: formatDuration(minutes),
    label: getIntensityLabel(intensity),
    color: intensity ?? 'secondary',
  }));
  return (
    <SectionCard>
      <View style={styles.ratingRow}>
        <IntensityBadge intensity={forecast.overall} />
        <AppText variant="detail" color="secondary" style={styles.duration}>
          {describeOverallDuration(forecast)}
        </AppText>
        {forecast.isSampleData && <OverlineText>{SAMPLE_DATA_TEXT}</OverlineText>}
      </View>
      <View style={styles.summary}>
        <AppText role="heading" variant="title">
          {forecast.headline}
        </AppText>
        <AppText color="secondary">{getSummaryBody(forecast)}</AppText>
      </View>
      {hasChart && <TurbulenceProfileChart forecast={forecast} />}
      <Separator />
      {totals.length > 1 && <StatRow stats={totals} />}
      <AppText variant="caption" color="secondary">
        {describeCruiseAltitude(forecast)}
      </AppText>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  ratingRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  duration: {flexGrow: 1},
  summary: {gap: 4},
});
