import {DisclaimerFooter} from 'components/content/DisclaimerFooter';
import {NoticeBanner} from 'components/content/NoticeBanner';
import {SectionHeading} from 'components/content/SectionHeading';
import {ForecastSummaryCard} from 'components/forecast/ForecastSummaryCard';
import {PeriodList} from 'components/forecast/PeriodList';
import {RouteMapCard} from 'components/map/RouteMapCard';
import {PilotReportSection} from 'components/pilotReports/PilotReportSection';
import {StormSection} from 'components/storms/StormSection';
import {StormSummaryCard} from 'components/storms/StormSummaryCard';
import {useIsPro} from 'hooks/useIsPro';
import {useNow} from 'hooks/useNow';
import {type ReactNode, useRef} from 'react';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import {CARD_GAP} from 'theme/metrics';
import type {FlightSummary, Forecast} from 'types/generated/api';
import {describeForecastAge, listFooterNotes} from 'utils/forecast/forecastText';

interface FlightForecast {
  flight: FlightSummary;
  forecast: Forecast;
}

function ForecastAgeNotice({flight, forecast}: FlightForecast): ReactNode {
  const text = describeForecastAge(flight, forecast.modelRunAt, useNow());
  return text !== null && <NoticeBanner icon="time-outline" text={text} />;
}

function ForecastFooter({forecast}: {forecast: Forecast}): ReactNode {
  return <DisclaimerFooter notes={listFooterNotes(forecast, useNow())} />;
}

interface ForecastSectionsProps extends FlightForecast {
  /** The in-flight view is above, and has the chart. */
  isInFlight: boolean;
  /** Scrolls the page, of which the sections are direct children, to the offset `y`. */
  onScrollTo: (y: number) => void;
}

export function ForecastSections({
  flight,
  forecast,
  isInFlight,
  onScrollTo,
}: ForecastSectionsProps): ReactNode {
  // Without Pro the card is an upgrade offer, which is never shown in the air.
  const hasMapCard = useIsPro() || !isInFlight;
  const stormSectionYRef = useRef(0);

  function storeStormSectionY(event: LayoutChangeEvent): void {
    stormSectionYRef.current = event.nativeEvent.layout.y;
  }

  return (
    <>
      {isInFlight && <SectionHeading title="The whole flight" />}
      <ForecastAgeNotice flight={flight} forecast={forecast} />
      <ForecastSummaryCard forecast={forecast} hasChart={!isInFlight} />
      {forecast.changeText !== null && (
        <NoticeBanner icon="sync-outline" text={forecast.changeText} />
      )}
      <StormSummaryCard forecast={forecast} onPress={() => onScrollTo(stormSectionYRef.current)} />
      {hasMapCard && <RouteMapCard flight={flight} forecast={forecast} />}
      {forecast.overall !== null && <PeriodList forecast={forecast} />}
      <View onLayout={storeStormSectionY} style={styles.section}>
        <StormSection flight={flight} forecast={forecast} />
      </View>
      <PilotReportSection flight={flight} forecast={forecast} />
      <ForecastFooter forecast={forecast} />
    </>
  );
}

const styles = StyleSheet.create({
  section: {gap: CARD_GAP},
});
