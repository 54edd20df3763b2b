import type {Clock} from 'services/clock';
import type {Push} from 'services/push';
export function createFakePush(clock: Clock): Push {
  clock;
  return {};
}
