import {OrbDrawing} from 'components/breathing/OrbDrawing';
import {ActionButton} from 'components/content/ActionButton';
import {Icon} from 'components/core/Icon';
import {ScrollPage} from 'components/core/ScrollPage';
import {AppText} from 'components/text/AppText';
import {useAnnouncement} from 'hooks/useAnnouncement';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {countBreaths, type SessionPlan} from 'utils/breathing/breathingPhases';
import {joinWithDots} from 'utils/text';
import {formatDuration} from 'utils/time';

const ORB_HEIGHT_RATIO = 0.26;

interface SessionSummaryProps {
  plan: SessionPlan;
  onDone: () => void;
  onRestart: () => void;
}

export function SessionSummary({plan, onDone, onRestart}: SessionSummaryProps): ReactNode {
  const {height} = useWindowDimensions();
  useAnnouncement('Session complete');
  return (
    <ScrollPage alwaysBounceVertical={false}>
      <View style={styles.summary}>
        <View style={styles.orb}>
          <OrbDrawing size={height * ORB_HEIGHT_RATIO} />
          <View style={styles.checkmark}>
            <Icon name="checkmark" size={64} color="onFill" />
          </View>
        </View>
        <AppText role="heading" variant="display" align="center">
          Nicely done
        </AppText>
        <AppText variant="bodyStrong" color="primary" align="center">
          {joinWithDots(formatDuration(plan.minutes), `${countBreaths(plan)} slow breaths`)}
        </AppText>
        <AppText color="secondary" align="center">
          However you feel right now is okay. This is here as often as you like.
        </AppText>
      </View>
      <ActionButton label="Done" onPress={onDone} />
      <ActionButton label="Breathe again" emphasis="tinted" onPress={onRestart} />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  summary: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 16},
  orb: {alignItems: 'center', justifyContent: 'center', marginBottom: 16},
  checkmark: {position: 'absolute'},
});
