import {Separator} from 'components/core/Separator';
import {IntensityRow} from 'components/forecast/IntensityRow';
import {PeriodRow} from 'components/forecast/PeriodRow';
import {AppText} from 'components/text/AppText';
import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  countMinutes,
  isBumpy,
  type PeriodGroup,
  sumIntensityMinutes,
} from 'utils/forecast/forecastPeriods';
import {describeStartTime, formatMinuteRange} from 'utils/forecast/forecastText';
import {joinWithDots} from 'utils/text';
import {formatDuration} from 'utils/time';

/** A run of short light segments as one row, which expands to show each of them. */
export function LightGroupRow({group}: {group: PeriodGroup}): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const name = group.periods.every(isBumpy) ? 'Light' : 'Light on and off';
  const duration = formatDuration(countMinutes(group));
  const lightDuration = formatDuration(sumIntensityMinutes(group.periods, 'light'));
  const text = `${group.periods.filter(isBumpy).length} short patches, ${lightDuration} in all.`;
  return (
    <View>
      <IntensityRow
        intensity="light"
        title={joinWithDots(name, duration)}
        subtitle={formatMinuteRange(group)}
        label={`${name} for ${duration}, ${describeStartTime(group)}. ${text}`}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}>
        <AppText variant="detail">{text}</AppText>
      </IntensityRow>
      {isExpanded &&
        group.periods.map(period => (
          <View key={period.startMin} style={styles.member}>
            <Separator />
            <PeriodRow period={period} />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  member: {marginLeft: 16},
});
