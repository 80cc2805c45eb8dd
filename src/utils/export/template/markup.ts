import escapeHtml from 'escape-html';

/** HTML that is safe to insert as it is. Every plain string is text, and is escaped. */
export interface Markup {
  readonly html: string;
}

export type Content = Markup | string | number | false | null | undefined | Content[];

function serializeContent(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  // Unlike `join`, concatenation does not copy each photo's data at every level of nesting.
  if (Array.isArray(content)) return content.reduce<string>((html, part) => html + serializeContent(part), '');
  return typeof content === 'object' ? content.html : escapeHtml(String(content));
}

/** A template tag that escapes each interpolated value unless it is Markup. */
export function markup(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return { html: literals.reduce((html, literal, index) => html + serializeContent(values[index - 1]) + literal) };
}

/** `html` must come from code that has already escaped all user text in it. */
export function trustMarkup(html: string): Markup {
  return { html };
}

/** Returns null if there are no `parts`. */
export function joinMarkup(parts: Markup[]): Markup | null {
  return parts.length > 0 ? markup`${parts}` : null;
}
