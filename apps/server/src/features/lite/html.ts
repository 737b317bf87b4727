import escapeHtml from 'escape-html';

/** Markup that is safe to send. Only the `html` tag makes it. */
class Html {
  constructor(readonly markup: string) {}
}
export type { Html };

/** Nothing is written for `false`, null and undefined, so that conditions can stand inline. */
export type Content = Html | string | number | false | null | undefined | readonly Content[];

function toMarkup(content: Content): string {
  if (content instanceof Html) return content.markup;
  if (typeof content === 'string' || typeof content === 'number') return escapeHtml(`${content}`);
  return content ? content.map(toMarkup).join('') : '';
}

/** Escapes every value, for text and for quoted attributes. The source's indentation is dropped. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
  const markup = parts.map((part, at) => part.replace(/\n\s*/g, '\n') + toMarkup(values[at]));
  return new Html(markup.join(''));
}
