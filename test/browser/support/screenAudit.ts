import { createRequire } from 'node:module';
import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

// The app workspace is CommonJS, whose named exports an ES module cannot import.
const requireModule = createRequire(import.meta.url);
const { en } = requireModule('../../../app/locales/en/index.ts');
const { tr } = requireModule('../../../app/locales/tr/index.ts');

const ALL_VARIANTS = [
  { language: 'en', width: 390, strings: en },
  { language: 'tr', width: 320, strings: tr },
  { language: 'tr', width: 390, strings: tr },
  { language: 'en', width: 320, strings: en },
];

/** The languages and widths of a screen tour; ALL_SCREEN_VARIANTS=1 adds the other two pairs. */
export const SCREEN_VARIANTS = ALL_VARIANTS.slice(0, process.env.ALL_SCREEN_VARIANTS ? 4 : 2);

/** Fails on serious accessibility findings. With SCREENSHOT_DIR set, it also saves a screenshot. */
export async function auditScreen(page, name) {
  await expect(page.getByRole('progressbar', { name: /^(Loading|Yükleniyor)$/ })).toHaveCount(0);
  if (process.env.SCREENSHOT_DIR) {
    const language = await page.evaluate(() => navigator.language.slice(0, 2));
    const fileName = `${language}-${page.viewportSize().width}-${name}.png`;
    await page.screenshot({ path: join(process.env.SCREENSHOT_DIR, fileName) });
  }
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
  expect
    .soft(await page.locator('body').innerText(), `text of ${name}`)
    .not.toMatch(/\{\{|undefined|NaN/);
}
