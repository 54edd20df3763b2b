import {ActionButton} from 'components/content/ActionButton';
import {ErrorMessage} from 'components/content/ErrorMessage';
import {DiscardPrompt} from 'components/form/DiscardPrompt';
import {AppText} from 'components/text/AppText';
import type {ReactNode} from 'react';
import {useFormState} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

interface ScheduleFormFooterProps {
  label: string;
  isSaved: boolean;
  onSubmit: () => void;
}

/** The submit button of the surrounding form, its errors, and the prompt that protects its input. */
export function ScheduleFormFooter({label, isSaved, onSubmit}: ScheduleFormFooterProps): ReactNode {
  const {errors, isDirty, isSubmitted, isSubmitting} = useFormState();
  const {root: requestError, ...fieldErrors} = errors;
  return (
    <View style={styles.footer}>
      {requestError?.message !== undefined && <ErrorMessage text={requestError.message} />}
      {isSubmitted && Object.keys(fieldErrors).length > 0 && (
        <AppText variant="detail" color="destructive" align="center">
          Check the marked fields above.
        </AppText>
      )}
      <ActionButton label={label} isBusy={isSubmitting} onPress={onSubmit} />
      <DiscardPrompt hasUnsavedInput={isDirty && !isSaved} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {flexGrow: 1, justifyContent: 'flex-end', gap: 8},
});
