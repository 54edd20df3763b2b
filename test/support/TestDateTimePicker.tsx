import {fireEvent, screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';

const PICKER_LABEL = 'Open picker';

export function TestDateTimePicker({value, onConfirm}) {
  return <TextInput aria-label={PICKER_LABEL} value={value} onChangeText={onConfirm} />;
}

/** Confirms "2027-07-15" or "19:20" in the picker that is open. */
export async function pickValue(value) {
  fireEvent.changeText(await screen.findByLabelText(PICKER_LABEL), value);
}
