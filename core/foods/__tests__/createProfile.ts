import { addMonthsToDate } from '../../time';
import { createFoodProfile } from '..';

const TODAY = '2026-06-15';

/** `reactions` maps a food code to the reaction of its trial. */
export function createProfile(ageMonths, { allergies = [], reactions = {}, monthsEarly = 0 } = {}) {
  const birthDate = addMonthsToDate(TODAY, -ageMonths);
  return createFoodProfile({ birthDate, dueDate: addMonthsToDate(birthDate, monthsEarly) }, TODAY, {
    allergies: allergies.map((substance) => ({ substance })),
    trials: Object.entries(reactions).map(([foodCode, reaction]) => ({ foodCode, reaction })),
  });
}
