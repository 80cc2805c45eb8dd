import { createNoOpMethods, EVENT_EMITTER_METHODS } from '../runtime/nativeBindings';
import type { OperatingSystem } from './OperatingSystem';

interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string> | [string, string][];
  data: { string?: string };
}

/** The native half of XMLHttpRequest. It forwards requests to the loopback address, and fails the run for any other. */
export function createNetworkingFake(system: OperatingSystem) {
  const state = { requestedUrls: [] as string[] };

  async function forwardRequest(id: number, { method, url, headers, data }: NativeRequest): Promise<void> {
    state.requestedUrls.push(url);
    if (new URL(url).hostname !== '127.0.0.1') return system.runtime?.recordFailure(`The app requested ${url}`);
    try {
      const response = await fetch(url, { method, headers: structuredClone(headers), body: data.string });
      system.emitEvent('didReceiveNetworkResponse', [id, response.status, Object.fromEntries(response.headers), url]);
      system.emitEvent('didReceiveNetworkData', [id, await response.text()]);
      system.emitEvent('didCompleteNetworkResponse', [id, null, false]);
    } catch (error) {
      system.emitEvent('didCompleteNetworkResponse', [id, String(error), false]);
    }
  }

  function startRequest(id: number, request: NativeRequest): void {
    // The delay lets XMLHttpRequest receive `id` before the first event.
    system.eventLoop.scheduleTask(() => void system.eventLoop.trackOperation(forwardRequest(id, request)), 1);
  }

  let requestCount = 0;
  const sendRequest = system.isIos
    ? (request: NativeRequest, onCreated: (id: number) => void) => {
        onCreated(++requestCount);
        startRequest(requestCount, request);
      }
    : (method: string, url: string, id: number, headers: [string, string][], data: NativeRequest['data']) =>
        startRequest(id, { method, url, headers, data });

  const modules = { Networking: { ...EVENT_EMITTER_METHODS, ...createNoOpMethods('abortRequest'), sendRequest } };
  return Object.assign(state, { modules });
}
