import {BREATHING_THEME} from 'components/breathing/breathingTheme';
import {GlowBackdrop} from 'components/breathing/GlowBackdrop';
import {OrbDrawing} from 'components/breathing/OrbDrawing';
import {ActionButton} from 'components/content/ActionButton';
import {SectionCard} from 'components/content/SectionCard';
import {AppText} from 'components/text/AppText';
import {OverlineText} from 'components/text/OverlineText';
import {formatPatternTitle, PATTERN_TEXT} from 'content/breathingText';
import {useCardContentWidth} from 'hooks/useCardContentWidth';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from 'theme/useFontScale';
import {FixedTheme} from 'theme/useTheme';
import type {SessionPlan} from 'utils/breathing/breathingPhases';
import {joinWithDots} from 'utils/text';
import {formatDuration} from 'utils/time';

const ORB_WIDTH_RATIO = 0.36;

interface StartCardProps {
  plan: SessionPlan;
  onStart: () => void;
}

export function StartCard({plan, onStart}: StartCardProps): ReactNode {
  const orbSize = useCardContentWidth() * ORB_WIDTH_RATIO;
  const isLargeText = useIsLargeText();
  return (
    <FixedTheme value={BREATHING_THEME}>
      <SectionCard style={styles.card}>
        <GlowBackdrop centerXPercent={80} centerYPercent={34} />
        <View style={styles.row}>
          <View style={styles.text}>
            <OverlineText color="primary">
              {joinWithDots(formatDuration(plan.minutes), 'Works offline')}
            </OverlineText>
            <AppText variant="title">{formatPatternTitle(plan.pattern)}</AppText>
            <AppText variant="detail" color="secondary">
              {PATTERN_TEXT[plan.pattern].description}
            </AppText>
          </View>
          {!isLargeText && <OrbDrawing size={orbSize} />}
        </View>
        <ActionButton label="Start breathing" icon="play" onPress={onStart} />
      </SectionCard>
    </FixedTheme>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden', gap: 16},
  row: {flexDirection: 'row', alignItems: 'center', gap: 4},
  text: {flex: 1, gap: 4},
});
