import escapeHtml from 'escape-html';

/** Markup that is safe to embed: a constant, or the result of the `html` tag. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return value instanceof Html ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every value except nested `html` results. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(toMarkup)));
}
