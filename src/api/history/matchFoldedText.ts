import { ACCENT_CLASS, ACCENT_RANGES, foldText, LENGTH_CHANGING_FOLDS } from '../../utils/text/foldText';
import { bindValue, joinWithOr, sql, type SqlFragment, type SqlPart } from './sqlFragments';

/** The blocks that have letter case, precomposed accents or full-width forms. */
const FOLDABLE_RANGES = [
  [0x0021, 0x0b7f],
  [0x10a0, 0x10ff],
  [0x13a0, 0x13ff],
  [0x1c80, 0x1cbf],
  [0x1e00, 0x1fff],
  [0x2100, 0x218f],
  [0x2c00, 0x2cff],
  [0xa640, 0xa7ff],
  [0xfb1d, 0xfb4f],
  [0xff01, 0xff5e],
  [0x104b0, 0x104d3],
  [0x1e900, 0x1e921],
] as const;

function listCharacters(ranges: typeof ACCENT_RANGES): string[] {
  const characters: string[] = [];
  for (const [first, last] of ranges) {
    for (let codePoint = first; codePoint <= last; codePoint++) characters.push(String.fromCodePoint(codePoint));
  }
  return characters;
}

/** Inverts `foldText`. It folds all characters in one call, because each `normalize` is a native call on Hermes. */
function createFoldTables(): { variantsByCharacter: Map<string, string>; accents: string } {
  const characters = listCharacters(FOLDABLE_RANGES);
  const variantsByCharacter = new Map<string, string>();
  foldText(characters.join('\n'))
    .split('\n')
    .forEach((folded, index) => {
      if (folded === characters[index]) return;
      variantsByCharacter.set(folded, `${variantsByCharacter.get(folded) ?? ''}${characters[index]}`);
    });
  return { variantsByCharacter, accents: listCharacters(ACCENT_RANGES).join('') };
}

let foldTables: ReturnType<typeof createFoldTables> | undefined;

/** In a GLOB class, `]` and `-` are literal in the first position, and `^` in any other. */
function toGlobClass(character: string, variants = ''): string {
  if (variants === '') return character;
  return character === '^' ? `[${variants}^]` : `[${character}${variants}]`;
}

function applyFolds(expression: string, folds: readonly [character: string, replacement: string][]): string {
  return folds.reduce((inner, [from, to]) => `replace(${inner}, '${from.replace("'", "''")}', '${to}')`, expression);
}

const ALL_FOLDS = Object.entries(LENGTH_CHANGING_FOLDS);
const ASCII_FOLDS = ALL_FOLDS.filter(([character]) => character <= '~');

function matchSpelling(expression: string, term: string): SqlFragment {
  const { variantsByCharacter, accents } = (foldTables ??= createFoldTables());
  const classes = [...term].map(character => toGlobClass(character, variantsByCharacter.get(character)));
  const pattern = bindValue(`*${classes.join('')}*`);
  const text = applyFolds(expression, ALL_FOLDS);
  // From the cheapest case to the most expensive: ASCII, precomposed accents, then accents that are separate characters.
  // Those are removed one by one, but only from a text that has the term's letters in order.
  return sql`CASE
    WHEN ${expression} = '' THEN FALSE
    WHEN length(${expression}) = octet_length(${expression})
      THEN ${applyFolds(expression, ASCII_FOLDS)} LIKE ${bindValue(`%${term.replace(/[\\%_]/g, '\\$&')}%`)} ESCAPE '\\'
    WHEN ${text} GLOB ${pattern} THEN TRUE
    WHEN ${expression} GLOB '*${ACCENT_CLASS}*' AND ${text} GLOB ${bindValue(`*${classes.join('*')}*`)} THEN (
      WITH RECURSIVE stripped (content, accents) AS (
        SELECT ${text}, ${bindValue(accents)} UNION ALL
        SELECT replace(content, substr(accents, 1, 1), ''), substr(accents, 2) FROM stripped WHERE accents <> '')
      SELECT content GLOB ${pattern} FROM stripped WHERE accents = '')
    ELSE FALSE END`;
}

/**
 * Returns the condition under which `foldText` of the SQL `expression` contains the folded `term`. It reads the stored
 * text itself, so no write, import, restore or migration has an index to keep in step.
 */
export function matchFoldedText(expression: string, term: string): SqlPart {
  // Hangul and voiced kana have a decomposed spelling too.
  return joinWithOr([...new Set([term, term.normalize('NFD')])].map(spelling => matchSpelling(expression, spelling)));
}
