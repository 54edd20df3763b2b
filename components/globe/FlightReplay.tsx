import {TopBar} from 'components/core/TopBar';
import {GLOBE_COLORS} from 'components/globe/globeColors';
import {LiverySideView} from 'components/globe/LiverySideView';
import {ReplayGlobe} from 'components/globe/ReplayGlobe';
import {type PlaneStyle, ReplayPanel} from 'components/globe/ReplayPanel';
import {getLivery} from 'content/liveries';
import {useReplayPlayback} from 'hooks/useReplayPlayback';
import {type ReactNode, useState} from 'react';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';
import type {FlightSummary} from 'types/generated/api';
import type {Rectangle} from 'utils/globe/camera';
import {getReplayDurationMs} from 'utils/globe/replayArc';
import {SIDE_VIEW_HEIGHT_SHARE} from 'utils/globe/replayScene';
import {formatFlownRoute, formatNumberAndDate} from 'utils/logbook/logbookText';

const MIN_VIEWPORT_HEIGHT = 140;

interface FlightReplayProps {
  flight: FlightSummary;
  isPro: boolean;
  onUpgrade: () => void;
}

export function FlightReplay({flight, isPro, onUpgrade}: FlightReplayProps): ReactNode {
  const playback = useReplayPlayback(getReplayDurationMs(flight.distanceKm));
  const [viewport, setViewport] = useState<Rectangle | null>(null);
  const [proPlaneStyle, setProPlaneStyle] = useState<PlaneStyle>('livery');
  const planeStyle = isPro ? proPlaneStyle : 'plain';
  const livery = planeStyle === 'livery' ? getLivery(flight.airlineCode) : null;

  function changePlaneStyle(style: PlaneStyle): void {
    if (isPro) {
      setProPlaneStyle(style);
    } else if (style === 'livery') {
      onUpgrade();
    }
  }

  function measureViewport({nativeEvent: {layout}}: LayoutChangeEvent): void {
    // A screen that another one covers can report an empty layout.
    if (layout.height > 0) {
      setViewport(layout);
    }
  }

  return (
    <View style={styles.screen}>
      {viewport && (
        <ReplayGlobe
          flight={flight}
          viewport={viewport}
          progress={playback.progress}
          livery={livery}
        />
      )}
      <TopBar title={formatNumberAndDate(flight)} />
      <View
        accessible
        role="img"
        aria-label={`A ${livery ? 'painted' : 'plain'} plane on a globe: ${formatFlownRoute(flight)}`}
        onLayout={measureViewport}
        style={styles.viewport}>
        {viewport && livery && (
          <LiverySideView livery={livery} height={viewport.height * SIDE_VIEW_HEIGHT_SHARE} />
        )}
      </View>
      <ReplayPanel
        flight={flight}
        playback={playback}
        planeStyle={planeStyle}
        isLiveryLocked={!isPro}
        onChangePlaneStyle={changePlaneStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: GLOBE_COLORS.space},
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: MIN_VIEWPORT_HEIGHT,
  },
});
