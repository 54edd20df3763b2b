import {AppText} from 'components/text/AppText';
import {OverlineText} from 'components/text/OverlineText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TILE_RADIUS} from 'theme/metrics';
import {useFontScale, useIsLargeText} from 'theme/useFontScale';
import {useTheme} from 'theme/useTheme';
import type {StatusStop, StopTile} from 'utils/status/statusStops';

/** At the default text size. With less width for the time, the tiles wrap below it. */
const MIN_TIME_WIDTH = 112;

function ValueTile({label, value, isChanged}: StopTile): ReactNode {
  const tone = isChanged ? 'moderate' : 'neutral';
  const backgroundColor = useTheme().tones[tone].tint;
  const flexGrow = useIsLargeText() ? 1 : 0;
  return (
    <View
      accessible
      aria-label={`${label} ${value ?? 'not known'}`}
      style={[styles.tile, {backgroundColor, flexGrow}]}>
      <AppText variant="caption" color={tone}>
        {label}
      </AppText>
      <AppText variant="heading" color={value === null ? 'secondary' : 'default'} align="center">
        {value ?? '–'}
      </AppText>
    </View>
  );
}

function StopTime({time, timeKind, scheduledTime, punctuality}: StatusStop): ReactNode {
  return (
    <>
      <View style={styles.line}>
        <AppText variant="title">{time}</AppText>
        {scheduledTime !== undefined && (
          <AppText
            aria-label={`Was ${scheduledTime}`}
            variant="detail"
            color="secondary"
            style={styles.struckThrough}>
            {scheduledTime}
          </AppText>
        )}
      </View>
      <View style={styles.line}>
        <AppText variant="detail" color="secondary">
          {timeKind}
        </AppText>
        {punctuality && (
          <AppText variant="detailStrong" color={punctuality.tone}>
            {punctuality.label}
          </AppText>
        )}
      </View>
    </>
  );
}

/** The departure or the arrival: its time, beside tiles for the terminal, gate and belt. */
export function StopRow({stop}: {stop: StatusStop}): ReactNode {
  const isLargeText = useIsLargeText();
  const flexBasis = MIN_TIME_WIDTH * useFontScale();
  return (
    <View style={styles.stop}>
      <View style={[styles.line, styles.header]}>
        <OverlineText role="heading" style={styles.heading}>
          {stop.heading}
        </OverlineText>
        {stop.date !== undefined && <AppText variant="captionStrong">{stop.date}</AppText>}
      </View>
      <View style={styles.body}>
        <View accessible style={[styles.time, {flexBasis}]}>
          <StopTime {...stop} />
        </View>
        <View style={[styles.tiles, isLargeText && styles.fullWidth]}>
          {stop.tiles.map(tile => (
            <ValueTile key={tile.label} {...tile} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stop: {gap: 6, paddingVertical: 12},
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6},
  header: {justifyContent: 'space-between'},
  heading: {flexShrink: 1},
  body: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8},
  time: {flexGrow: 1, flexShrink: 1},
  fullWidth: {width: '100%'},
  struckThrough: {textDecorationLine: 'line-through'},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, maxWidth: '100%'},
  tile: {
    alignItems: 'center',
    minWidth: 56,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 7,
    borderRadius: TILE_RADIUS,
  },
});
