import {ToneChip} from 'components/content/ToneChip';
import {IntensityRow} from 'components/forecast/IntensityRow';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from 'theme/colors';
import type {Agreement, PilotReport} from 'types/generated/api';
import {describePilotReport} from 'utils/forecast/pilotReportText';
import {insertNoBreakSpaces} from 'utils/noBreakText';

const AGREEMENT_CHIPS: Record<Agreement, {label: string; tone: Tone}> = {
  agrees: {label: 'Agrees', tone: 'smooth'},
  stronger: {label: 'Differs: bumpier', tone: 'moderate'},
  weaker: {label: 'Differs: calmer', tone: 'neutral'},
};

export function PilotReportRow({report, nowMs}: {report: PilotReport; nowMs: number}): ReactNode {
  const {title, comparison, source} = describePilotReport(report, nowMs);
  return (
    <View accessible>
      <IntensityRow
        intensity={report.intensity}
        title={insertNoBreakSpaces(title)}
        subtitle={source}>
        <View style={styles.comparison}>
          <AppText variant="detail">{comparison}</AppText>
          {report.agreement && <ToneChip {...AGREEMENT_CHIPS[report.agreement]} />}
        </View>
      </IntensityRow>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
});
