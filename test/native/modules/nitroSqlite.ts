import BetterSqlite from 'better-sqlite3';

import { sandbox } from '../sandbox';
import { registerHybridObject } from './registry';

const connections = new Map<string, BetterSqlite.Database>();

function getConnection(name: string): BetterSqlite.Database {
  const connection = connections.get(name);
  if (connection === undefined) throw new Error(`${name} is not open`);
  return connection;
}

registerHybridObject('NitroSQLiteOnLoad', { init: jest.fn() });

export const nitroSqliteModule = registerHybridObject('NitroSQLite', {
  open(name: string, location: string) {
    if (connections.has(name)) throw new Error(`Database ${name} is already open.`);
    connections.set(name, new BetterSqlite(`${sandbox.documentDirectory}/${location}/${name}`));
  },

  close(name: string) {
    getConnection(name).close();
    connections.delete(name);
  },

  async executeAsync(name: string, sql: string, parameters: unknown[]) {
    const statement = getConnection(name).prepare(sql);
    const values = parameters.map(value => (Number.isInteger(value) ? BigInt(value as number) : value));
    return statement.reader
      ? { results: statement.all(values), rowsAffected: 0 }
      : { results: [], rowsAffected: statement.run(values).changes };
  },
});
