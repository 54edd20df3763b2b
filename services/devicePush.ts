import type {Push} from 'services/push';
export function createDevicePush(): Push {
  return {};
}
