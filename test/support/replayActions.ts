import {fireEventAsync, screen} from '@testing-library/react-native';
import {getAnimatedStyle} from 'react-native-reanimated';

/** Reports the layout that a phone would, without which the replay draws no globe. */
export async function layOutReplay() {
  await fireEventAsync(await screen.findByRole('img', {name: /plane on a globe/}), 'layout', {
    nativeEvent: {layout: {x: 0, y: 100, width: 390, height: 520}},
  });
}

export function getPlaneX() {
  const plane = screen.getByTestId('replay-plane', {includeHiddenElements: true});
  return getAnimatedStyle(plane).transform[0].translateX;
}
