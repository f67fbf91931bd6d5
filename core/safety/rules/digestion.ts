import { compilePhrasePair, compilePhrases } from '../../phrases';
import { SIX_MONTHS_DAYS } from '../temperature';
import type { RedFlagRule } from './rule';
import { CANNOT, NOT, STOOL, VOMIT } from './sharedSigns';

const BLOOD = 'blood, bloody, kan, kanl[ia]';
const BELLY = 'belly, tummy, stomach, abdomen, karni*, karin';

export const DIGESTION_RULES: RedFlagRule[] = [
  {
    code: 'digestive',
    level: 'emergency',
    signs: [
      compilePhrasePair(
        `${VOMIT}, (spit*|spat) up, cikardi*`,
        'green*, bile, bilious, (like|of) (spinach|grass|pesto), (grass|spinach|pea|olive) colou?r*, (cimen|cim|ot) (gibi|reng*), lime, yesil*, yemyesil, safra*, ispanak (gibi|reng*)',
      ),
    ],
  },
  {
    code: 'digestive',
    level: 'emergency',
    signs: [
      compilePhrases(
        '(it|its|one|time|which|colou?r) ~ green*, bile, bilious, safra*, (rengi|sonuncu*|sefer*) ~ (yesil*|yemyesil), cikan ~ yesil*',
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
        'jelly, jam, redcurrant, (cranberry|raspberry|strawberry) sauce, like (ketchup|red wine), marmelat*, dark red, maroon, jole*, recel*, salca gibi, visne*, bordo',
      ),
      compilePhrasePair(
        VOMIT,
        'everything, whatever, anything (he|she), her seyi, herseyi, (yedigini|ictigini|emdigini), ne (yese|icse|versem|verdiysem), su* bile',
      ),
      compilePhrasePair(
        'groin, (diaper|nappy) area, testic*, scrotum, (his|one) balls?, sack, (by|near|above|beside) his (willy|penis), kasig*, kasik bolge*, testis*, yumurtali[kg]*, torba*, haya(si|lari)*',
        'lump, bulge, swollen, swelling, big, bigger, huge, hard, dark, purple, pain*, hurt*, sis, sis(lik|ti|mis)*, sert, sertlik, yumru, kitle, mor*, agri*',
      ),
      compilePhrases(
        `(${CANNOT}|${NOT}) (even )?keep* ~ down, nothing ~ stay* down, (comes?|came|coming) (straight|right) back up, comes straight back, (ictigi|yedigi|emdigi) her ?sey* ~ (geri gel|cik)*, ne (yese|icse|emse|versem|verdiysem) ~ (cikar*|geri gel*), midesinde ~ (durmuyor|kalmiyor|tutamiyor)`,
      ),
    ],
  },
  {
    code: 'digestive',
    level: 'emergency',
    signs: [
      compilePhrasePair(
        BELLY,
        'swollen, distended, bloated, huge, balloon*, big, (like|as) @ drum, kocaman, sis, sis(ti|mis|kin)*, davul, balon*',
      ),
    ],
    context: [
      compilePhrases(`hard, rigid, tight, sert, tas gibi, gergin, davul, retch*, ogur*, ${VOMIT}`),
    ],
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
        'pale, (goes|went|turns) (white|quiet), in (waves|bouts|bursts), every \\d+ ~ min*, dakikada bir, dalga dalga, solgun*, soluyor, sapsari, bembeyaz, rengi ~ (at|sol|kac)*',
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
        'projectile, forceful*, powerful*, violent*, (flew|flies|sprays|sprayed) (out|across), uzaga, siddetl*, with force, across the room, (shoots|shot|shooting) out, fountain, like a hose, jet, hit the wall, fiskir*, tazyik*, (hortum|cesme|fiskiye) gibi',
      ),
    ],
    context: [
      compilePhrases(`${VOMIT}, after ~ feed*, spit*, (emme|beslenme|mama)* sonra, cikar*`),
    ],
    maxAgeDays: SIX_MONTHS_DAYS,
  },
];
