/** The column that refers to each catalog in schema 1. */
const REFERENCES = {
  symptom: { table: 'symptom_entry', column: 'symptom_id' },
  test_measure: { table: 'test_result', column: 'measure_id' },
};

/**
 * Returns the statements that add the built-in items `namesById` to `catalog`. A custom item of the same name is
 * replaced: its records move to the built-in item, and its id becomes an alias. Names must be ASCII, without quotes.
 */
export function createBuiltInStatements(catalog: keyof typeof REFERENCES, namesById: Record<string, string>): string[] {
  const { table, column } = REFERENCES[catalog];
  const builtInItems = `json_each('${JSON.stringify(namesById)}')`;
  const aliases = `catalog_alias WHERE table_name = '${catalog}'`;
  return [
    `INSERT INTO catalog_alias (table_name, id, item_id, updated_at)
     SELECT '${catalog}', item.id, key, updated_at FROM ${builtInItems} JOIN ${catalog} AS item ON name_key = lower(value)
     WHERE item.id <> key`,
    `UPDATE ${table} SET ${column} = item_id FROM ${aliases} AND catalog_alias.id = ${column}`,
    `DELETE FROM ${catalog} WHERE id IN (SELECT id FROM ${aliases})`,
    `INSERT OR REPLACE INTO ${catalog} (id, updated_at, name, name_key)
     SELECT key, 0, value, lower(value) FROM ${builtInItems}`,
  ];
}

export const CATALOG_CHANGES = [
  // `id` is the former id of the item `item_id`, and `updated_at` is the last version that had that id.
  `CREATE TABLE catalog_alias (
    table_name TEXT NOT NULL,
    id TEXT NOT NULL,
    item_id TEXT NOT NULL CHECK (item_id <> id),
    updated_at INTEGER NOT NULL,
    PRIMARY KEY (table_name, id)
  ) STRICT, WITHOUT ROWID`,
  ...createBuiltInStatements('symptom', {
    nausea: 'Nausea',
    'mouth-sores': 'Mouth sores',
    'weight-gain': 'Weight gain',
    stiffness: 'Stiffness',
    dizziness: 'Dizziness',
    fainting: 'Fainting',
  }),
  `UPDATE entry_draft SET content = json_set(content, '$.symptomId', item_id)
   FROM catalog_alias WHERE table_name = 'symptom' AND id = content ->> '$.symptomId'`,
];
