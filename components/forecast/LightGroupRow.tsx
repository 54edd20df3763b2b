import {IconTile} from 'components/content/IconTile';
import {ListRow} from 'components/content/ListRow';
import {Icon} from 'components/core/Icon';
import {PressableArea} from 'components/core/PressableArea';
import {Separator} from 'components/core/Separator';
import {IntensityGlyph} from 'components/forecast/IntensityGlyph';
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
      <PressableArea
        aria-label={`${name} for ${duration}, ${describeStartTime(group)}. ${text}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}>
        <View style={styles.summary}>
          <ListRow
            title={joinWithDots(name, duration)}
            subtitle={formatMinuteRange(group)}
            leading={
              <IconTile tone="light">
                <IntensityGlyph intensity="light" />
              </IconTile>
            }>
            <AppText variant="detail">{text}</AppText>
          </ListRow>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />
      </PressableArea>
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
  toggle: {flexDirection: 'row', alignItems: 'center', gap: 8},
  summary: {flex: 1},
  member: {marginLeft: 16},
});
