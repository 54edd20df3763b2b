import type {NotificationKind} from 'types/generated/api';

export const NOTIFICATION_KIND_ORDER = ['preflight', 'reminder', 'landed', 'alert'] as const;

export const NOTIFICATION_KINDS = {
  preflight: {
    icon: 'document-text',
    tone: 'primary',
    title: 'Preflight report',
    subtitle: '3 hours before departure',
  },
  reminder: {
    icon: 'alarm',
    tone: 'primary',
    title: 'Departure reminder',
    subtitle: '2 hours before departure',
  },
  landed: {icon: 'happy', tone: 'smooth', title: 'Welcome on landing', subtitle: 'When you arrive'},
  alert: {
    icon: 'flash',
    tone: 'rough',
    title: 'Live alerts',
    subtitle: 'Gate changes, delays, cancellations',
  },
} as const satisfies Record<NotificationKind, object>;
