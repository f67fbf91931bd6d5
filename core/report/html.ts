import escapeHtml from 'escape-html';

/** Markup that is safe to embed, because only `html` creates it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = string | number | Html | readonly HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (typeof value !== 'object') return escapeHtml(String(value));
  return 'markup' in value ? value.markup : value.map(toMarkup).join('');
}

/** A template tag that escapes every interpolated string, so a user's text stays text. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(toMarkup)) };
}
