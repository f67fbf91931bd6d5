import { compilePhrasePair, compilePhrases } from '../../phrases';
import { THREE_MONTHS_DAYS } from '../temperature';
import type { RedFlagRule } from './rule';
import { CANNOT, NOT, RASH } from './sharedSigns';

// A parent who does not recognize a sign describes its appearance instead of naming it.

const NEWBORN_DAYS = 29;
const DURING_BREATH =
  compilePhrases(`(every|each) (breath|inhale|exhale), (when|whenever|time|as) s?he (breathes|inhales|exhales), (when|while) breathing,
  her (nefes|solu[kg])*, (nefes|soluk) (alirken|verirken|alinca|aldikca|alisinda|verisinde), solurken`);
const BLOCKED_NOSE = compilePhrases(
  '(blocked|stuffy) nose, snuffl*, snor(e|es|ing), burnu ~ tikali, burnundan, horl*',
);

export const OBSERVATION_RULES: RedFlagRule[] = [
  // Retractions
  {
    code: 'breathing',
    level: 'call112',
    signs: [
      compilePhrases(
        'dips?, dent*, hollow*, groove*, sink*, cav(es|ing), bob*, cukur*, oyu[kg]*, goc(uk|uyor), cok(uyor|me)',
      ),
    ],
    context: [DURING_BREATH],
  },
  // Grunting and stridor
  {
    code: 'breathing',
    level: 'emergency',
    signs: [
      compilePhrases(
        'sounds?, noises?, squeak*, whistl*, hums?, sighs?, bleat*, ses, sesi, islik*, otuyor, otme',
      ),
    ],
    context: [DURING_BREATH],
    unless: BLOCKED_NOSE,
  },
  // Low muscle tone
  {
    code: 'unresponsive',
    level: 'call112',
    signs: [
      compilePhrases(`(arms|limbs) (just )?(dangl|hang|flop)* ~ (lift|pick)*, (s?he|body) (feels|is|went) ~ (heavy and loose|slack|like jelly|boneless), hasnt moved (or|at all|for), no strength in,
      kollari (sarkiyor|tutmuyor), eli kolu (dusuyor|tutmuyor), hic kipirdamiyor, cansiz gibi`),
    ],
  },
  // A newborn who sleeps through feeds
  {
    code: 'seriousIllness',
    level: 'emergency',
    signs: [
      compilePhrases(`(slept|asleep|sleeping) (for )?([89]|1[0-2]|eight|nine|ten|eleven|twelve) hours (straight|now|without|and), (sleep*|slept) through ~ feeds,
      ([89]|1[0-2]|sekiz|dokuz|on|on bir|on iki) saattir uyuyor, (emmeye|emmek icin) (bile )?(kalkm|uyanm)(adi|iyor)`),
    ],
    maxAgeDays: NEWBORN_DAYS,
  },
  // A day's intake of a few mouthfuls
  {
    code: 'dehydration',
    level: 'emergency',
    signs: [
      compilePhrases(`(only|just|barely) ~ (\\d\\d? ml|[12] (oz|ounces?)|one feed) (all day|today|since (yesterday|last night|this morning)),
      (butun gun|gun boyu|bugun|dunden beri|sabahtan beri) (toplam|sadece|ancak|yalnizca) (\\d\\d? (ml|cc)|(bir|1) (kez|kere) emdi)`),
    ],
    maxAgeDays: THREE_MONTHS_DAYS,
    unless: compilePhrases('pump*, express*, sag(dim|iyorum|abil)*, pompa*'),
  },
  // Focal and absence seizures
  {
    code: 'seizure',
    level: 'emergency',
    signs: [
      compilePhrases(
        'freez(es|ing), froze, star(es|ed|ing), shudder*, trembl*, twitch*, don(up|du|uyor), titre*, titri*, segir*',
      ),
    ],
    context: [
      compilePhrases(`smack* @ lips, lip smack*, (${NOT}|${CANNOT}) (hear|see) (us|me), eyes ~ to (the|one) side,
      sapirdat*, gozleri ~ (yana|yukari|tarafa) (bak|kay|don)*`),
    ],
    unless: compilePhrases(
      '(at|watching) ~ (eating|food|plate|tv|screen|cartoons), yemeg*, televizyon*',
    ),
  },
  // A non-blanching rash, tested without a glass
  {
    code: 'nonBlanchingRash',
    level: 'call112',
    signs: [
      compilePhrases(
        '(stay|remain|keep)* ~ (colou?r|red|dark|visible) when, gerince ~ (solmuyor|kaybolmuyor|duruyor)',
      ),
    ],
    context: [compilePhrases(RASH)],
  },
  // Mottling
  {
    code: 'skinColor',
    level: 'emergency',
    signs: [
      compilePhrasePair(
        'lacy, lace, marbl*, web like, net like, dantel*, mermer*, ag gibi, harita gibi, damar damar',
        'purple, blue, bluish, mor, morumsu',
      ),
    ],
    unless: compilePhrases('(goes|fades) ~ warm*, isininca ~ gec*'),
  },
  // Signs of meningitis
  {
    code: 'seriousIllness',
    level: 'emergency',
    signs: [
      compilePhrases(`(hat(es|ing)|avoid*|sensitive to|squint* (at|in)|hid* from) @ (bright )?lights?, (hold|keep)* @ (neck|head) ~ (straight|still), (${NOT}|${CANNOT}) (look down|turn @ head),
      isiktan kac*, (basini|kafasini|boynunu) ~ (egemiyor|ceviremiyor|oynatmiyor)`),
    ],
    needsFever: true,
  },
  // An incarcerated hernia
  {
    code: 'digestive',
    level: 'emergency',
    signs: [
      compilePhrases(
        `hard, firm, stuck, purple, dark, tender, (${NOT}|${CANNOT}) (go|push)* ~ in, sert*, mor*, girmiyor, itemiyorum`,
      ),
    ],
    context: [compilePhrases('hernia, fiti[kg]*')],
  },
  // No meconium yet
  {
    code: 'digestive',
    level: 'emergency',
    signs: [compilePhrases('first (poo*|stool|dirty), meconium, ilk kaka*, mekonyum*')],
    context: [
      compilePhrases(
        'when (do|does|will|should), waiting, yet, yapmadi, gelmedi, ne zaman, bekliyor*',
      ),
    ],
    minAgeDays: 2,
    maxAgeDays: 7,
  },
  // A deformed limb
  {
    code: 'injury',
    level: 'emergency',
    signs: [
      compilePhrasePair(
        'arm, leg, wrist, elbow, ankle, kolu, bacagi, bilegi, dirsegi',
        '(odd|strange|weird|unnatural) (angle|shape), wrong way, crooked, yamuk, yamuldu, ters dondu',
      ),
    ],
  },
  // Signs of a skull fracture
  {
    code: 'headInjury',
    level: 'emergency',
    signs: [
      compilePhrases(
        'bruis* behind @ ears?, (two|both) black eyes, (panda|raccoon) eyes, kula[kg]* arkasi* ~ morar*',
      ),
      compilePhrasePair(
        'head, skull, scalp, kafasi*, basin(da|in)',
        '(squishy|boggy|spongy) (swelling|lump|bump), (yumusak|su dolu) ~ sislik',
      ),
    ],
  },
];
