import {IconTile} from 'components/content/IconTile';
import type {IconName} from 'components/core/Icon';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from 'theme/colors';
import {TILE_RADIUS} from 'theme/metrics';
import {BAR_MAX_FONT_SCALE} from 'theme/typography';
import {createThemedStyles} from 'theme/useTheme';

export interface PreviewStep {
  label: string;
  icon: IconName;
  tone?: Tone;
}

interface FeaturePreviewProps {
  steps: PreviewStep[];
  hasConnector?: boolean;
}

/** Illustrates a locked feature with no values, which could be mistaken for the flight's own. */
export function FeaturePreview({steps, hasConnector}: FeaturePreviewProps): ReactNode {
  const styles = useStyles();
  const inset = `${50 / steps.length}%` as const;
  return (
    <View aria-hidden style={styles.preview}>
      {hasConnector && <View style={[styles.connector, {left: inset, right: inset}]} />}
      {steps.map(({label, icon, tone}) => (
        <View key={label} style={styles.step}>
          <IconTile icon={icon} tone={tone} />
          <AppText
            variant="captionStrong"
            color="secondary"
            align="center"
            maxScale={BAR_MAX_FONT_SCALE}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  preview: {
    flexDirection: 'row',
    paddingVertical: 16,
    borderRadius: TILE_RADIUS,
    backgroundColor: theme.background,
  },
  connector: {
    position: 'absolute',
    top: 35,
    height: 2,
    backgroundColor: theme.tones.neutral.fill,
    opacity: 0.5,
  },
  step: {flex: 1, alignItems: 'center', gap: 6},
}));
