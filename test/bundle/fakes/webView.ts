/** The web view itself loads nothing. This module receives the app's answer to each load request. */
export function createWebViewFake() {
  const loadDecisions: boolean[] = [];
  const RNCWebViewModule = {
    shouldStartLoadWithLockIdentifier: (shouldStart: boolean) => void loadDecisions.push(shouldStart),
  };
  return { loadDecisions, modules: { RNCWebViewModule } };
}
