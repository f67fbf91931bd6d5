import { compilePhrasePair, compilePhrases } from '../../phrases';
import { SIX_MONTHS_DAYS, THREE_MONTHS_DAYS } from '../temperature';
import type { RedFlagRule } from './rule';
import { CANNOT, NOT, POOR_FEEDING, STOOL, VOMIT } from './sharedSigns';

const BLOOD = 'blood, bloody, kan, kanli';
const BELLY = 'belly, tummy, stomach, abdomen, karni*, karin';
const NO_URINE = compilePhrases(`
  (no|without|${NOT} had|havent had|havent changed) ~ (wet (nappy|nappies|diaper*|one)|wee|pee|urine),
  ${NOT} (pee*|weed|wee|weeing|urinat*|wet a|passed urine), (nappy|nappies|diaper*) ~ dry, (nappy|nappies|diaper*) ${NOT} (been )?wet, last (wee|pee), ${NOT} (been for|done|had) a (wee|pee), ${NOT} been to the (toilet|loo), tuvalete gitmedi, dry (nappy|nappies|diaper*), last wet,
  (cis*|idrar*) ~ (yapmadi|yapmiyor|yapamiyor|yok|gelmedi|cikmadi), bez* ~ (kuru|kupkuru|islanmadi|islatmadi|islanmiyor|islatmiyor), isemedi`);

export const DIGESTION_RULES: RedFlagRule[] = [
  {
    code: 'digestive',
    level: 'emergency',
    signs: [
      compilePhrasePair(
        `${VOMIT}, (spit*|spat) up, cikardi*`,
        'green*, bile, bilious, (like|of) (spinach|grass|pesto), lime, yesil*, yemyesil, safra*, ispanak (gibi|reng*)',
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
      compilePhrasePair(
        STOOL,
        'jelly, jam, redcurrant, dark red, maroon, jole*, recel*, salca gibi, visne*, bordo',
      ),
      compilePhrasePair(
        VOMIT,
        'everything, her seyi, herseyi, (yedigini|ictigini|emdigini), ne (yese|icse|versem|verdiysem), su* bile',
      ),
      compilePhrasePair(
        'groin, testic*, scrotum, (his|one) balls?, sack, (by|near|above|beside) his (willy|penis), kasig*, kasik bolge*, testis*, yumurtalig*, torba*, haya(si|lari)*',
        'lump, bulge, swollen, swelling, big, bigger, huge, hard, dark, purple, pain*, hurt*, sis, sis(lik|ti|mis)*, sertlik, yumru, kitle, mor*, agri*',
      ),
      compilePhrases(
        `(${CANNOT}|${NOT}) (even )?keep* ~ down, nothing ~ stay* down, comes straight back, midesinde ~ (durmuyor|kalmiyor|tutamiyor)`,
      ),
    ],
  },
  {
    code: 'digestive',
    level: 'emergency',
    signs: [compilePhrasePair(BELLY, 'swollen, distended, bloated, sis, sis(ti|mis|kin)*, davul')],
    context: [compilePhrases(`hard, rigid, tight, sert, tas gibi, gergin, davul, ${VOMIT}`)],
    unless: compilePhrases('(better|softer|fine|relie*) (after|once|when), \\w+[iu]nca rahatl*'),
  },
  {
    code: 'digestive',
    level: 'emergency',
    signs: [
      compilePhrases('scream*, (draw|pull)* ~ (legs|knees), ciglik*, kivran*, bacaklarini ~ cek*'),
    ],
    context: [
      compilePhrases(
        'pale, (goes|went|turns) (white|quiet), in (waves|bouts), every \\d+ ~ min*, dakikada bir, dalga dalga, solgun*, soluyor, sapsari, bembeyaz, rengi ~ (at|sol|kac)*',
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
    signs: [
      compilePhrasePair(
        VOMIT,
        `([5-9]|1\\d|five|six|seven|eight|nine|ten) times, non ?stop, all (day|night), constantly, every (hour|half hour|\\d+ min*), ${NOT} stop,
 ([5-9]|1\\d|bes|alti|yedi|sekiz|dokuz|on) (kez|kere|defa|sefer), durmadan, araliksiz, durmuyor, saat basi`,
      ),
    ],
    unless: compilePhrases('spit* up, gaining, az az, kilosu iyi, kilo aliyor'),
  },
  {
    code: 'dehydration',
    level: 'doctorToday',
    signs: [
      compilePhrasePair(
        'diarrhea, watery, ishal*, su gibi',
        '([89]|[12]\\d|eight|ten|twelve|sekiz|on) (times|kez|kere|defa), every hour, saat basi',
      ),
    ],
  },
  {
    code: 'digestive',
    level: 'emergency',
    signs: [compilePhrasePair(BELLY, 'pain*, ache*, hurt*, sore, agri*, sanci*')],
    context: [
      compilePhrases(
        `(on the|lower|bottom) right, right (hand )?side, severe, agony, doubled over, (${NOT}|${CANNOT}) (stand|walk|straighten|let me touch), sag (alt|taraf|yan)*, siddetli, iki buklum, yuruyemiyor, dokundurtmuyor`,
      ),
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
        'soft (spot|bit), top of (his|her) head, fontanel*, eyes, bingildak*, gozleri',
        'sunk*, dip, dipped, dented, (sucked|caved) in, hollow, goc(mus|uk), cok(uk|mus|tu)*, cukur*',
      ),
      compilePhrasePair(
        'mouth, tongue, agzi, agzinin ici, dili',
        'is dry, dry and, parched, kuru, kupkuru, kurudu, kurumus',
      ),
      compilePhrases(`(no|without|without any) tears, dry (mouth|tongue), (is|looks|seems|hes|shes|getting) dehydrated,
        (fewer|(only|just|had) (one|1|two|2)|hardly any|barely any|no) wet, (barely|hardly) (wet|pee*|weed),
        (goz ?yas*|yas) ~ (yok|gelmiyor|akmiyor|cikmiyor), gozyassiz, (cisi|idrari) ~ azal*, (sadece|yalnizca|saatte|beri|bugun) (bir|1|iki|2|tek) (kez |kere |defa |tane )?(islak|bez*|cis*|idrar*), susuz kal*`),
    ],
  },
  {
    code: 'dehydration',
    level: 'doctorToday',
    signs: [POOR_FEEDING],
    maxAgeDays: THREE_MONTHS_DAYS,
    unless: compilePhrases(
      '(from|take) ~ bottle, (left|right|one) (side|breast), dummy, pacifier, shield*, biberon*, emzi(k|g)*, (sol|sag|tek) (meme|gog)*',
    ),
  },
  {
    code: 'dehydration',
    level: 'doctorToday',
    signs: [
      compilePhrases(
        '(less than|under|barely|not even) half ~ (usual*|normal*|feeds|milk|bottles), yarisi(ni bile| kadar|ndan az)',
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
        'projectile, forceful*, with force, across the room, (shoots|shot|shooting) out, fountain, like a hose, hit the wall, fiskir*, tazyik*, (hortum|cesme|fiskiye) gibi',
      ),
    ],
    context: [compilePhrases(`${VOMIT}, after ~ feed*, spit*, cikar*`)],
    maxAgeDays: SIX_MONTHS_DAYS,
  },
];
