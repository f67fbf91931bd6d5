import { compilePhrasePair, compilePhrases } from '../../phrases';
import { SIX_MONTHS_DAYS } from '../temperature';
import type { RedFlagRule } from './rule';
import { LETHARGY, NOT, VOMIT } from './sharedSigns';

const FELL =
  '(dustu|dusmus|dusup|yuvarlandi|yuvarlanmis|dusurdu|dusurmus|cakildi|kapaklandi|uctu)*';
const IMPACT_SIGNS = [
  compilePhrasePair(
    'head, forehead, skull, temple, kafa*, bas(i|ini|inin|ina), aln(i|ini)',
    'hit, bump, bumped, banged, bang to, knock, knocked, smacked, whacked, bashed, cracked, landed, fell, injur*, carp(ti|mis|ma|inca|ip)*, (betona|tasa|fayansa|mermere|koseye) gel(di|mis), vur(du|mus)*, darbe*',
  ),
  compilePhrases(`(fell|fallen|rolled|after (falling|rolling)|tumbled|slipped|toppled|slid|dived|tipped) (right |straight |backwards |head first |headfirst )?(off|from|out|down|onto|to the|through|into the|backwards|over and), fell (on|over|and|about|earlier|yesterday|this|at|last|today|hard), (pram|buggy|stroller|car seat|bouncer) (tipped|fell|overturned), (puset|ana kucagi)* ~ (devrildi|dustu),
    (had|took|after|since) (a|the|his|her) (bad |big |nasty )?(fall|tumble), dropped (him|my baby|the baby|our baby|my newborn), dropped her (on|onto|from|while|when|and|by), i dropped her$,
    [a-z]+(dan|den|tan|ten) (\\w+ ){0,2}${FELL}, (yere|betona|fayansa|parkeye|ustu|kayip|sirtustu|yuzustu|\\w+ken|once|dun|sabah) ${FELL}, dustukten, (bebegi*|cocugu*) ~ dusurdu*, (yatak|koltuk|kanepe|kucag|puset)* (yere|asagi) kay(di|mis)`),
];
/** Too ambiguous to count without a warning sign. */
const POSSIBLE_IMPACT = compilePhrases(
  `fell, fall (down|from|off), (yesterdays|todays|that|mornings) fall, (came|went|flew) (off|over), landed, ${FELL}, dusme(den|sinden) sonra, dustug*, \\w+[dt][ae]n ~ devril(di|mis)`,
);
const WARNING_SIGNS =
  compilePhrases(`${VOMIT}, sleepy, unsteady, wobbl*, stagger*, dizzy, pupil*, dent, boggy, squishy, spongy, (big|huge|large|soft|massive) ~ (lump|bump|swelling|egg), (fluid|liquid|clear|watery|blood|bleeding) ~ (ears?|nose|nostrils?),
  (acting|walking|talking) (odd|strange|weird|funny)*, not (himself|herself), ${NOT} (cry (at first|straight|right|for)|stop* (crying|screaming)), went (quiet|silent|pale), ${NOT} (remember|recogni*), cant remember, wants to sleep, goose egg, same question, (cranky|irritable|off @ food) ~ since, hatirlamiyor, tanimiyor, ayni soruyu, headache,
  uykulu, uyumak istiyor, denge*, sendel*, yalpal*, goz ?bebe*, gocuk, gocme, cokuk, cokme, (buyuk|kocaman|yumusak|yumurta) ~ sis*, (kulag*|burnu*) ~ (sivi|su|kan)*, (garip|tuhaf) davran*, susmuyor, sesi (cikmadi|kesildi)`);
const HIGH_PLACES =
  compilePhrases(`stairs, staircase, steps, window, balcony, bunk, changing (table|unit), high ?chair, counter*, worktop, table, trolley, cart, met(re|er)*, [3-9] (feet|ft), shoulders, climbing frame, head ?first, (kafa|bas|tepe) ?ustu, (onto|on) (the )?concrete, betona, top of the slide,
  merdiven*, pencere*, camdan, balkon*, ranza*, alt (degistirme|acma), mama sandalye*, tezgah*, masa(dan|sindan), yuksek*, damdan, catidan, agactan, duvardan, traktor*, omzu*, market arabasi*, kaydira*`);

export const HEAD_INJURY_RULES: RedFlagRule[] = [
  {
    code: 'shaken',
    level: 'call112',
    signs: [
      compilePhrases(`(shook|shaken|shaked) (him|the baby|my baby|our baby|my son|my daughter), (i|and|he|husband|partner|dad|nanny|boyfriend|have|ive) (shook|shaken) her, gave (him|her) a ~ shake, (jerked|jolted|yanked) (him|her|the baby),
      (was|been|got) shaken, (i|and) (threw|flung|slammed) (him|her|the baby) (on|onto|into|down|against), (onu|bebegi*|cocugu*) (yataga|yere|koltuga|duvara) firlat*, (was|been|were) shaking (him|the baby|my baby), (shak|jiggl|bounc|rattl)* (him|her|the baby) ~ (hard|strongly|violently|roughly|in anger), head ~ (whipp|snapp|flopp)* back and forth,
      hirpala(di|mis)*, (omuz|kol)larindan ~ salla(di|mis)*, sars(tim|ti|mis|misim|tik|tig*), silkele(di|mis)*, (siddetle|sertce|sert|sinirle|sinirlenip|hizlica|ofkeyle) ~ salla(di|mis)*`),
    ],
  },
  { code: 'headInjury', level: 'emergency', signs: IMPACT_SIGNS, maxAgeDays: SIX_MONTHS_DAYS },
  { code: 'headInjury', level: 'emergency', signs: IMPACT_SIGNS, context: [LETHARGY] },
  {
    code: 'headInjury',
    level: 'emergency',
    signs: [...IMPACT_SIGNS, POSSIBLE_IMPACT],
    context: [WARNING_SIGNS],
  },
  { code: 'headInjury', level: 'emergency', signs: IMPACT_SIGNS, context: [HIGH_PLACES] },
];
