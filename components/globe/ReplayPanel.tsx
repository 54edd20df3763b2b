import {SectionCard} from 'components/content/SectionCard';
import {SegmentedControl} from 'components/content/SegmentedControl';
import {Icon, type IconName} from 'components/core/Icon';
import {IconControl} from 'components/core/IconControl';
import {ReplayProgressBar} from 'components/globe/ReplayProgressBar';
import {AppText} from 'components/text/AppText';
import type {PlaybackState, ReplayPlayback} from 'hooks/useReplayPlayback';
import {useUnits} from 'hooks/useUnits';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PAGE_PADDING} from 'theme/metrics';
import type {FlightSummary} from 'types/generated/api';
import {formatFlightFacts, formatFlownRoute} from 'utils/logbook/logbookText';

/** The panel cannot scroll, and must leave room for the globe. */
const MAX_FONT_SCALE = 1.4;

const CONTROL_BY_STATE: Record<PlaybackState, {icon: IconName; label: string}> = {
  playing: {icon: 'pause', label: 'Pause'},
  paused: {icon: 'play', label: 'Play'},
  finished: {icon: 'refresh', label: 'Replay'},
};

export type PlaneStyle = 'plain' | 'livery';

interface ReplayPanelProps {
  flight: FlightSummary;
  playback: ReplayPlayback;
  planeStyle: PlaneStyle;
  isLiveryLocked: boolean;
  onChangePlaneStyle: (planeStyle: PlaneStyle) => void;
}

export function ReplayPanel({
  flight,
  playback,
  planeStyle,
  isLiveryLocked,
  onChangePlaneStyle,
}: ReplayPanelProps): ReactNode {
  const units = useUnits();
  const marginBottom = Math.max(useSafeAreaInsets().bottom, PAGE_PADDING);
  const lockIcon = <Icon name="lock-closed" size={14} color="secondary" />;
  return (
    <SectionCard style={[styles.panel, {marginBottom}]}>
      <View>
        <AppText variant="heading" maxScale={MAX_FONT_SCALE} numberOfLines={2}>
          {formatFlownRoute(flight)}
        </AppText>
        {formatFlightFacts(flight, units).map(line => (
          <AppText key={line} variant="detail" color="secondary" maxScale={MAX_FONT_SCALE}>
            {line}
          </AppText>
        ))}
      </View>
      <View style={styles.controls}>
        <IconControl
          {...CONTROL_BY_STATE[playback.state]}
          isFilled
          onPress={playback.togglePlayback}
        />
        <ReplayProgressBar playback={playback} />
      </View>
      <SegmentedControl
        label={isLiveryLocked ? 'Plane. Airline colors need Pro.' : 'Plane'}
        options={[
          {value: 'plain', label: 'Plain plane'},
          {value: 'livery', label: 'Airline colors', leading: isLiveryLocked && lockIcon},
        ]}
        value={planeStyle}
        onChange={onChangePlaneStyle}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  panel: {marginHorizontal: PAGE_PADDING},
  controls: {flexDirection: 'row', alignItems: 'center', gap: 10},
});
