import {SectionCard} from 'components/content/SectionCard';
import {OverlineText} from 'components/text/OverlineText';
import type {ReactNode} from 'react';
import {createThemedStyles} from 'theme/useTheme';

interface FieldFrameProps {
  label: string;
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

/** The card around a field's value, with its visible label. */
export function FieldFrame({label, isFocused, isInvalid, children}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <SectionCard style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]}>
      <OverlineText aria-hidden>{label}</OverlineText>
      {children}
    </SectionCard>
  );
}

const useStyles = createThemedStyles(theme => ({
  frame: {
    gap: 0,
    paddingHorizontal: 14,
    paddingTop: 12,
    paddingBottom: 6,
    borderWidth: 2,
    borderColor: theme.surface,
  },
  focused: {borderColor: theme.tones.primary.fill},
  invalid: {borderColor: theme.tones.destructive.fill},
}));
