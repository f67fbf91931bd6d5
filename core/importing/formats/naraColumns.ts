/** The column names of Nara's 2021 layout. A unit is in the column `<name>Unit`. */
export const NARA_2021_COLUMNS = {
  type: 'typeKey',
  childId: 'childKey',
  start: { local: 'beginDatetimeLocal', epoch: 'beginDatetime' },
  sleep: {
    local: 'SLEEP_endDatetimeLocal',
    epoch: 'SLEEP_endDatetime',
    seconds: 'SLEEP_durationSeconds',
  },
  breast: {
    side: 'FEED.BREAST_beginSide',
    left: 'FEED.BREAST_leftDurationSeconds',
    right: 'FEED.BREAST_rightDurationSeconds',
  },
  bottle: {
    milk: 'FEED.BOTTLE_bottleType',
    breastMilk: 'FEED.BOTTLE_breastMilkVolume',
    formula: 'FEED.BOTTLE_formulaVolume',
    formulaName: 'FEED.BOTTLE_formulaName',
    volume: 'FEED.BOTTLE_volume',
  },
  solid: { food: 'FEED.SOLID_foods', meal: 'FEED.SOLID_mealType' },
  diaper: {
    type: 'DIAPER_type',
    details: ['DIAPER_detail', 'DIAPER_dirtyColor', 'DIAPER_dirtyTexture'],
  },
  pump: {
    local: 'PUMP_endDatetimeLocal',
    epoch: 'PUMP_endDatetime',
    seconds: 'PUMP_durationSeconds',
    left: 'PUMP_leftVolume',
    right: 'PUMP_rightVolume',
    total: 'PUMP_bothVolume',
  },
  growth: { weight: 'GROW_weight', length: 'GROW_height', head: 'GROW_headSize' },
  medication: 'MEDICAL.MEDICINE_medicinez',
  temperature: 'MEDICAL.TEMPERATURE_temperature',
  vaccine: 'MEDICAL.VACCINE_vaccine',
};
export type NaraColumns = typeof NARA_2021_COLUMNS;

function getBreastColumns(type: string): NaraColumns['breast'] {
  return {
    side: `[${type}] Begin Side`,
    left: `[${type}] Left Duration (Seconds)`,
    right: `[${type}] Right Duration (Seconds)`,
  };
}

function getBottleColumns(type: string): NaraColumns['bottle'] {
  return {
    milk: `[${type}] Type`,
    breastMilk: `[${type}] Breast Milk Volume`,
    formula: `[${type}] Formula Volume`,
    formulaName: `[${type}] Formula Name`,
    volume: `[${type}] Volume`,
  };
}

function getEndColumns(type: string): NaraColumns['sleep'] {
  return {
    local: `[${type}] End Date/time`,
    epoch: `[${type}] End Date/time (Epoch)`,
    seconds: `[${type}] Duration (Seconds)`,
  };
}

export const NARA_2026_COLUMNS: NaraColumns = {
  type: 'Type',
  childId: '_profileKey',
  start: { local: 'Start Date/time', epoch: 'Start Date/time (Epoch)' },
  sleep: getEndColumns('Sleep'),
  breast: getBreastColumns('Breastfeed'),
  bottle: getBottleColumns('Bottle Feed'),
  solid: { food: '[Solid Feed] Food', meal: '[Solid Feed] Meal' },
  diaper: {
    type: '[Diaper] Type',
    details: ['[Diaper] Detail', '[Diaper] Dirty Color', '[Diaper] Dirty Texture'],
  },
  pump: {
    ...getEndColumns('Pump'),
    left: '[Pump] Left Volume',
    right: '[Pump] Right Volume',
    total: '[Pump] Total Volume',
  },
  growth: { weight: '[Growth] Weight', length: '[Growth] Height', head: '[Growth] Head Size' },
  medication: '[Medical] Medication',
  temperature: '[Medical] Temperature',
  vaccine: '[Vaccine] Vaccine',
};

export const COMBO_FEED_COLUMNS: NaraColumns = {
  ...NARA_2026_COLUMNS,
  breast: getBreastColumns('Combo Feed'),
  bottle: getBottleColumns('Combo Feed'),
};
