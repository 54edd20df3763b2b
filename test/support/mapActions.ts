import {act, screen} from '@testing-library/react-native';
import {TRACK_INSET} from 'components/map/MapScrubber';
import {Dimensions} from 'react-native';

export function findScrubber() {
  return screen.findByRole('adjustable', {name: 'Time in the flight'});
}

/** Touches the start of the scrubber and moves to `share` of its length, without letting go. */
export async function dragScrubberTo(share) {
  const {props} = await findScrubber();
  const trackWidth = Dimensions.get('window').width - 2 * TRACK_INSET;
  await act(async () => {
    props.onResponderGrant({nativeEvent: {pageX: TRACK_INSET, locationX: TRACK_INSET}});
    props.onResponderMove({nativeEvent: {pageX: TRACK_INSET + share * trackWidth}});
  });
}
