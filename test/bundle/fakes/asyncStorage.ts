import type { OperatingSystem } from './OperatingSystem';

/** Keys are `database/key`. */
export function createAsyncStorageFake({ sandbox }: OperatingSystem) {
  const values = new Map<string, string>();
  const modules = {
    RNAsyncStorage: {
      getKeys: async (database: string) =>
        [...values.keys()].filter(key => key.startsWith(`${database}/`)).map(key => key.slice(database.length + 1)),
      getValues: async (database: string, keys: string[]) =>
        keys.map(key => ({ key, value: values.get(`${database}/${key}`) ?? null })),
      async setValues(database: string, entries: { key: string; value: string }[]) {
        sandbox.assertFreeSpace();
        entries.forEach(({ key, value }) => values.set(`${database}/${key}`, value));
      },
      removeValues: async (database: string, keys: string[]) =>
        keys.forEach(key => values.delete(`${database}/${key}`)),
    },
  };
  return { values, modules };
}
