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

export function joinParts(parts: readonly SqlPart[], separator: string): SqlFragment {
  return {
    text: parts.map(part => (typeof part === 'string' ? part : part.text)).join(separator),
    parameters: parts.flatMap(part => (typeof part === 'string' ? [] : part.parameters)),
  };
}

export function sql(texts: TemplateStringsArray, ...parts: SqlPart[]): SqlFragment {
  return joinParts(
    texts.flatMap((text, index) => [text, parts[index] ?? '']),
    '',
  );
}

export function joinWithAnd(conditions: readonly SqlPart[]): SqlPart {
  return conditions.length === 0 ? 'TRUE' : sql`(${joinParts(conditions, ' AND ')})`;
}

export function joinWithOr(conditions: readonly SqlPart[]): SqlPart {
  return conditions.length === 0 ? 'FALSE' : sql`(${joinParts(conditions, ' OR ')})`;
}
