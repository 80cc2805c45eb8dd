import { formatFssMean, isAtFssReference } from './fss';
import { findNextUnansweredIndex } from './fssAnswers';

test.each([
  [9, '1.00', false],
  [35, '3.89', false],
  [36, '4.00', true],
  [38, '4.22', true],
  [41, '4.56', true],
  [63, '7.00', true],
])('formatFssMean(%i) is %s, and isAtFssReference is %s', (total, expectedMean, isAtReference) => {
  expect(formatFssMean(total)).toBe(expectedMean);
  expect(isAtFssReference(total)).toBe(isAtReference);
});

test('findNextUnansweredIndex returns the next unanswered item, then wraps to a skipped one', () => {
  expect(findNextUnansweredIndex([null, 4, 4, null], 1)).toBe(3);
  expect(findNextUnansweredIndex([null, 4, 4, 4], 3)).toBe(0);
  expect(findNextUnansweredIndex([4, 4, 4, 4], 0)).toBeNull();
});
