import fs from 'node:fs';

import type { SqlConnection } from '../../src/api/platform/SqlDatabase';
import { createErrorReporter } from '../../src/api/settings/diagnostics/createErrorReporter';
import type { TestServices } from '../platform/createTestServices';

/** `error` fails one operation. `crash` also fails every later one, so that no cleanup takes effect. */
export type FaultMode = 'error' | 'crash';

interface FaultInjector {
  services: TestServices;
  /** Starts counting operations, and fails the one at `operationIndex`. */
  scheduleFault(operationIndex: number, mode: FaultMode): void;
  /** Returns the name of the first operation that failed, or null if none did. */
  getFailedOperation(): string | null;
  /** Closes every connection, as process termination does, which rolls back an open transaction. */
  closeConnections(): Promise<void>;
}

/** Wraps every database, file, archive and key-value operation of `services`. */
export function injectFaults(services: TestServices): FaultInjector {
  const connections: SqlConnection[] = [];
  let remainingCount = Infinity;
  let isCrash = false;
  let failedOperation: string | null = null;

  function throwIfScheduled(name: string, parameters: unknown[]): void {
    if (remainingCount-- === 0) {
      failedOperation = `${name} ${String(parameters[0] ?? '')}`;
      // An interrupted copy leaves a partial file.
      if (name === 'copyFile') fs.writeFileSync(parameters[1] as string, 'partial');
    } else if (failedOperation === null || !isCrash) {
      return;
    }
    throw new Error(`Injected fault in ${name}`);
  }

  function wrapMethods<Service extends object>(service: Service): Service {
    const methods = Object.entries(service).filter(([, member]) => typeof member === 'function');
    const wrappers = methods.map(([name, method]) => [
      name,
      async (...parameters: unknown[]) => {
        throwIfScheduled(name, parameters);
        return method(...parameters);
      },
    ]);
    return { ...service, ...Object.fromEntries(wrappers) };
  }

  function wrapConnection(connection: SqlConnection): SqlConnection {
    connections.push(connection);
    return wrapMethods(connection);
  }

  const { archiver, clock, keyValueStore, sqlDatabase } = services;
  const fileStore = wrapMethods(services.fileStore);
  return {
    services: {
      ...services,
      archiver: wrapMethods(archiver),
      errorReporter: createErrorReporter({ clock, fileStore }),
      fileStore,
      keyValueStore: wrapMethods(keyValueStore),
      sqlDatabase: wrapMethods({
        ...sqlDatabase,
        openJournal: async () => wrapConnection(await sqlDatabase.openJournal()),
        async openSnapshot(path) {
          const snapshot = await sqlDatabase.openSnapshot(path);
          return wrapMethods({ ...snapshot, connection: wrapConnection(snapshot.connection) });
        },
      }),
    },
    scheduleFault(operationIndex, mode) {
      remainingCount = operationIndex;
      isCrash = mode === 'crash';
    },
    getFailedOperation: () => failedOperation,
    closeConnections: async () => void (await Promise.all(connections.map(connection => connection.close()))),
  };
}
