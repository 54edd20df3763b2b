import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createThemedStyles, useTheme} from 'theme/useTheme';
import type {RecentArrival} from 'types/generated/api';
import {type ArrivalBar, createArrivalBar, describeArrival} from 'utils/arrival/recentArrivals';

const LABEL_HEIGHT = 18;

/** A late bar rises from the baseline, at `baselineY`, and an early one hangs below it. */
function BarColumn({bar, baselineY}: {bar: ArrivalBar; baselineY: number}): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[bar.isPunctual ? 'smooth' : 'moderate'].fill;
  const marginTop = bar.isEarly ? baselineY + 1 : baselineY - bar.height - LABEL_HEIGHT;
  return (
    <View style={[styles.column, bar.isEarly && styles.earlyColumn, {marginTop}]}>
      <AppText variant="caption" color="secondary" maxScale={1} style={styles.label}>
        {bar.label}
      </AppText>
      <View
        style={[styles.bar, bar.isEarly && styles.earlyBar, {height: bar.height, backgroundColor}]}>
        {bar.isTruncated && <View style={styles.scaleBreak} />}
      </View>
    </View>
  );
}

export function RecentArrivalsChart({arrivals}: {arrivals: RecentArrival[]}): ReactNode {
  const styles = useStyles();
  const bars = arrivals.map(createArrivalBar);
  const baselineY = Math.max(...bars.map(bar => (bar.isEarly ? 0 : bar.height + LABEL_HEIGHT)));
  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of recent arrivals. ${arrivals.map(describeArrival).join('. ')}.`}
      style={styles.chart}>
      <View style={[styles.baseline, {top: baselineY}]} />
      {bars.map((bar, index) => (
        <BarColumn key={index} bar={bar} baselineY={baselineY} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  chart: {flexDirection: 'row', alignItems: 'flex-start'},
  baseline: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: theme.tones.neutral.fill,
  },
  column: {flex: 1, alignItems: 'center'},
  earlyColumn: {flexDirection: 'column-reverse'},
  label: {lineHeight: LABEL_HEIGHT},
  bar: {
    width: '72%',
    maxWidth: 36,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    overflow: 'hidden',
  },
  earlyBar: {transform: [{scaleY: -1}]},
  scaleBreak: {
    height: 3,
    marginTop: 14,
    marginHorizontal: -4,
    backgroundColor: theme.surface,
    transform: [{rotate: '-14deg'}],
  },
}));
