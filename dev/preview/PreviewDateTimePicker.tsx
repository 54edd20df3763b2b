import {ActionButton} from 'components/content/ActionButton';
import {BottomSheet} from 'components/content/BottomSheet';
import {type ReactNode, useState} from 'react';
import type {DateTimePickerProps} from 'services/dateTimePicker';
import {CARD_PADDING, CONTROL_RADIUS} from 'theme/metrics';
import {TEXT_VARIANTS} from 'theme/typography';
import {useTheme} from 'theme/useTheme';

// Without a maximum, the browser accepts years of six digits.
const MAX_DATE = '9999-12-31';

/** The browser's own date or time input, in the sheet that holds the native picker on iOS. */
export function PreviewDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const theme = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <input
        aria-label={title}
        type={mode}
        max={mode === 'date' ? MAX_DATE : undefined}
        value={selectedValue}
        onChange={event => setSelectedValue(event.target.value)}
        style={{
          padding: CARD_PADDING,
          border: 'none',
          borderRadius: CONTROL_RADIUS,
          fontFamily: TEXT_VARIANTS.title.fontFamily,
          fontSize: TEXT_VARIANTS.title.fontSize,
          color: theme.text,
          backgroundColor: theme.background,
          colorScheme: theme.isDark ? 'dark' : 'light',
        }}
      />
      <ActionButton
        label="Done"
        isDisabled={selectedValue === ''}
        onPress={() => onConfirm(selectedValue)}
      />
    </BottomSheet>
  );
}
