export const IMPORT_CHANGES = [
  // `name_hash` is the hash of a symptom's name in a file, as in the ids of its entries.
  `CREATE TABLE import_match (
    name_hash TEXT NOT NULL PRIMARY KEY,
    updated_at INTEGER NOT NULL,
    symptom_id TEXT NOT NULL REFERENCES symptom (id) ON DELETE CASCADE,
    organ_ids TEXT NOT NULL CHECK (json_valid(organ_ids))
  ) STRICT, WITHOUT ROWID`,

  // Schema 1 kept no matches, but an unedited entry still shows the one that its name had. An organ counts as part of
  // the match if all entries of the name have it.
  `WITH entry AS MATERIALIZED (
     SELECT id, substr(id, 15, 17) AS name_hash, symptom_id, created_at FROM symptom_entry
     WHERE source = 'import' AND updated_at = 0 AND substr(id, 15, 1) = '8'
   ), name AS MATERIALIZED (
     SELECT name_hash, symptom_id, max(created_at) AS imported_at, count(*) AS entry_count FROM entry GROUP BY 1, 2
   ), name_organ AS MATERIALIZED (
     SELECT name_hash, symptom_id, organ_id, count(*) AS entry_count
     FROM entry JOIN entry_organ ON entry_id = id WHERE organ_id IS NOT NULL GROUP BY 1, 2, 3
   )
   INSERT OR REPLACE INTO import_match (name_hash, updated_at, symptom_id, organ_ids)
   SELECT name_hash, imported_at, symptom_id,
     json_group_array(organ_id ORDER BY organ_id) FILTER (WHERE organ_id IS NOT NULL)
   FROM name LEFT JOIN name_organ USING (name_hash, symptom_id, entry_count)
   GROUP BY name_hash, symptom_id ORDER BY imported_at, symptom_id`,

  // `header_hash` identifies a set of column names, and `content` holds the user's choices for it.
  `CREATE TABLE import_mapping (
    header_hash TEXT NOT NULL PRIMARY KEY,
    updated_at INTEGER NOT NULL,
    content TEXT NOT NULL CHECK (json_valid(content))
  ) STRICT`,
];
