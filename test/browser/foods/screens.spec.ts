import { getButton, getInput, getText, tapButton, tapOption, tapTab } from '../support/actions';
import { test } from '../support/fixtures';
import { auditScreen, SCREEN_VARIANTS } from '../support/screenAudit';
import { createWeaningFamily, getVerdictCard, openFoodScreen } from './foodActions';

const EGG_NAMES = { en: 'Egg', tr: 'Yumurta' };

for (const { language, width, strings } of SCREEN_VARIANTS) {
  const { common, foods } = strings;

  test(`food screens pass the audit (${language}, ${width})`, async ({ openPhone, server }) => {
    const { owner } = await createWeaningFamily(server);
    const page = await openPhone({ user: owner, language, width });
    await openFoodScreen(page, 'guide', strings);
    await getText(page, foods.categories.vegetable).waitFor();
    await auditScreen(page, 'food-guide');
    await tapOption(page, foods.guide.filters.tried);
    await getText(page, foods.guide.noneTried).waitFor();
    await auditScreen(page, 'food-guide-empty');
    await tapOption(page, foods.guide.filters.all);
    await getInput(page, foods.guide.search).fill(EGG_NAMES[language]);
    await tapButton(page, new RegExp(`^${EGG_NAMES[language]},`));
    await auditScreen(page, 'food');
    await tapButton(page, foods.trial.mark);
    await tapOption(page, foods.reactions.breathing);
    await auditScreen(page, 'food-trial-urgent');
    await tapOption(page, foods.reactions.rash);
    await auditScreen(page, 'food-trial');
    await tapButton(page, common.save);
    await getVerdictCard(page).getByText(foods.verdicts.not_yet).waitFor();
    await auditScreen(page, 'food-reaction');
    await tapButton(page, common.back);
    await tapTab(page, foods.guide.tabs.recipes);
    await auditScreen(page, 'food-recipes');
    await page.getByTestId('catalogue-row').first().click();
    await auditScreen(page, 'food-recipe');
    await tapButton(page, common.back);
    await tapButton(page, common.back);
    await openFoodScreen(page, 'check', strings);
    await getInput(page, foods.check.label).fill(foods.check.placeholder);
    await tapButton(page, foods.check.submit);
    await getVerdictCard(page).waitFor();
    await auditScreen(page, 'food-check');
    await page.context().setOffline(true);
    await tapButton(page, foods.check.submit);
    await getButton(page, new RegExp(foods.check.offline)).waitFor();
    await auditScreen(page, 'food-check-offline');
  });
}
