import {ActionButton, type ButtonAction} from 'components/content/ActionButton';
import {ErrorMessage} from 'components/content/ErrorMessage';
import {AppText} from 'components/text/AppText';
import {getErrorText} from 'network/errors';
import type {ReactNode} from 'react';

export interface ConfirmPromptProps {
  text: string;
  action: ButtonAction;
  /** The error of the last attempt. */
  error: Error | null;
  onDismiss: () => void;
}

/** The body of a sheet that asks before a destructive action. */
export function ConfirmPrompt({text, action, error, onDismiss}: ConfirmPromptProps): ReactNode {
  return (
    <>
      <AppText color="secondary">{text}</AppText>
      {error && <ErrorMessage text={getErrorText(error)} />}
      <ActionButton {...action} tone="destructive" />
      <ActionButton label="Cancel" emphasis="plain" onPress={onDismiss} />
    </>
  );
}
