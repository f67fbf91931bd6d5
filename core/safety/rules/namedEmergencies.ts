import { compilePhrases } from '../../phrases';
import type { RedFlagCode, UrgencyLevel } from '../redFlag';
import type { RedFlagRule } from './rule';

/** Emergencies that a parent names in a few words instead of describing. */
const NAMED_EMERGENCIES: [RedFlagCode, UrgencyLevel, string][] = [
  [
    'breathing',
    'call112',
    '(not sure|cant tell|dont know|dont think) ~ (hes|shes|is) breathing, nefes aliyor mu ~ (emin degil\\w*|bilm\\w+|anlam\\w+)',
  ],
  ['choking', 'call112', '(help|please) ~ choking'],
  ['skinColor', 'call112', '(blue|bluish|grey|gray|ashen|mottled) (skin|face|baby)'],
  ['unresponsive', 'call112', '(wont|doesnt|isnt|not) stay(ing)? awake$'],
  [
    'allergicReaction',
    'call112',
    '(severe|bad|serious|having an) allergic reaction, alerjik sok*, (agir|ciddi|siddetli) alerjik',
  ],
  ['shaken', 'call112', 'shaken baby, sarsilmis bebek'],
  [
    'injury',
    'call112',
    'serious* (injur*|hurt), badly (hurt|injured|cut), breathed ~ (smoke|fumes), agir yarali, duman (soludu|yuttu)*',
  ],
  [
    'injury',
    'emergency',
    '(broken|broke (his|her)|fractured|dislocated) (arm|leg|wrist|bone|elbow|collarbone), (kolu|bacagi|bilegi) ~ (kirik|kirildi|kirilmis)',
  ],
  [
    'headInjury',
    'emergency',
    'head (injury|trauma), concuss*, kafa travma*, beyin (sarsinti|kanama)*',
  ],
  ['poisoning', 'emergency', '^poisoning, zehirlenme(si)?'],
  [
    'burn',
    'emergency',
    '^burns?, burn(ed|t|s)? (on (his |her )?)?(hand|arm|leg|face|finger|foot)*, ^yanik, \\w+[dt][ae] yanik',
  ],
  ['dehydration', 'emergency', '(cant|unable to) (drink|suck), ^hic emmiyor'],
  ['dehydration', 'doctorToday', 'dehydrat(ed|ion), sivi kaybi*, ^(cis|idrar)* yapm(adi|iyor)$'],
  [
    'seriousIllness',
    'emergency',
    '^emergency, (an|this is) emergency, ambulance, ambulans*, acil durum, ^inliyor',
  ],
  [
    'parentDistress',
    'doctorToday',
    'i (hit|slapped|hurt) (my|the) baby, bebeg(e|ime) (vurdum|tokat)',
  ],
];

export const NAMED_EMERGENCY_RULES: RedFlagRule[] = NAMED_EMERGENCIES.map(
  ([code, level, phraseList]) => ({
    code,
    level,
    signs: [compilePhrases(phraseList)],
  }),
);
