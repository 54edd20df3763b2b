import {TextInput} from 'react-native';

export const PICKER_LABEL = 'Open picker';

export function TestDateTimePicker({value, onConfirm}) {
  return <TextInput aria-label={PICKER_LABEL} value={value} onChangeText={onConfirm} />;
}
