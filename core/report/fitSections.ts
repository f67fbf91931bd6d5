export interface SectionRow {
  text: string;
  /** A short value at the end of the row's first line, such as a date. */
  value: string;
}

export interface Section {
  title: string;
  rows: SectionRow[];
}

export interface FittedSection {
  title: string;
  rows: (SectionRow & { lineCount: number })[];
  omittedCount: number;
}

/** A section's title with its margins, and its "none" or "N more" line. */
const SECTION_OVERHEAD_LINE_COUNT = 3;
/** Longer text ends in an ellipsis. */
const MAX_ROW_LINE_COUNT = 4;

// The phone cannot measure the print layout, so widths are over-estimates for a sans-serif font.
const NARROW_CHARACTER_PATTERN = /[a-ln-vx-zçğıöşü0-9 .,:;?!()'’·–-]/g;
const NARROW_CHARACTER_EM = 0.55;
const WIDE_CHARACTER_EM = 1.05;
const SPACE_EM = 0.3;

function estimateWidthEm(text: string): number {
  const narrowCount = text.match(NARROW_CHARACTER_PATTERN)?.length ?? 0;
  return narrowCount * NARROW_CHARACTER_EM + (text.length - narrowCount) * WIDE_CHARACTER_EM;
}

/** Wraps `text` at spaces; a word wider than a line is broken across lines. */
export function estimateLineCount(text: string, lineWidthEm: number): number {
  let lineCount = 0;
  let freeWidthEm = 0;
  for (const word of text.split(/[ \n]+/)) {
    const wordWidthEm = estimateWidthEm(word) + SPACE_EM;
    if (wordWidthEm > freeWidthEm) {
      const addedLineCount = Math.ceil(wordWidthEm / lineWidthEm);
      lineCount += addedLineCount;
      freeWidthEm = addedLineCount * lineWidthEm;
    }
    freeWidthEm -= wordWidthEm;
  }
  return lineCount;
}

/**
 * Fits `sections` into a column of `lineCount` lines. They take one row each in turn, so a long
 * section cannot displace a short one, and each loses rows only from its end.
 */
export function fitSections(
  sections: readonly Section[],
  column: { lineCount: number; widthEm: number },
): FittedSection[] {
  const fittedSections = sections.map(({ title, rows }): FittedSection => ({
    title,
    rows: [],
    omittedCount: rows.length,
  }));
  let freeLineCount = column.lineCount - sections.length * SECTION_OVERHEAD_LINE_COUNT;
  for (let rowIndex = 0; rowIndex < column.lineCount; rowIndex++) {
    for (const [sectionIndex, fitted] of fittedSections.entries()) {
      const row = sections[sectionIndex]?.rows[rowIndex];
      if (!row || fitted.rows.length < rowIndex) continue;
      const textWidthEm = column.widthEm - estimateWidthEm(row.value);
      const lineCount = Math.min(MAX_ROW_LINE_COUNT, estimateLineCount(row.text, textWidthEm));
      if (lineCount > freeLineCount) continue;
      fitted.rows.push({ ...row, lineCount });
      fitted.omittedCount--;
      freeLineCount -= lineCount;
    }
  }
  return fittedSections;
}
