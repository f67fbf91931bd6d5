import { z } from 'zod';
import { createTextSchema } from '../fields';
import { listActiveMedications } from '../medications';
import { ALLERGY_SEVERITIES, type Allergy, type Medication } from '../records';
import type { Language, Localized } from '../text';

export const BLOOD_TYPES = [
  '0 Rh+',
  '0 Rh-',
  'A Rh+',
  'A Rh-',
  'B Rh+',
  'B Rh-',
  'AB Rh+',
  'AB Rh-',
];

const freeTextSchema = createTextSchema(1000);

/** The parent's own text. Allergy and medication records are added when the card is read. */
export const emergencyDetailsSchema = z.object({
  bloodType: createTextSchema(20).nullable(),
  allergies: freeTextSchema,
  meds: freeTextSchema,
  contactsText: freeTextSchema,
});
export type EmergencyDetails = z.infer<typeof emergencyDetailsSchema>;

/** An omitted field keeps its value, so the switch cannot overwrite the other carer's text. */
export const emergencyCardUpdateSchema = emergencyDetailsSchema
  .extend({ enabled: z.boolean() })
  .partial();
export type EmergencyCardUpdate = z.infer<typeof emergencyCardUpdateSchema>;

export const emergencyCardSchema = emergencyDetailsSchema.extend({
  babyId: z.string(),
  enabled: z.boolean(),
  /** Null, like `url`, until the card is first saved. */
  publicToken: z.string().nullable(),
  url: z.string().nullable(),
});
export type EmergencyCard = z.infer<typeof emergencyCardSchema>;

export const SEVERITY_LABELS: Record<Allergy['severity'], Localized> = {
  mild: { en: 'Mild', tr: 'Hafif' },
  moderate: { en: 'Moderate', tr: 'Orta' },
  severe: { en: 'Severe', tr: 'Şiddetli' },
};

const SECTION_TITLES = {
  allergies: { en: 'Allergies', tr: 'Alerjiler' },
  meds: { en: 'Current medicines', tr: 'Kullandığı ilaçlar' },
  bloodType: { en: 'Blood type', tr: 'Kan grubu' },
  contactsText: { en: 'Who to call', tr: 'Aranacak kişiler' },
} satisfies Record<keyof EmergencyDetails, Localized>;

export const EMPTY_SECTION_TEXT: Localized = { en: 'None recorded', tr: 'Kayıt yok' };

export interface CardSection {
  field: keyof EmergencyDetails;
  title: string;
  lines: string[];
}

export interface CardContent {
  details: EmergencyDetails;
  allergies: readonly Allergy[];
  medications: readonly Medication[];
  today: string;
}

/** Returns a copy of `allergies`, most severe first. */
export function sortBySeverity(allergies: readonly Allergy[]): Allergy[] {
  const getRank = ({ severity }: Allergy) => ALLERGY_SEVERITIES.indexOf(severity);
  return [...allergies].sort((first, second) => getRank(second) - getRank(first));
}

/** Lists what the card shows, on the phone and on the public page: records, then the parent's text. */
export function listCardSections(
  { details, allergies, medications, today }: CardContent,
  language: Language,
): CardSection[] {
  function createSection(field: CardSection['field'], recordLines: string[] = []): CardSection {
    const textLines = (details[field] ?? '').split('\n').map((line) => line.trim());
    return {
      field,
      title: SECTION_TITLES[field][language],
      lines: [...recordLines, ...textLines.filter(Boolean)],
    };
  }
  const allergyLines = sortBySeverity(allergies).map(
    ({ substance, severity }) => `${substance} · ${SEVERITY_LABELS[severity][language]}`,
  );
  const medicationLines = listActiveMedications(medications, today).map(({ name, dose }) =>
    dose ? `${name} · ${dose}` : name,
  );
  return [
    createSection('allergies', allergyLines),
    createSection('meds', medicationLines),
    createSection('bloodType'),
    createSection('contactsText'),
  ];
}
