import { html, type Html, type SectionRow } from '@aydede/core/report';
import { i18n } from '@/locales/i18n';

export const t = i18n.getFixedT(null, 'report');

export function renderSection(title: string, content: Html | Html[]): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

/** The text is clamped to `lineCount` lines, which bounds the height of the page. */
export function renderRow({ text, value, lineCount = 1 }: SectionRow & { lineCount?: number }) {
  return html`<div class="row item">
    <span class="clamped" style="-webkit-line-clamp: ${lineCount}">${text}</span>
    <span class="value">${value}</span>
  </div>`;
}

export function renderNote(text: string): Html {
  return html`<p class="note">${text}</p>`;
}

export function renderColumns(columns: (Html | Html[])[]): Html {
  return html`<div class="columns">${columns.map((column) => html`<div>${column}</div>`)}</div>`;
}

/** An SVG label, vertically centered on `y`. */
export function renderLabel(text: string, x: number, y: number, anchor = 'start'): Html {
  return html`<text x="${x}" y="${y + 3.5}" text-anchor="${anchor}">${text}</text>`;
}
