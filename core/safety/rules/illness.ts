import { compilePhrasePair, compilePhrases } from '../../phrases';
import { THREE_MONTHS_DAYS } from '../temperature';
import type { RedFlagRule } from './rule';
import { CANNOT, FEVER_WORDS, NOT, POOR_FEEDING, RASH } from './sharedSigns';

const TWO_YEARS_DAYS = 730;
const JAUNDICE_SIGNS = [
  compilePhrases(
    'jaundice*, baby yellow, (looks|hes|shes|skin is) (very |quite |bright )?orange, portakal gibi, (looks|looking|still|already|turn*|gone|going|became|hes|shes|he is|she is|baby is) (a bit |quite |very |really |more )?yellow*, sarili(k|g)*, sarardi, (hala|dogdu|bebek|bebegim|simdiden) (sari|sapsari)',
  ),
  compilePhrasePair(
    'skin, whites, eyes, gozleri, face, palms, soles, cildi, teni, yuzu, goz* ak*, goz* beyaz*, avuc*, taban*, vucudu',
    'yellow, yellowish, sari, sapsari, sarar*, sarimsi',
  ),
];
const YELLOW_DISCHARGE = compilePhrases(
  'crust*, goo*, gunk*, discharge, sticky, akinti*, flake*, scal(e|y)*, kabuk*, capak*',
);

