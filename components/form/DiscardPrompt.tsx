import {type NavigationAction, usePreventRemove} from '@react-navigation/native';
import {ConfirmSheet} from 'components/content/ConfirmSheet';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {type ReactNode, useState} from 'react';
import {Keyboard} from 'react-native';

/** Asks before the back control, a swipe or Android's back gesture discards a form's input. */
export function DiscardPrompt({hasUnsavedInput}: {hasUnsavedInput: boolean}): ReactNode {
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function discardInput(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    blockedAction && (
      <ConfirmSheet
        title="Leave without saving?"
        text="What you entered here will be lost."
        action={{label: 'Discard', onPress: () => discardInput(blockedAction)}}
        error={null}
        onDismiss={() => setBlockedAction(null)}
      />
    )
  );
}
