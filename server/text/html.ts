/** Markup that is safe to send. Only this file makes it. */
class Html {
  constructor(readonly markup: string) {}
}
export type { Html };

export type HtmlPart = Html | string | number | false | null | undefined | readonly HtmlPart[];

function toMarkup(part: HtmlPart): string {
  if (part instanceof Html) return part.markup;
  if (Array.isArray(part)) return part.reduce<string>((markup, each) => markup + toMarkup(each), '');
  if (part === false || part === null || part === undefined) return '';
  return String(part).replace(/[&<>"']/g, (character) => ESCAPES[character] ?? character);
}

const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** A template tag that escapes every value, unless that value is itself made by this tag. */
export function html(template: TemplateStringsArray, ...parts: HtmlPart[]): Html {
  return new Html(template.reduce((markup, next, index) => markup + toMarkup(parts[index - 1]) + next));
}

/** Only for the output of a renderer that escapes its input itself. */
export function alreadyEscaped(markup: string): Html {
  return new Html(markup);
}