export const ILLNESS_RULES: RedFlagRule[] = [
  {
    code: 'nonBlanchingRash',
    level: 'call112',
    signs: [
      compilePhrases(`${NOT} (fade|fading|blanch*|disappear*|go(ing)? away|go white|vanish|change), still (see|there|visible|show*), stay*, remain*,
      solm(uyor|adi|ayan)*, kaybolm(uyor|adi|ayan)*, gecmiyor, gitmiyor, beyazlamiyor, rengi (degismiyor|acilmiyor)`),
    ],
    context: [
      compilePhrases(RASH),
      compilePhrases('glass, tumbler, press*, push*, barda(k|g)*, bas(inca|tir|tig|iyorum|tim)*'),
    ],
  },
  {
    code: 'nonBlanchingRash',
    level: 'call112',
    signs: [
      compilePhrases(`non ?blanching, petechia*, purpur*, petesi*, (rash|spots|dots) ~ ${NOT} (fade|fading|blanch*), fail* ~ glass test, solmayan,
      (purple|purplish|bruise like) ~ (rash|spots|dots|blotch*|pinprick*), (rash|spots|dots) ~ (purple|like bruises), (bruises|bruise like \\w+) ~ (appear|spread)*, (appear|spread)* ~ bruises, morluk* ~ (cik|yayil|belir)*, (kan oturmus|curuk|morluk) gibi, blood (blisters|spots), bleeding under the skin, dark (red )?(spots|dots|blotch*) ~ spread*,
      (mor|morumsu) ~ (lekeler|dokuntu|benek|nokta)*`),
    ],
  },
  {
    code: 'nonBlanchingRash',
    level: 'emergency',
    signs: [
      compilePhrases(
        'pin ?(prick|point)*, (tiny|little|dark) (red )?(dots|specks), bruis*, purple, (rash|spots) ~ spreading fast, dark (rash|spots), koyu ~ (dokuntu|leke)*, igne (basi|ucu)*, kirmizi nokta*, morluk*, mor',
      ),
    ],
    needsFever: true,
  },
  { code: 'youngInfantFever', level: 'emergency', needsFever: true, maxAgeDays: THREE_MONTHS_DAYS },
  {
    code: 'seriousIllness',
    level: 'emergency',
    signs: [
      compilePhrases(
        '(left|locked|forgot*) ~ in ~ car, heat ?stroke, sun ?stroke, (sicak|gunes) carp*, arabada ~ (unut*|kilitli)',
      ),
    ],
  },
  {
    code: 'seriousIllness',
    level: 'emergency',
    signs: [
      compilePhrases(
        'mottled, marbl*, blotchy and cold, lights? ~ (hurt|bother)*, (away from|look at|stand) the light, delirious, alacali, isi(k|g)* ~ (rahatsiz|bakamiyor), sayikl*',
      ),
    ],
    needsFever: true,
  },
  { code: 'jaundice', level: 'emergency', signs: JAUNDICE_SIGNS, maxAgeDays: 2 },
  {
    code: 'jaundice',
    level: 'emergency',
    signs: JAUNDICE_SIGNS,
    context: [
      compilePhrases(
        'palms, soles, legs, feet, foot, sleepy, worse, spread*, avuc*, taban*, baca[kg]*, aya[kg]*, uykulu, artti, artiyor, yayil*',
      ),
    ],
    unless: YELLOW_DISCHARGE,
  },
  {
    code: 'jaundice',
    level: 'doctorToday',
    signs: JAUNDICE_SIGNS,
    minAgeDays: 14,
    unless: YELLOW_DISCHARGE,
  },
  {
    code: 'fever',
    level: 'doctorToday',
    signs: [
      compilePhrases(`(for|past|last|been|fever|temp|temperature|after) ~ ([3-9]|three|four|five|six|seven) days, ([3-9]|three|four|five|six|seven) days (of|now|with|in a row), (fourth|fifth|sixth|[4-7] th) day, day ([4-9]|four|five|six), (for|over|nearly|almost) a week,
      ([3-9]|uc|dort|bes|alti|yedi) gun(dur|den)?, (dorduncu|besinci|altinci|[4-7] .) gun*, haftadir`),
    ],
    needsFever: true,
    unless: compilePhrases(
      'fever ~ (gone|broke|went|ended|stopped|cleared), ates* ~ (dustu|gecti|dusunce)',
    ),
  },
  {
    code: 'fever',
    level: 'doctorToday',
    signs: [
      compilePhrasePair(
        FEVER_WORDS,
        '(2|two|couple of) days, third day, (2|iki) gundur, 48 (hours|saat*)',
      ),
    ],
    needsFever: true,
    maxAgeDays: TWO_YEARS_DAYS,
  },
  { code: 'seriousIllness', level: 'doctorToday', signs: [POOR_FEEDING], needsFever: true },
  {
    code: 'seriousIllness',
    level: 'doctorToday',
    signs: [
      compilePhrases(`letharg*, listless, something ~ (seriously|really|very|terribly) wrong, (looks|seems) (really|very|seriously) (ill|unwell|sick),
      ciddi bir (sey|sorun|terslik) (var|oldugunu), bir seyler ~ ters, (severe|worst|terrible) headache, siddetli bas agri*, (hives|welts) ~ (antibiotic*|amox*|penicillin|medicine), (antibiyotik|ilac|surup)* sonra ~ (kabar*|kurdesen*), (gittikce|giderek|hizla) kotules*, getting worse (fast|quickly|by the), cok (kotu|hasta) gorunuyor`),
    ],
  },
  {
    code: 'infection',
    level: 'doctorToday',
    signs: [
      compilePhrases(
        'pus, smell*, stink*, foul, red, redness, iltihap*, irin*, koku*, kizar*, kipkirmizi',
      ),
    ],
    context: [compilePhrases('navel, belly ?button, umbilic*, cord, stump, gobe(k|g)*')],
    maxAgeDays: THREE_MONTHS_DAYS,
  },
  {
    code: 'infection',
    level: 'doctorToday',
    signs: [
      compilePhrasePair(
        'eye, eyes, eyelid*, goz, gozu*, gozleri*',
        'swollen, swelling, puffed, sis, sis(ti|mis|lik)*',
      ),
    ],
    context: [
      compilePhrases(
        'pus, shut, discharge, red, fever, iltihap*, irin*, akinti*, kapan*, acamiyor, kizar*, ates*',
      ),
    ],
  },
  {
    code: 'infection',
    level: 'doctorToday',
    signs: [
      compilePhrases(`red (streak|line)* ~ (spread*|up), redness ~ spread*, (swelling|swollen) ~ behind ~ ear, ${CANNOT} (pee|wee|pass urine),
      kizariklik ~ yayil*, kula(k|g)* arkasi* ~ sis*`),
    ],
  },
];
