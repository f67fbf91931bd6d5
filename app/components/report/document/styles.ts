import { html } from '@aydede/core/report';
import { COLORS } from '@/constants/theme';

// Sizes are CSS pixels; an A4 page is 793 by 1122.
export const CONTENT_WIDTH = 705;
export const COLUMN_GAP = 24;
export const FONT_SIZE = 12;
const LINE_HEIGHT = 18;
/** The lines of text that fit between a page's header and its footer. */
export const PAGE_LINE_COUNT = 51;

/** The page is slightly shorter than A4, so that rounding cannot add a blank page. */
export const STYLES = html`<style>
  @page {
    size: A4;
    margin: 0;
  }
  :root {
    --accent: ${COLORS.purple};
    --ink: #17152b;
    --muted: #55536a;
    --rule: #d6d3e4;
    --feed: #d9590b;
    --line: ${LINE_HEIGHT}px;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
    min-width: 0;
  }
  body {
    font-family: Helvetica, Roboto, Arial, sans-serif;
    font-size: ${FONT_SIZE}px;
    line-height: var(--line);
    color: var(--ink);
    background: white;
    word-break: break-word;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  .page {
    width: ${CONTENT_WIDTH}px;
    height: 1040px;
    box-sizing: content-box;
    padding: 38px 44px 30px;
    display: flex;
    flex-direction: column;
  }
  .page + .page {
    page-break-before: always;
  }
  main {
    flex: 1;
    min-height: 0;
  }
  header {
    border-bottom: 2px solid var(--accent);
    padding-bottom: 4px;
  }
  h1 {
    font-size: 22px;
    line-height: 28px;
    color: var(--accent);
    white-space: nowrap;
    overflow: hidden;
    text-overflow: ellipsis;
  }
  h2 {
    font-size: 14px;
    color: var(--accent);
    border-bottom: 1px solid var(--rule);
    margin: 12px 0 3px;
    padding-bottom: 2px;
  }
  h3 {
    font-size: 12px;
  }
  li {
    margin-left: 2em;
  }
  footer,
  .note {
    font-size: 10px;
    color: var(--muted);
  }
  .columns {
    display: flex;
    gap: ${COLUMN_GAP}px;
  }
  .columns > * {
    flex: 1;
  }
  .row {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    gap: 8px;
  }
  .value {
    flex: none;
    white-space: nowrap;
  }
  .item {
    align-items: flex-start;
    box-shadow: 0 1px 0 #eeecf5;
  }
  .clamped {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    overflow: hidden;
  }
  svg {
    display: block;
    overflow: visible;
  }
  svg text {
    font-size: 10px;
    fill: var(--muted);
  }
  .grid {
    stroke: var(--rule);
    stroke-width: 0.5;
  }
  .band {
    fill: var(--accent);
    fill-opacity: 0.07;
  }
  .curve {
    fill: none;
    stroke: #9a94b8;
    stroke-width: 0.7;
  }
  .median {
    stroke-width: 1.4;
  }
  .series {
    fill: none;
    stroke: var(--accent);
    stroke-width: 1.6;
  }
  .marker,
  .shade {
    fill: var(--accent);
  }
  .feed {
    fill: var(--feed);
    stroke: white;
    stroke-width: 1;
  }
</style>`;
