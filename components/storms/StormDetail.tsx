import {DisclaimerFooter} from 'components/content/DisclaimerFooter';
import {IconTile} from 'components/content/IconTile';
import {ListRow} from 'components/content/ListRow';
import {RowCard} from 'components/content/RowCard';
import {SectionCard} from 'components/content/SectionCard';
import {StatRow} from 'components/content/StatRow';
import {Separator} from 'components/core/Separator';
import {ArticleRow} from 'components/learn/ArticleRow';
import {StormRangeRings} from 'components/storms/StormRangeRings';
import {AppText} from 'components/text/AppText';
import {useTakeoff} from 'hooks/useTakeoff';
import {useUnits} from 'hooks/useUnits';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {FlightSummary, Forecast, StormProximity} from 'types/generated/api';
import {SAMPLE_DATA_TEXT} from 'utils/flights/flightCardLabel';
import {insertNoBreakSpaces} from 'utils/noBreakText';
import {
  describeClockTime,
  describeCrewResponse,
  listStormStats,
} from 'utils/storms/stormDetailText';
import {
  describePassingTime,
  describeStormLocation,
  describeStormMotion,
  describeStormPosition,
  STORM_UNCERTAINTY_NOTE,
} from 'utils/storms/stormText';
import {capitalizeText} from 'utils/text';

interface StormDetailProps {
  flight: FlightSummary;
  forecast: Forecast;
  storm: StormProximity;
}

export function StormDetail({flight, forecast, storm}: StormDetailProps): ReactNode {
  const units = useUnits();
  const takeoff = useTakeoff(flight);
  const passingTime = describePassingTime(storm.atMin, forecast, 'after takeoff');
  const motionText = describeStormMotion(storm.motion, storm.routeSide, units);
  const explanations = [
    {icon: 'navigate', ...describeCrewResponse(storm)},
    {icon: 'time', ...describeClockTime(storm, flight, takeoff.atMs, units)},
  ] as const;
  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {capitalizeText(describeStormPosition(storm, units))}
        </AppText>
        <AppText color="secondary">
          {capitalizeText(`${describeStormLocation(storm)}, ${passingTime}`)}
        </AppText>
      </View>
      <SectionCard>
        <StormRangeRings forecast={forecast} storm={storm} />
        <AppText variant="detailStrong" color="storm" align="center">
          {insertNoBreakSpaces(capitalizeText(motionText))}
        </AppText>
        <Separator />
        <StatRow stats={listStormStats(storm)} />
      </SectionCard>
      <RowCard>
        {explanations.map(({icon, title, text}) => (
          <ListRow key={icon} title={title} leading={<IconTile icon={icon} />}>
            <AppText variant="detail">{insertNoBreakSpaces(text)}</AppText>
          </ListRow>
        ))}
      </RowCard>
      <RowCard>
        <ArticleRow articleId="stormAvoidance" />
        <ArticleRow articleId="lightning" />
      </RowCard>
      <DisclaimerFooter
        notes={[...(forecast.isSampleData ? [SAMPLE_DATA_TEXT] : []), STORM_UNCERTAINTY_NOTE]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {gap: 2, paddingHorizontal: 4},
});
