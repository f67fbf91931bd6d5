import escapeHtml from 'escape-html';
import type { BabyProfile } from '../babies';
import type { Language } from '../text';
import { EMPTY_SECTION_TEXT, listCardSections, type CardContent, type CardSection } from './card';
import { splitPhoneNumbers } from './phoneNumbers';

const PAGE_TEXT = {
  en: {
    title: 'Emergency card',
    born: 'Born',
    sexes: { f: 'Girl', m: 'Boy' },
    emergency: 'Emergency: call 112',
    poisoning: 'Poison centre (Türkiye): 114',
    footer: 'Entered by the child’s family in Aydede. Current as of',
    scanHint: 'Scan with a phone’s camera for allergies, medicines and who to call.',
    unavailableTitle: 'Card unavailable',
    unavailableMessage: 'This card is switched off, or its link is no longer valid.',
    languageLink: '<a href="?lang=tr" lang="tr">Türkçe</a>',
  },
  tr: {
    title: 'Acil durum kartı',
    born: 'Doğum:',
    sexes: { f: 'Kız', m: 'Erkek' },
    emergency: 'Acil durum: 112’yi arayın',
    poisoning: 'Zehir Danışma: 114',
    footer: 'Bilgileri çocuğun ailesi Aydede’ye girmiştir. Görüntülenme tarihi:',
    scanHint: 'Alerjiler, ilaçlar ve aranacak kişiler için telefon kamerasıyla okutun.',
    unavailableTitle: 'Kart kullanılamıyor',
    unavailableMessage: 'Bu kart kapatılmış ya da bağlantısı artık geçerli değil.',
    languageLink: '<a href="?lang=en" lang="en">English</a>',
  },
};

const STYLES = `
body{margin:0 auto;max-width:440px;padding:16px;font:17px/1.45 system-ui,sans-serif;color:#11134F;background:#fff;overflow-wrap:anywhere}
header{display:flex;justify-content:space-between;align-items:center}
h1{margin:0;font-size:32px;line-height:1.2}h2{margin:0;font-size:15px;color:#4A3596}p{margin:4px 0}
a{display:inline-block;padding:10px 0;color:#3F2B7D;font-weight:700}
section{margin:12px 0;padding:12px 16px;border:1px solid #C9C2FF;border-radius:15px;break-inside:avoid}
.call{display:block;margin-top:16px;padding:14px;border-radius:15px;background:#C0362C;color:#fff;text-align:center;text-decoration:none}
footer{font-size:14px}
@media print{header a{display:none}a{padding:0;text-decoration:none}.call{background:none;color:#000;border:2px solid}}`;

export interface PublicCard extends CardContent {
  profile: Pick<BabyProfile, 'name' | 'birthDate' | 'sex'>;
}

function renderDocument(language: Language, title: string, mainHtml: string): string {
  const text = PAGE_TEXT[language];
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="robots" content="noindex,nofollow">
<title>${title}</title>
<style>${STYLES}</style>
<header>${text.title}${text.languageLink}</header>
<main>${mainHtml}</main>
</html>`;
}

function renderEmergencyLink(language: Language): string {
  return `<a class="call" href="tel:112">${PAGE_TEXT[language].emergency}</a>`;
}

function renderLine(line: string): string {
  const parts = splitPhoneNumbers(line).map(({ text, url }) =>
    url ? `<a href="${escapeHtml(url)}">${escapeHtml(text)}</a>` : escapeHtml(text),
  );
  return `<p>${parts.join('')}</p>`;
}

function renderSection({ title, lines }: CardSection, language: Language): string {
  const shownLines = lines.length > 0 ? lines : [EMPTY_SECTION_TEXT[language]];
  return `<section><h2>${title}</h2>${shownLines.map(renderLine).join('')}</section>`;
}

export function renderCardPage(card: PublicCard, language: Language): string {
  const text = PAGE_TEXT[language];
  const { name, sex, birthDate } = card.profile;
  const formatDate = (date: string) =>
    new Date(date).toLocaleDateString(language, { dateStyle: 'long', timeZone: 'UTC' });
  const sections = listCardSections(card, language).map((section) =>
    renderSection(section, language),
  );
  return renderDocument(
    language,
    text.title,
    `<h1>${escapeHtml(name)}</h1>
<p>${text.sexes[sex]} · ${text.born} ${formatDate(birthDate)}</p>
${renderEmergencyLink(language)}
${sections.join('\n')}
<a href="tel:114">${text.poisoning}</a>
<footer>${text.footer} ${formatDate(card.today)}.</footer>`,
  );
}

export function renderUnavailablePage(language: Language): string {
  const { unavailableTitle, unavailableMessage } = PAGE_TEXT[language];
  return renderDocument(
    language,
    unavailableTitle,
    `<h1>${unavailableTitle}</h1><p>${unavailableMessage}</p>${renderEmergencyLink(language)}`,
  );
}

/** A page to print. It holds no health data, which would go stale on paper. */
export function renderQrCodePage(name: string, pngBase64: string, language: Language): string {
  const { title, scanHint } = PAGE_TEXT[language];
  return renderDocument(
    language,
    title,
    `<h1>${escapeHtml(name)}</h1>
<p>${scanHint}</p>
<img alt="${title}" width="280" src="data:image/png;base64,${escapeHtml(pngBase64)}">
${renderEmergencyLink(language)}`,
  );
}
