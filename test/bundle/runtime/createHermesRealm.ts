import vm from 'node:vm';

import hermesBuiltIns from './hermesBuiltIns.json';

export type Realm = typeof globalThis & Record<string, unknown>;

interface SystemTime {
  getNow(): number;
  getTimeZone(): string;
}

/** Deletes every property that hermesBuiltIns.json does not list for its owner. */
function removeMissingBuiltIns(realm: Realm): void {
  // Before Node 22, the prototype of all iterators has no global name.
  vm.runInContext('globalThis.Iterator ??= { prototype: [].values().__proto__.__proto__ }', realm);
  for (const [ownerPath, names] of Object.entries(hermesBuiltIns)) {
    const owner: object = vm.runInContext(ownerPath, realm);
    const presentNames = names.split(' ');
    for (const name of Object.getOwnPropertyNames(owner)) {
      if (!presentNames.includes(name)) Reflect.deleteProperty(owner, name);
    }
  }
}

/**
 * Returns a V8 realm that has only the built-ins of Hermes and its own microtask queue. As on Hermes, `Date` keeps
 * the time zone of the launch, and `Intl` reads the system's whenever a formatter is constructed.
 */
export function createHermesRealm({ getNow, getTimeZone }: SystemTime): Realm {
  process.env.TZ = getTimeZone();
  const realm = vm.createContext(vm.constants.DONT_CONTEXTIFY, { microtaskMode: 'afterEvaluate' }) as Realm;
  removeMissingBuiltIns(realm);
  realm.Date.now = () => Math.floor(getNow());
  return Object.assign(realm, {
    atob,
    btoa,
    Date: new Proxy(realm.Date, {
      construct: (target, values, newTarget) =>
        Reflect.construct(
          target,
          values.length > 0 ? values : [target.now()],
          newTarget === realm.Date ? target : newTarget,
        ),
    }),
    Intl: {
      Collator: Intl.Collator,
      NumberFormat: Intl.NumberFormat,
      DateTimeFormat: function (locale?: string, options?: Intl.DateTimeFormatOptions) {
        return new Intl.DateTimeFormat(locale, { timeZone: getTimeZone(), ...options });
      },
    },
    TextEncoder: class extends TextEncoder {
      override encode(text?: string) {
        return new realm.Uint8Array(super.encode(text));
      }
    },
  });
}
