import {ActionButton, type ButtonAction} from 'components/content/ActionButton';
import {BottomSheet} from 'components/content/BottomSheet';
import {ErrorMessage} from 'components/content/ErrorMessage';
import {AppText} from 'components/text/AppText';
import {getErrorText} from 'network/errors';
import type {ReactNode} from 'react';

interface ConfirmSheetProps {
  title: string;
  text: string;
  action: ButtonAction;
  /** The error of the last attempt. */
  error: Error | null;
  onDismiss: () => void;
}

/** Asks before a destructive action, and stays open when the action fails. */
export function ConfirmSheet({
  title,
  text,
  action,
  error,
  onDismiss,
}: ConfirmSheetProps): ReactNode {
  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <AppText color="secondary">{text}</AppText>
      {error && <ErrorMessage text={getErrorText(error)} />}
      <ActionButton {...action} tone="destructive" />
      <ActionButton label="Cancel" emphasis="plain" onPress={onDismiss} />
    </BottomSheet>
  );
}
