import { type Block, buildParagraph, type OptionalBlock, stackBlocks } from './blocks';
import { markup } from './markup';
import type { ReportContext } from './reportContext';
import { BODY_FONT, LIST_INDENT } from './styles';
import { estimateLineCount } from './textMetrics';

export function buildQuestionList(
  { page }: ReportContext,
  questions: readonly string[],
  firstNumber: number,
): Block | null {
  if (questions.length === 0) return null;
  const lineCount = questions.reduce(
    (total, question) => total + estimateLineCount(question, BODY_FONT.size, page.width - LIST_INDENT),
    0,
  );
  return {
    ...markup`<ol start="${firstNumber}">${questions.map(question => markup`<li>${question}</li>`)}</ol>`,
    height: lineCount * BODY_FONT.lineHeight,
  };
}

/** The first `visibleCount` of `questions`, under a heading that says how many more follow. */
export function buildQuestionBlock(
  context: ReportContext,
  questions: readonly string[],
  visibleCount: number,
): OptionalBlock {
  if (questions.length === 0) return null;
  const remainder =
    visibleCount < questions.length ? `(${visibleCount} of ${questions.length}, continued on page 2)` : '';
  return stackBlocks([
    buildParagraph('Questions for this visit', remainder, context.page.width),
    buildQuestionList(context, questions.slice(0, visibleCount), 1),
  ]);
}
