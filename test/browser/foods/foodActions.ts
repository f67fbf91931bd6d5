import { getInstant, tapButton, tapTab } from '../support/actions';
import { SCREEN_VARIANTS } from '../support/screenAudit';

/** Creates a family whose baby is eight months old. */
export const createWeaningFamily = (server) =>
  server.createFamily({ birthDate: getInstant('12:00', -255).slice(0, 10) });

/** Opens the `guide` or the `check` from the Guide tab. */
export async function openFoodScreen(page, screenName, strings = SCREEN_VARIANTS[0].strings) {
  await tapTab(page, strings.common.tabs.Guide);
  await tapButton(page, new RegExp(`^${strings.foods[screenName].title},`));
}

export const getVerdictCard = (page) => page.getByTestId('verdict-card').filter({ visible: true });
