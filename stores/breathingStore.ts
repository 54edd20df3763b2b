import {createPersistedStore} from 'stores/createPersistedStore';
import {STORAGE_KEYS} from 'stores/storageKeys';
import {
  BREATHING_PATTERNS,
  MAX_SESSION_MINUTES,
  MIN_SESSION_MINUTES,
} from 'utils/breathing/breathingPhases';
import {z} from 'zod';

const DEFAULT_SESSION_MINUTES = 2;

const patternSchema = z.enum(BREATHING_PATTERNS);
const minutesSchema = z.int().min(MIN_SESSION_MINUTES).max(MAX_SESSION_MINUTES);
const completedSessionSchema = z.object({
  id: z.string(),
  pattern: patternSchema,
  minutes: minutesSchema,
  completedAt: z.iso.datetime(),
});

export type CompletedSession = z.infer<typeof completedSessionSchema>;

export const useBreathingStore = createPersistedStore(
  STORAGE_KEYS.breathing,
  z.object({
    pattern: patternSchema.catch('fourSevenEight'),
    minutes: minutesSchema.catch(DEFAULT_SESSION_MINUTES),
    hasHaptics: z.boolean().catch(true),
    /** Newest first. An invalid entry is dropped without the others. */
    history: z
      .array(completedSessionSchema.nullable().catch(null))
      .transform(sessions => sessions.filter(session => session !== null))
      .catch([]),
  }),
);

/** Idempotent: a session whose `id` is already in the history is not added again. */
export function saveCompletedSession(session: CompletedSession): void {
  const {history} = useBreathingStore.getState();
  if (!history.some(({id}) => id === session.id)) {
    useBreathingStore.setState({history: [session, ...history]});
  }
}
