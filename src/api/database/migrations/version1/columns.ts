export function defineDateColumn(name: string): string {
  return `${name} TEXT CHECK (${name} IS date(${name}))`;
}

export const RECORD_COLUMNS = `
  id TEXT NOT NULL PRIMARY KEY,
  updated_at INTEGER NOT NULL`;

export const TIMED_RECORD_COLUMNS = `${RECORD_COLUMNS},
  occurred_at INTEGER NOT NULL,
  utc_offset_minutes INTEGER NOT NULL CHECK (utc_offset_minutes BETWEEN -1080 AND 1080),
  ${defineDateColumn('local_date')} NOT NULL`;

export const CATALOG_COLUMNS = `${RECORD_COLUMNS},
  name TEXT NOT NULL CHECK (name <> ''),
  name_key TEXT NOT NULL UNIQUE,
  is_custom INTEGER NOT NULL DEFAULT 0 CHECK (is_custom IN (0, 1)),
  is_hidden INTEGER NOT NULL DEFAULT 0 CHECK (is_hidden IN (0, 1))`;

export const SOURCE_COLUMN = `source TEXT NOT NULL CHECK (source IN ('phone', 'watch', 'import'))`;

/** Returns the statement that inserts the built-in `names` into `table`. `Joint pain` gets the id `joint-pain`. */
export function createSeedStatement(table: string, names: readonly string[]): string {
  return `INSERT INTO ${table} (id, updated_at, name, name_key)
    SELECT replace(lower(value), ' ', '-'), 0, value, lower(value) FROM json_each('${JSON.stringify(names)}')`;
}
