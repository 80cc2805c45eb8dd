import { createTestContext } from '../../../../test/createTestContext';
import { createJournalContext } from '../../JournalContext';
import { type AppLockStatus, createAppLock, SYSTEM_DIALOG_TIMEOUT_MS } from './createAppLock';

const flushPromises = () => new Promise(resolve => setTimeout(resolve, 0));

function startAppLock(initialStatus: AppLockStatus, services = createTestContext()) {
  const context = createJournalContext(services);
  const statuses = [initialStatus];
  const appLock = createAppLock(context, initialStatus, status => statuses.push(status));
  appLock.subscribeToLifecycle();
  const setLifecycleStates = async (...states) => {
    states.forEach(state => context.device.setLifecycleState(state));
    await flushPromises();
  };
  return { services, context, appLock, statuses, setLifecycleStates, promptTitles: context.authenticator.promptTitles };
}

test('createAppLock launched in the background prompts only once the app is active', async () => {
  const services = createTestContext();
  services.device.setLifecycleState('background');
  const { statuses, setLifecycleStates, promptTitles } = startAppLock('locked', services);
  await setLifecycleStates('inactive');
  expect(promptTitles).toEqual([]);
  await setLifecycleStates('active');
  expect(statuses).toEqual(['locked', 'unlocked']);
});

test('createAppLock locks in the background state, and not in the inactive state', async () => {
  const { statuses, setLifecycleStates } = startAppLock('unlocked');
  await setLifecycleStates('inactive', 'active');
  expect(statuses).toEqual(['unlocked']);
  await setLifecycleStates('inactive', 'background');
  expect(statuses).toEqual(['unlocked', 'locked']);
});

test.each([
  [true, 'unlocked'],
  [false, 'locked'],
])(
  'createAppLock does not repeat a prompt that backgrounds the app and resolves to %s',
  async (isOwner, expectedStatus) => {
    const services = createTestContext();
    const authenticateUser = jest.spyOn(services.authenticator, 'authenticateUser').mockImplementation(async () => {
      services.device.setLifecycleState('background');
      return isOwner;
    });
    const { statuses, setLifecycleStates } = startAppLock('locked', services);
    await flushPromises();
    expect(statuses).not.toContain('unlocked');
    await setLifecycleStates('active');
    expect(statuses.at(-1)).toBe(expectedStatus);
    expect(authenticateUser).toHaveBeenCalledTimes(1);
  },
);

test('createAppLock unlocks after the device passcode is removed', async () => {
  const services = createTestContext();
  services.authenticator.hasPasscode.set(false);
  const { statuses } = startAppLock('locked', services);
  await flushPromises();
  expect(statuses).toEqual(['locked', 'unlocked']);
});

describe.each([
  ['authenticator', 'authenticateUser'],
  ['documentPicker', 'pickDocument'],
  ['documentPicker', 'saveDocument'],
  ['notificationScheduler', 'requestPermission'],
  ['photoPicker', 'pickFromLibrary'],
  ['photoPicker', 'requestCameraPermission'],
  ['shareSheet', 'shareFile'],
])('createAppLock while %s.%s is pending', (service, method) => {
  test.each([
    [SYSTEM_DIALOG_TIMEOUT_MS, 'unlocked'],
    [SYSTEM_DIALOG_TIMEOUT_MS + 1, 'locked'],
  ])('after %d ms in the background is %s', async (elapsedMs, expectedStatus) => {
    const { services, context, statuses, setLifecycleStates } = startAppLock('unlocked');
    services.authenticator.shouldSucceed.set(false);
    jest.spyOn(services[service], method).mockReturnValueOnce(new Promise(() => undefined));
    void context[service][method]();
    await setLifecycleStates('background');
    context.clock.advanceTime(elapsedMs);
    await setLifecycleStates('active');
    expect(statuses).toEqual(['unlocked', 'suspended', expectedStatus]);
  });
});
