import {BottomSheet} from 'components/content/BottomSheet';
import {ConfirmPrompt, type ConfirmPromptProps} from 'components/content/ConfirmPrompt';
import type {ReactNode} from 'react';

interface ConfirmSheetProps extends ConfirmPromptProps {
  title: string;
}

/** Asks before a destructive action, and stays open when the action fails. */
export function ConfirmSheet({title, ...promptProps}: ConfirmSheetProps): ReactNode {
  return (
    <BottomSheet title={title} onDismiss={promptProps.onDismiss}>
      <ConfirmPrompt {...promptProps} />
    </BottomSheet>
  );
}
