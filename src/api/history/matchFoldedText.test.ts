import fc from 'fast-check';

import { createTestContext } from '../../../test/createTestContext';
import { foldText } from '../../utils/text/foldText';
import { splitAtMatches } from '../../utils/text/textMatches';
import { matchFoldedText } from './matchFoldedText';
import { bindValue, sql } from './sqlFragments';

async function isMatch(database, note, term) {
  const { text, parameters } =
    sql`SELECT 1 FROM (SELECT ${bindValue(note)} AS note) WHERE ${matchFoldedText('note', term)}`;
  return (await database.queryRow(text, parameters)) !== null;
}

test.each([
  ['medico', 'médico'],
  ['MÉDICO', 'me\u0301dico'],
  ["couldn't", 'couldn’t'],
  ['couldnt', 'Couldn`t'],
  ['fusse', 'FÜẞE'],
  ['coeur', 'Cœur'],
  ['bol glowy', 'Ból GŁOWY'],
  ['dau dau', 'Đau đầu'],
  ['agrisi', 'AĞRISI'],
  ['istahsizlik', 'İştahsızlık'],
  ['βηχασ', 'Βήχας'],
  ['легкие', 'ЛЁГКИЕ'],
  ["м'язи", 'мʼязи'],
  ['כאב', 'כְּאֵב'],
  ['الم', 'أَلَمٌ'],
  ['خستگي', 'خستگی'],
  ['जुकाम', '\u095bुकाम'],
  ['기침', '기침'.normalize('NFD')],
  ['ct', 'ＣＴ'],
])('matchFoldedText and splitAtMatches find "%s" and "%s" in each other', async (first, second) => {
  const { database } = createTestContext();
  for (const [typedText, storedText] of [
    [first, second],
    [second, first],
  ]) {
    expect(await isMatch(database, `1 ${storedText}.`, foldText(typedText))).toBe(true);
    expect(splitAtMatches(`1 ${storedText}.`, [foldText(typedText)])).toEqual(['1 ', storedText, '.']);
  }
});

test.each([
  ['कम', 'काम'],
  ['かん', 'がん'],
  ['_', 'a'],
  ['a%c', 'abc'],
  ['é?', 'éa'],
  ['é*c', 'ébc'],
  ['[a-c]', 'é b'],
  ['ac', 'a\u0301bc'],
])('matchFoldedText does not find "%s" in "%s"', async (typedText, note) => {
  expect(await isMatch(createTestContext().database, note, foldText(typedText))).toBe(false);
});

test('matchFoldedText agrees with foldText on any text of letters, accents and pattern syntax', async () => {
  const { database } = createTestContext();
  const unit = fc.constantFrom(..."aAáEésSßæıİσςЁе\u0301\u064e'’%_\\*?[]^-＾］🙂 ");
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), fc.string({ unit, maxLength: 2 }), async (note, typedText) => {
      const term = foldText(typedText);
      fc.pre(term !== '');
      expect(await isMatch(database, note, term)).toBe(foldText(note).includes(term));
    }),
    { seed: 3, numRuns: 3000 },
  );
});
