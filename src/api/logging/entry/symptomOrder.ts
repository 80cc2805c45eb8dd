/**
 * Returns the ORDER BY terms that sort the symptoms in `idColumn` by the day of their first entry. Logging a symptom
 * again does not change this order, and a new symptom goes last. It costs one index seek per row.
 */
export function getSymptomOrder(idColumn: string): string {
  return `(SELECT min(local_date) FROM symptom_entry WHERE symptom_id = ${idColumn}) NULLS LAST, ${idColumn}`;
}
