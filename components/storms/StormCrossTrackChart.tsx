import {SegmentedControl} from 'components/content/SegmentedControl';
import {AXIS_WIDTH, CrossTrackPlot} from 'components/storms/CrossTrackPlot';
import {CrossTrackTargets} from 'components/storms/CrossTrackTargets';
import {StepControl} from 'components/storms/StepControl';
import {useCardContentWidth} from 'hooks/useCardContentWidth';
import {useUnits} from 'hooks/useUnits';
import {type ReactNode, useMemo, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import type {FlightSummary, Forecast} from 'types/generated/api';
import {createRouteFrame} from 'utils/geometry/routeFrame';
import {
  computeCloseUpLayout,
  computeOverviewLayout,
  groupStormsForCloseUps,
} from 'utils/storms/stormChartLayout';
import {formatStormNumbers, type StormGroup} from 'utils/storms/stormGroups';
import {describeStormChart} from 'utils/storms/stormSummaryText';
import {describePassingPeriod} from 'utils/storms/stormText';
import {capitalizeText} from 'utils/text';

const ZOOM_OPTIONS = [
  {value: 'overview', label: 'Whole route'},
  {value: 'closeUp', label: 'Close-up'},
] as const;

function formatCloseUpTitle(group: StormGroup): string {
  return `${group.storms.length > 1 ? 'Storms' : 'Storm'} ${formatStormNumbers(group)}`;
}

interface StormCrossTrackChartProps {
  flight: FlightSummary;
  forecast: Forecast;
  onOpenStorm: (stormIndex: number) => void;
}

/** The storms on each side of the route. Crowded ones separate in a series of close-ups. */
export function StormCrossTrackChart({
  flight,
  forecast,
  onOpenStorm,
}: StormCrossTrackChartProps): ReactNode {
  const units = useUnits();
  const width = useCardContentWidth() - AXIS_WIDTH;
  const [groupIndex, setGroupIndex] = useState<number | null>(null);

  const {groups, group, layout} = useMemo(() => {
    const frame = createRouteFrame(forecast.origin, forecast.destination);
    const groups = groupStormsForCloseUps(frame, forecast.storms ?? [], width);
    const group = groupIndex === null ? undefined : groups[groupIndex];
    const layout = group
      ? computeCloseUpLayout(frame, group, width)
      : computeOverviewLayout(frame, forecast.storms ?? [], width);
    return {groups, group, layout};
  }, [forecast, groupIndex, width]);
  const hasZoomControl = group !== undefined || layout.zoomAreas.length > 0;

  function openCloseUp(index: number): void {
    const selectedGroup = groups[index];
    if (selectedGroup) {
      setGroupIndex(index);
      AccessibilityInfo.announceForAccessibility(formatCloseUpTitle(selectedGroup));
    }
  }

  return (
    <View style={styles.chart}>
      {hasZoomControl && (
        <SegmentedControl
          label="Storm chart zoom"
          options={ZOOM_OPTIONS}
          value={group ? 'closeUp' : 'overview'}
          onChange={zoom => setGroupIndex(zoom === 'closeUp' ? 0 : null)}
        />
      )}
      <View>
        <View accessible role="img" aria-label={describeStormChart(forecast, units)}>
          <CrossTrackPlot flight={flight} layout={layout} width={width} />
        </View>
        <CrossTrackTargets
          layout={layout}
          onOpenStorm={onOpenStorm}
          onZoomToStorm={index => openCloseUp(groups.findIndex(({last}) => last.index >= index))}
        />
      </View>
      {group && (
        <StepControl
          title={formatCloseUpTitle(group)}
          subtitle={capitalizeText(
            describePassingPeriod(group.first.atMin, group.last.atMin, forecast),
          )}
          itemName="part of the route"
          index={groups.indexOf(group)}
          count={groups.length}
          onChange={openCloseUp}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: 12, paddingVertical: 12},
});
