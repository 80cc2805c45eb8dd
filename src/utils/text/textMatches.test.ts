import { createExcerpt, splitAtMatches } from './textMatches';

test('splitAtMatches marks every occurrence, and joins overlapping terms', () => {
  expect(splitAtMatches('Cough, coughing', ['cough', 'ghi'])).toEqual(['', 'Cough', ', ', 'coughi', 'ng']);
});

test('createExcerpt cuts a long note to whole words around each term', () => {
  const filler = 'abcdefghij '.repeat(30);
  expect(createExcerpt(`${filler}médico ${filler}tos`, ['tos', 'medico'])).toBe(
    `… ${'abcdefghij '.repeat(2)}médico ${'abcdefghij '.repeat(5)}… ${'abcdefghij '.repeat(2)}tos`,
  );
});

test('createExcerpt cuts a note without spaces between its emoji', () => {
  expect(createExcerpt(`${'🙂'.repeat(50)}a咳a${'🙂'.repeat(50)}`, ['咳'])).toBe(
    `… ${'🙂'.repeat(14)}a咳a${'🙂'.repeat(29)} …`,
  );
});

test('createExcerpt returns null for a note without a match', () => {
  expect(createExcerpt('After gardening', ['cough'])).toBeNull();
});
