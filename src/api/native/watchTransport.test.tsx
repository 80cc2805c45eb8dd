import { setImmediate as flushPromises } from 'node:timers/promises';

import { DeviceEventEmitter } from 'react-native';

import { installWatchApp, receiveUserInfo, watchSession } from '../../../test/native/modules/watchConnectivity';
import { isIos } from '../../../test/native/sandbox';
import { createWatchTransport } from './watchTransport';

const context = { recentSymptoms: [{ id: 'cough', name: 'Cough' }] };

beforeEach(() => {
  DeviceEventEmitter.removeAllListeners();
  Object.assign(watchSession, { isPaired: false, isWatchAppInstalled: false, applicationContext: null });
});

if (isIos) {
  test('delivers messages that arrive before the library loads, before subscription and after it', async () => {
    receiveUserInfo({ value: 1 });
    const transport = createWatchTransport();
    await flushPromises();
    receiveUserInfo({ value: 2 });

    const messages: unknown[] = [];
    transport.subscribeToMessages(batch => messages.push(...batch));
    receiveUserInfo({ value: 3 });
    expect(messages).toEqual([{ value: 1 }, { value: 2 }, { value: 3 }]);
  });

  test('sends an acknowledgement as queued user info', async () => {
    createWatchTransport().sendAcknowledgement({ ackedUuids: ['uuid'] });
    await flushPromises();
    expect(watchSession.transferUserInfo).toHaveBeenCalledWith({ ackedUuids: ['uuid'] });
  });

  test('publishes the context again when the watch app becomes available', async () => {
    createWatchTransport().publishContext(context);
    await flushPromises();
    expect(watchSession.applicationContext).toBeNull();

    installWatchApp();
    await flushPromises();
    expect(watchSession.applicationContext).toEqual(context);
  });

  test('reports the pairing status and its changes', async () => {
    const transport = createWatchTransport();
    const listener = jest.fn();
    transport.subscribeToStatus(listener);

    expect(await transport.getStatus()).toBe('not-paired');
    watchSession.isPaired = true;
    expect(await transport.getStatus()).toBe('not-installed');
    installWatchApp();
    expect(await transport.getStatus()).toBe('ready');
    expect(listener).toHaveBeenCalledTimes(1);
  });
} else {
  test('works without the native module', async () => {
    const transport = createWatchTransport();
    transport.subscribeToMessages(jest.fn())();
    transport.publishContext(context);
    expect(await transport.getStatus()).toBe('unsupported');
  });
}
