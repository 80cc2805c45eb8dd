import type { Authenticator } from '../../src/api/platform/Authenticator';
import { createObservable, type Observable } from '../../src/utils/state/observable';

export interface FakeAuthenticator extends Authenticator {
  hasPasscode: Observable<boolean>;
  shouldSucceed: Observable<boolean>;
  promptTitles: string[];
}

export function createFakeAuthenticator(): FakeAuthenticator {
  const hasPasscode = createObservable(true);
  const shouldSucceed = createObservable(true);
  const promptTitles: string[] = [];
  return {
    hasPasscode,
    shouldSucceed,
    promptTitles,
    isDeviceSecure: async () => hasPasscode.get(),
    async authenticateUser(promptTitle) {
      promptTitles.push(promptTitle);
      return hasPasscode.get() && shouldSucceed.get();
    },
  };
}
