import { compilePhrases, isAsserted } from '../../phrases';
import type { RedFlag } from '../redFlag';
import { THREE_MONTHS_DAYS } from '../temperature';
import { LETHARGY, NOT, POOR_FEEDING, RASH, VOMIT } from './sharedSigns';

/** NICE's amber signs and their everyday descriptions. */
const MAJOR_SIGNS = [
  LETHARGY,
  compilePhrases(
    'purple, purplish, blue, bluish, grey, gray, dusky, mor, mosmor, morar*, morumsu, mavimsi, gri, grimsi',
  ),
  compilePhrases(
    'confused, disorient*, vacant, unaware, spaced out, not making sense, sacmal*, anlamsiz ~ (bak|konus)*, (saskin|donuk) bak*',
  ),
  compilePhrases(
    '(went|gone|goes) (stiff|rigid), dropped to the (floor|ground), too weak, (hard|difficult) to (stir|rouse), only opens ~ eyes, kaskati, kulce*, gucsuz*, ancak gozunu, zar zor',
  ),
  compilePhrases(`pale, pasty, washed out, mottled, (funny|odd|strange|bad|horrible|awful|terrible|weird|off) colou?r, colou?r ~ (off|wrong|drained), clammy, (feels|is|body) (very |so |ice )?cold, ice cold, cold to, (hands|feet) ~ freezing ~ (blotchy|pale|skin), skin ~ (marbled|lacy), mermer*,
    solgun*, rengi ~ (soluk|soldu|kacti|atti|degisti|tuhaf|kotu), alacali, buz gibi, (bebegim|vucudu|teni) ~ soguk, soguk ter*`),
  compilePhrases(`(cry|crying) ~ (different|strange|odd|weird|unusual), (strange|odd|weird|different|unusual) ~ cry, never (heard|seen) ~ like this, whimper*, moaning, screams when (i )?(touch|move|pick)*,
    aglama* ~ (farkli|garip|tuhaf|degisik), (farkli|garip|tuhaf|degisik) ~ agl*, hic boyle ~ (gormedim|aglamamisti|olmamisti), inliyor, dokununca ~ (ciglik|bagir)*`),
  compilePhrases(`breath* ~ (funny|weird*|strange*|odd*|different*|deep*|noisy|wrong), (funny|weird|strange|odd) breathing, heart ~ (racing|pounding),
    nefes* ~ (garip|tuhaf|farkli|degisik|degisti), (garip|tuhaf|derin derin) nefes*, kalbi ~ hizli`),
  compilePhrases(
    `lips (are|look) ~ (cracked|dry), cracked lips, (weeing|peeing) less, drier, dark (wee|urine|pee), dudak* ~ (kuru*|kupkuru|catla*), az (cis*|idrar*|isiyor), (cisi|idrari) cok koyu`,
  ),
  compilePhrases(`neck ~ (hurt*|sore|pain*), lights? ~ (hurt|bother)*, ${NOT} look at ~ light*, delirious, rigors, shivering, limping, swollen (knee|joint|ankle|leg|arm),
    (boynu|ensesi|boynum|ensem) ~ (agri*|aci*), isi(k|g)* ~ (rahatsiz|bakamiyor), sayikl*, (tir tir|zangir) ~ titr*, topall*, (dizi|eklemi) ~ sis*`),
];

const MINOR_SIGNS = [
  compilePhrases('swollen, swelling, twice the size, sis, sis(ti|mis|lik)*'),
  compilePhrases(
    `(goes|went|gone|is) silent, ${NOT} making (a|any) (sound|noise), sesi (cikmiyor|kesil*), cok sessiz`,
  ),
  compilePhrases('in (pain|agony), inconsolabl*, aci icinde, dokundurtmuyor'),
  compilePhrases('(much|lot|getting|got|now) worse, deteriorat*, kotules*, cok kotu'),
  POOR_FEEDING,
  compilePhrases(VOMIT),
  compilePhrases('(and|very|gone) quiet, subdued, sessizles*'),
  compilePhrases('sweaty, sweating, ter icinde'),
  compilePhrases('screams, screaming, yelp*, shriek*, ciglik*'),
  compilePhrases(
    'hospital, a and e, urgent*, 112, 999, 911, acil, acile, hastaneye, yetisin, imdat',
  ),
  compilePhrases('diarrhea, the runs, watery (poo|stool)*, ishal*'),
  compilePhrases(RASH),
  compilePhrases(
    'not (himself|herself|right), lost weight, losing weight, so thirsty, headache, kendisi gibi degil, kilo (verdi|kayb*), cok su ic*, basi* ~ agri*',
  ),
];

/** Flags signs that are common one at a time but together describe an ill child. */
export function assessCombinedSigns(
  message: string,
  hasFever: boolean,
  ageDays: number | null,
): RedFlag | null {
  const countSigns = (signs: RegExp[]) => signs.filter((sign) => isAsserted(message, sign)).length;
  const majorCount = countSigns(MAJOR_SIGNS);
  const minorCount = countSigns(MINOR_SIGNS) + (hasFever ? 1 : 0);
  const isIll = (majorCount > 0 && majorCount + minorCount >= 2) || minorCount >= 3;
  if (!isIll) return null;
  const isEmergency =
    majorCount + minorCount >= 4 || (ageDays !== null && ageDays < THREE_MONTHS_DAYS);
  return { code: 'seriousIllness', level: isEmergency ? 'emergency' : 'doctorToday' };
}
