import {
  estimateLineCount,
  fitSections,
  html,
  type FittedSection,
  type Html,
  type Report,
} from '@aydede/core/report';
import { getSum } from '@aydede/core/statistics';
import { renderColumns, renderNote, renderRow, renderSection, t } from './elements';
import {
  getAllergySection,
  getMedicineSection,
  getMilestoneSection,
  getTemperatureSection,
  getVaccineSections,
} from './healthSections';
import { COLUMN_GAP, CONTENT_WIDTH, FONT_SIZE, PAGE_LINE_COUNT } from './styles';

const COLUMN_WIDTH_EM = (CONTENT_WIDTH - COLUMN_GAP) / 2 / FONT_SIZE;
const LIST_INDENT_EM = 2;
const QUESTION_WIDTH_EM = CONTENT_WIDTH / FONT_SIZE - LIST_INDENT_EM;
const TITLE_LINE_COUNT = 2;

function renderFittedSection({ title, rows, omittedCount }: FittedSection): Html {
  const content = rows.map(renderRow);
  if (omittedCount > 0) content.push(renderNote(t('omitted', { count: omittedCount })));
  return renderSection(title, content.length > 0 ? content : renderNote(t('none')));
}

function renderQuestions(questions: string[]): Html[] {
  if (questions.length === 0) return [];
  const items = questions.map((question) => html`<li>${question}</li>`);
  return [
    renderSection(
      t('questions'),
      html`<ul>
        ${items}
      </ul>`,
    ),
  ];
}

/** The questions print in full, and the lists share the lines that remain. */
export function renderHealthPage(report: Report): Html[] {
  const { questions } = report;
  const questionLineCount = getSum(
    questions.map((question) => estimateLineCount(question, QUESTION_WIDTH_EM)),
  );
  const lineCount = PAGE_LINE_COUNT - TITLE_LINE_COUNT - questionLineCount;
  const columns = [
    [getAllergySection(report), getMedicineSection(report), getTemperatureSection(report)],
    [...getVaccineSections(report), getMilestoneSection(report)],
  ].map((sections) =>
    fitSections(sections, { lineCount, widthEm: COLUMN_WIDTH_EM }).map(renderFittedSection),
  );
  return [...renderQuestions(questions), renderColumns(columns)];
}
