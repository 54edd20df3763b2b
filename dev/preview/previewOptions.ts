import type {AdjustableClock} from 'dev/fakes/adjustableClock';
import type {createFakeBilling} from 'dev/fakes/fakeBilling';
import type {FakeNetwork} from 'dev/fakes/fakeNetwork';
import type {createFakePush} from 'dev/fakes/fakePush';

/** Keys in `localStorage`, which the screenshot script writes before it opens the preview. */
export const PREVIEW_OPTIONS_KEY = 'preview.options';
export const PREVIEW_TOKEN_KEY = 'preview.token';

export interface PreviewOptions {
  apiUrl?: string;
  timeMs?: number;
  fontScale?: number;
  isOnline?: boolean;
}

declare global {
  interface Window {
    /** The preview's fakes, for the browser console and the screenshot script. */
    fakes: {
      billing: ReturnType<typeof createFakeBilling>;
      clock: AdjustableClock;
      network: FakeNetwork;
      push: ReturnType<typeof createFakePush>;
    };
  }
}
