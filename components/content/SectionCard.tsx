import type {ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {CARD_GAP, CARD_PADDING, CARD_RADIUS} from 'theme/metrics';
import {createThemedStyles} from 'theme/useTheme';

export function SectionCard({style, ...viewProps}: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles(theme => ({
  card: {
    padding: CARD_PADDING,
    gap: CARD_GAP,
    borderRadius: CARD_RADIUS,
    backgroundColor: theme.surface,
    boxShadow: theme.cardShadow,
  },
}));
