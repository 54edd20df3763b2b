import {ErrorMessage} from 'components/content/ErrorMessage';
import {PressableArea} from 'components/core/PressableArea';
import {FieldFrame} from 'components/form/FieldFrame';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

export interface PickerFieldProps {
  label: string;
  valueText: string | null;
  /** A small mark after the value, such as "+1". */
  valueSuffix?: string;
  placeholder: string;
  caption: string;
  errorText?: string;
  onPress: () => void;
}

/** A field whose value is chosen in a picker instead of typed. */
export function PickerField({
  label,
  valueText,
  valueSuffix,
  placeholder,
  caption,
  errorText,
  onPress,
}: PickerFieldProps): ReactNode {
  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={styles.field}>
      <PressableArea
        aria-label={label}
        aria-valuetext={[valueText ?? 'Not set', valueSuffix, caption].filter(Boolean).join(', ')}
        onPress={handlePress}>
        <FieldFrame label={label} isInvalid={errorText !== undefined}>
          <View style={styles.value}>
            <AppText variant="title" color={valueText === null ? 'primary' : 'default'}>
              {valueText ?? placeholder}
              {valueSuffix !== undefined && (
                <AppText variant="detailStrong" color="secondary">{` ${valueSuffix}`}</AppText>
              )}
            </AppText>
            <AppText variant="detail" color="secondary" numberOfLines={1}>
              {caption}
            </AppText>
          </View>
        </FieldFrame>
      </PressableArea>
      {errorText !== undefined && <ErrorMessage text={errorText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  value: {paddingTop: 4, paddingBottom: 6},
});
