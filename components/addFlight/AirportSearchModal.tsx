import {AirportResults} from 'components/addFlight/AirportResults';
import {IconControl} from 'components/core/IconControl';
import {ScreenFrame} from 'components/core/ScreenFrame';
import {ScrollPage} from 'components/core/ScrollPage';
import {TabTitleBar} from 'components/core/TabTitleBar';
import {LabeledInput} from 'components/form/LabeledInput';
import {type ReactNode, useRef, useState} from 'react';
import {Modal, Platform, StyleSheet, type TextInput, useWindowDimensions, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {PAGE_PADDING} from 'theme/metrics';
import type {Airport} from 'types/generated/api';

const MAX_SEARCH_TEXT_LENGTH = 100;
// Android reports the keyboard of the app's window, and a modal is a separate window. So the
// results reserve a keyboard's height instead of waiting for the event.
const KEYBOARD_HEIGHT_FRACTION = 0.45;

interface AirportSearchModalProps {
  title: string;
  onSelect: (airport: Airport) => void;
  onDismiss: () => void;
}

/** A full-screen airport search that is open while it is mounted. */
export function AirportSearchModal({
  title,
  onSelect,
  onDismiss,
}: AirportSearchModalProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const isMotionReduced = useReducedMotion();
  const keyboardHeight = useWindowDimensions().height * KEYBOARD_HEIGHT_FRACTION;
  const [text, setText] = useState('');
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'fade' : 'slide'}
      // Android opens no keyboard for an input that takes the focus before its modal is shown.
      onShow={() => inputRef.current?.focus()}
      onRequestClose={onDismiss}>
      <ScreenFrame>
        <TabTitleBar
          title={title}
          action={<IconControl icon="close" label="Close" onPress={onDismiss} />}
        />
        <View style={styles.input}>
          <LabeledInput
            ref={inputRef}
            label="City, airport or code"
            value={text}
            onChangeText={setText}
            maxLength={MAX_SEARCH_TEXT_LENGTH}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="search"
          />
        </View>
        <ScrollPage
          keyboardDismissMode="on-drag"
          contentContainerStyle={Platform.OS === 'android' && {paddingBottom: keyboardHeight}}>
          <AirportResults text={text.trim()} onSelect={onSelect} />
        </ScrollPage>
      </ScreenFrame>
    </Modal>
  );
}

const styles = StyleSheet.create({
  input: {paddingHorizontal: PAGE_PADDING, paddingTop: 8, paddingBottom: 4},
});
