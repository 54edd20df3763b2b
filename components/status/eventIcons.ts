import type {IconName} from 'components/core/Icon';
import type {EventKind} from 'types/generated/api';

export const EVENT_ICONS: Record<EventKind, IconName> = {
  gate: 'enter',
  terminal: 'business',
  delay: 'time',
  cancel: 'calendar-clear',
  board: 'people',
  depart: 'arrow-forward-circle',
  takeoff: 'airplane',
  divert: 'git-branch',
  land: 'location',
  belt: 'briefcase',
};
