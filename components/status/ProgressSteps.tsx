import {AppText} from 'components/text/AppText';
import {useCardContentWidth} from 'hooks/useCardContentWidth';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useIsLargeText} from 'theme/useFontScale';
import {createThemedStyles} from 'theme/useTheme';
import type {FlightStatus} from 'types/generated/api';

const STEP_LABELS = ['Scheduled', 'Boarding', 'Departed', 'In the air', 'Landed'] as const;
const STEP_INDEX_BY_STATUS = {
  scheduled: 0,
  boarding: 1,
  departed: 2,
  airborne: 3,
  diverted: 3,
  landed: 4,
} as const;
/** The width that the five labels need at the default text size. */
const LABELS_WIDTH = 280;

export function ProgressSteps({status}: {status: Exclude<FlightStatus, 'cancelled'>}): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const maxScale = useCardContentWidth() / LABELS_WIDTH;
  const currentIndex = STEP_INDEX_BY_STATUS[status];
  const summary = `Step ${currentIndex + 1} of ${STEP_LABELS.length}: ${STEP_LABELS[currentIndex]}`;
  return (
    <View accessible role="img" aria-label={summary} style={styles.progress}>
      <View style={styles.steps}>
        {STEP_LABELS.map((label, index) => (
          <View key={label} style={styles.step}>
            <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
            {!isLargeText && (
              <AppText
                variant={index === currentIndex ? 'captionStrong' : 'caption'}
                color={index === currentIndex ? 'primary' : 'secondary'}
                align="center"
                maxScale={maxScale}>
                {label}
              </AppText>
            )}
          </View>
        ))}
      </View>
      {isLargeText && (
        <AppText variant="captionStrong" color="primary">
          {summary}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  progress: {gap: 8},
  steps: {flexDirection: 'row', gap: 4},
  step: {flexGrow: 1, gap: 8},
  bar: {height: 6, borderRadius: 3, backgroundColor: theme.border},
  reachedBar: {backgroundColor: theme.tones.primary.fill},
}));
