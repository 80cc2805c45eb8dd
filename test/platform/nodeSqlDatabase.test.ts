import fs from 'node:fs';

import { createTestContext } from '../createTestContext';

const isPhoneBuild = Boolean(process.env.FIRN_SQLITE_ADDON);

test('createNodeSqlDatabase binds a whole number as INTEGER, as the phone does', async () => {
  expect(
    await createTestContext().database.queryRow('SELECT typeof(?) AS whole, typeof(?) AS fractional', [5, 2.5]),
  ).toEqual({ whole: 'integer', fractional: 'real' });
});

test(`createNodeSqlDatabase runs the SQLite of ${isPhoneBuild ? 'nitro-sqlite' : 'better-sqlite3'}`, async () => {
  const directory = isPhoneBuild ? 'react-native-nitro-sqlite/cpp/sqlite' : 'better-sqlite3/deps/sqlite3';
  const [, version] = /SQLITE_VERSION +"(.+)"/.exec(fs.readFileSync(`node_modules/${directory}/sqlite3.h`, 'utf8'));
  expect(
    await createTestContext().database.queryRow(
      `SELECT sqlite_version() AS version, sqlite_compileoption_used('USE_ALLOCA') AS hasPhoneFlags`,
    ),
  ).toEqual({ version, hasPhoneFlags: Number(isPhoneBuild) });
});
