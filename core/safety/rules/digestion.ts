import { compilePhrasePair, compilePhrases } from '../../phrases';
import { SIX_MONTHS_DAYS, THREE_MONTHS_DAYS } from '../temperature';
import type { RedFlagRule } from './rule';
import { CANNOT, NOT, POOR_FEEDING, STOOL, VOMIT } from './sharedSigns';

const BLOOD = 'blood, bloody, kan, kanli';
const BELLY = 'belly, tummy, stomach, abdomen, karni*, karin';
const NO_URINE = compilePhrases(`
  (no|without|${NOT} had|havent had|havent changed) ~ (wet (nappy|nappies|diaper*|one)|wee|pee|urine),
  ${NOT} (pee*|weed|wee|weeing|urinat*|wet a|passed urine), (nappy|nappies|diaper*) ~ dry, dry (nappy|nappies|diaper*), last wet,
  (cis*|idrar*) ~ (yapmadi|yapmiyor|yapamiyor|yok|gelmedi|cikmadi), bez* ~ (kuru|kupkuru|islanmadi|islatmadi|islanmiyor|islatmiyor), isemedi`);

export const DIGESTION_RULES: RedFlagRule[] = [
  {
    code: 'digestive',
    level: 'emergency',
    signs: [
      compilePhrasePair(
        `${VOMIT}, (spit*|spat) up, cikardi*`,
        'green*, bile, bilious, yesil*, yemyesil, safra*',
      ),
    ],
    unless: compilePhrases(
      'green (poo*|stool*|diarrhea|snot), yesil (kaka*|ishal*|sumuk*), kakasi yesil',
    ),
  },
  {
    code: 'digestive',
    level: 'emergency',
    signs: [
      compilePhrases(
        '(it|its|one|time|which|colou?r) ~ green*, bile, bilious, safra*, rengi ~ (yesil*|yemyesil), cikan ~ yesil*',
      ),
    ],
    context: [compilePhrases(VOMIT)],
  },
  {
    code: 'digestive',
    level: 'emergency',
    signs: [
      compilePhrasePair(
        `${VOMIT}, (spit*|spat) up, cough*`,
        `${BLOOD}, coffee ground*, kahve telvesi*`,
      ),
      compilePhrasePair(STOOL, 'jelly, jam, redcurrant, jole*, recel*'),
      compilePhrasePair(
        VOMIT,
        'everything, her seyi, herseyi, (yedigini|ictigini|emdigini), ne (yese|icse|versem|verdiysem), su* bile',
      ),
      compilePhrasePair(
        'groin, testic*, scrotum, balls, kasig*, kasik bolge*, testis*, yumurtalig*, torba*, haya(si|lari)*',
        'lump, bulge, swollen, swelling, purple, pain*, sis, sis(lik|ti|mis)*, mor*, agri*',
      ),
      compilePhrases(`(${CANNOT}|${NOT}) (even )?keep* ~ down`),
    ],
  },
  {
    code: 'digestive',
    level: 'emergency',
    signs: [compilePhrasePair(BELLY, 'swollen, distended, bloated, sis, sis(ti|mis|kin)*, davul')],
    context: [compilePhrases(`hard, rigid, tight, sert, tas gibi, gergin, davul, ${VOMIT}`)],
  },
  {
    code: 'digestive',
    level: 'emergency',
    signs: [
      compilePhrases('scream*, (draw|pull)* ~ (legs|knees), ciglik*, kivran*, bacaklarini ~ cek*'),
    ],
    context: [
      compilePhrases(
        'pale, (goes|went|turns) white, solgun*, soluyor, sapsari, bembeyaz, rengi ~ (at|sol|kac)*',
      ),
    ],
  },
  {
    code: 'digestive',
    level: 'emergency',
    signs: [
      compilePhrases(
        `(no|${NOT}) ~ (poo*|stool*|meconium|dirty), (kaka*|mekonyum*) ~ (yapmadi|yok|cikmadi)`,
      ),
    ],
    minAgeDays: 1,
    maxAgeDays: 7,
  },
  {
    code: 'dehydration',
    level: 'emergency',
    signs: [
      compilePhrases(`too (weak|tired|sleepy) to (feed|suck|drink), refus* (all|every) (feed*|fluid*|drink*), ${NOT} (drink*|drunk) (anything|at all),
      ${NOT} (feed*|fed) at all, hic ?bir ?sey (icmiyor|icemiyor|icmedi), (emecek|emmeye) ~ (gucu|hali) yok`),
    ],
  },
  {
    code: 'dehydration',
    level: 'doctorToday',
    signs: [NO_URINE],
    context: [
      compilePhrases(`([6-9]|[1-4]\\d|six|seven|eight|nine|ten|twelve) (hours|hrs|h), since, all (day|night), today, yesterday,
      ([6-9]|[1-4]\\d|alti|yedi|sekiz|dokuz|on|on iki) saat*, saatlerdir, beri, bugun, (butun|tum) gun, gun boyu*, hic`),
    ],
    unless: compilePhrases('potty, toilet train*, tuvalet egitim*, lazimli*'),
  },
  {
    code: 'dehydration',
    level: 'doctorToday',
    signs: [
      compilePhrasePair(
        'soft spot, fontanel*, eyes, bingildak*, gozleri',
        'sunk*, dipped, hollow, cok(uk|mus|tu)*, cukur*',
      ),
      compilePhrasePair(
        'mouth, tongue, agzi, agzinin ici, dili',
        'is dry, dry and, parched, kuru, kupkuru, kurudu, kurumus',
      ),
      compilePhrases(`(no|without|without any) tears, dry (mouth|tongue), (is|looks|seems|hes|shes|getting) dehydrated,
        (fewer|only (one|1|two|2)|hardly any|barely any|no) wet, (barely|hardly) (wet|pee*|weed),
        goz ?yas* ~ (yok|gelmiyor|akmiyor|cikmiyor), gozyassiz, (cisi|idrari) ~ azal*, (sadece|yalnizca) (bir|1|iki|2) ~ (bez*|cis*), susuz kal*`),
    ],
  },
  {
    code: 'dehydration',
    level: 'doctorToday',
    signs: [POOR_FEEDING],
    maxAgeDays: THREE_MONTHS_DAYS,
    unless: compilePhrases(
      'from ~ bottle, (left|right|one) (side|breast), dummy, pacifier, shield*, biberon*, emzi(k|g)*, (sol|sag|tek) (meme|gog)*',
    ),
  },
  {
    code: 'dehydration',
    level: 'doctorToday',
    signs: [
      compilePhrases(
        '(less than|under|barely|not even) half ~ (usual*|normal*|feeds|milk|bottles), yarisi* (bile|kadar|az)',
      ),
    ],
  },
  {
    code: 'digestive',
    level: 'doctorToday',
    signs: [
      compilePhrasePair(`${STOOL}, urine, wee, pee, idrar*, cis*`, BLOOD),
      compilePhrasePair(
        'poo, poos, poop*, stool*, kaka*, diski*',
        '(is|are|was|been|almost|nearly|looks) white, pale, chalk*, clay, putty, bembeyaz, beyazimsi, beyaz (renk*|gibi|yapti|geldi|cikti), beyaza, kil, kirec*, macun*, camci, renksiz',
      ),
      compilePhrases(
        'white (poo*|stool*), beyaz (kaka*|diski*), (kakasi|diskisi) (neredeyse )?beyaz',
      ),
    ],
  },
  {
    code: 'digestive',
    level: 'doctorToday',
    signs: [compilePhrasePair(STOOL, 'tarry, tar, (is|was|jet) black, simsiyah, katran*, zift*')],
    minAgeDays: 7,
    unless: compilePhrases('iron, demir*'),
  },
  {
    code: 'digestive',
    level: 'doctorToday',
    signs: [
      compilePhrases(
        'projectile, forceful*, with force, across the room, (shoots|shot|shooting) out, fountain, fiskir*, tazyik*',
      ),
    ],
    context: [compilePhrases(`${VOMIT}, after ~ feed*, spit*, cikar*`)],
    maxAgeDays: SIX_MONTHS_DAYS,
  },
  {
    code: 'digestive',
    level: 'doctorToday',
    signs: [
      compilePhrasePair(
        BELLY,
        'severe, agony, doubled over, lower right, right side, siddetli, sag alt*, iki buklum',
      ),
    ],
  },
];
