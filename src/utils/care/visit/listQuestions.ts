const LIST_MARKER = /^(\d{1,2}[.)]|[-•*])\s+/;

/** Returns each non-blank line of `questions` without its list marker, because the report numbers them. */
export function listQuestions(questions: string): string[] {
  return questions
    .split(/[\r\n]+/)
    .map(line => line.trim().replace(LIST_MARKER, ''))
    .filter(Boolean);
}
