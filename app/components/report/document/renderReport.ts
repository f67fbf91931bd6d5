import { html, type Html, type Report } from '@aydede/core/report';
import { normalizeForSearch } from '@aydede/core/text';
import { formatAge, formatDate } from '@/locales/format';
import { getLanguage, i18n } from '@/locales/i18n';
import { renderAveragesSection } from './averagesSection';
import { t } from './elements';
import { renderGrowthSection } from './growthSection';
import { renderHealthPage } from './healthPage';
import { renderSleepSection } from './sleepSection';
import { STYLES } from './styles';

function renderHeader({ baby, today, period }: Report): Html {
  const facts = [
    i18n.t(`babies:sexes.${baby.sex}`),
    t('header.born', { date: formatDate(baby.birthDate, 'medium') }),
    baby.dueDate && t('header.dueDate', { date: formatDate(baby.dueDate, 'medium') }),
    formatAge(baby.birthDate, today),
  ];
  const dates = [period.firstDate, period.lastDate].map((date) => formatDate(date, 'medium'));
  return html`<header>
    <div class="row">
      <h1>${baby.name}</h1>
      <b class="value">${t('title')}</b>
    </div>
    <div class="row">
      <span>${facts.filter(Boolean).join(' · ')}</span>
      <span class="value">${dates.join(' – ')}</span>
    </div>
  </header>`;
}

/** Returns a self-contained HTML document of two A4 pages, in the current language. */
export function renderReport(report: Report): string {
  const pageContents = [
    [renderGrowthSection(report), renderSleepSection(report), renderAveragesSection(report)],
    renderHealthPage(report),
  ];
  const pages = pageContents.map(
    (content, index) =>
      html`<article class="page">
        ${renderHeader(report)}
        <main>${content}</main>
        ${report.isSynced ? '' : html`<b>${t('notSynced')}</b>`}
        <footer class="row">
          <span>${t('footer', { date: formatDate(report.today) })}</span>
          <span class="value">${index + 1} / ${pageContents.length}</span>
        </footer>
      </article>`,
  );
  return html`<!doctype html>
    <html lang="${getLanguage()}">
      <head>
        <meta charset="utf-8" />
        <title>${t('title')}: ${report.baby.name}</title>
        ${STYLES}
      </head>
      <body>
        ${pages}
      </body>
    </html>`.markup;
}

/** Uses ASCII letters and digits only, so the baby's name cannot form a path. */
export function getReportFileName({ baby, today }: Report): string {
  const words = normalizeForSearch(`aydede ${baby.name} ${today}`).match(/[a-z0-9]+/g) ?? [];
  return `${words.join('-')}.pdf`;
}
