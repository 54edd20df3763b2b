import {createPersistedStore} from 'stores/createPersistedStore';
import {STORAGE_KEYS} from 'stores/storageKeys';
import type {Account} from 'types/generated/api';
import {z} from 'zod';

const accountSchema = z.custom<Account>(
  value => z.object({id: z.string(), email: z.string()}).safeParse(value).success,
);

export const useSessionStore = createPersistedStore(
  STORAGE_KEYS.session,
  z.object({
    hasSeenWelcome: z.boolean().catch(false),
    /** Null for a guest. */
    account: accountSchema.nullable().catch(null),
    /** The server refused the token. Cached data stays until the user signs in again. */
    isTokenExpired: z.boolean().catch(false),
    /** The token's account until the guest flights are merged into it. The user is still a guest. */
    pendingAccount: accountSchema.nullable().catch(null),
    /** Receipts of payments that the server has neither accepted nor refused. */
    unverifiedReceipts: z.array(z.string()).catch([]),
  }),
);
