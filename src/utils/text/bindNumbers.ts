/** Joins each number and separator in `text` to the preceding word, so that no line starts with a symptom's value. */
export function bindNumbers(text: string): string {
  return text.replace(/ (?=[\d·])/g, '\u00a0');
}
