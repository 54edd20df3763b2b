import {act, fireEventAsync, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';

export async function pressControl(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, {name, disabled: false}));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function openAppTab(name) {
  await fireEventAsync.press(await screen.findByLabelText(`${name} tab`));
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Pulls the list of the screen that is on top. */
export async function pullToRefresh() {
  await act(async () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}
