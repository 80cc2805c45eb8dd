import type { SqlValue } from '../platform/SqlDatabase';

export interface SqlFragment {
  text: string;
  parameters: readonly SqlValue[];
}

/** A string is SQL text from the code. A value enters a fragment only through `bindValue`. */
export type SqlPart = SqlFragment | string;

export function bindValue(value: SqlValue): SqlFragment {
  return { text: '?', parameters: [value] };
}

/** Concatenates `parts`, each preceded by the text at its index. `texts` can have one more item, which goes last. */
export function sql(texts: readonly string[], ...parts: readonly SqlPart[]): SqlFragment {
  let text = '';
  const parameters: SqlValue[] = [];
  for (let index = 0; index < texts.length; index++) {
    const part = parts[index] ?? '';
    text += `${texts[index]}${typeof part === 'string' ? part : part.text}`;
    if (typeof part !== 'string') parameters.push(...part.parameters);
  }
  return { text, parameters };
}

export function joinParts(parts: readonly SqlPart[], separator: string): SqlFragment {
  return sql(
    parts.map((_part, index) => (index === 0 ? '' : separator)),
    ...parts,
  );
}

export function joinWithAnd(conditions: readonly SqlPart[]): SqlPart {
  return conditions.length === 0 ? 'TRUE' : sql`(${joinParts(conditions, ' AND ')})`;
}

export function joinWithOr(conditions: readonly SqlPart[]): SqlPart {
  return conditions.length === 0 ? 'FALSE' : sql`(${joinParts(conditions, ' OR ')})`;
}
