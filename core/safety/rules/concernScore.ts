import { compilePhrases, isAsserted } from '../../phrases';
import type { RedFlag } from '../redFlag';
import { BREATH, JERKING, RASH, VOMIT } from './sharedSigns';

// Single words in any order, for a message that no rule recognizes. Each group counts once.

const STRONG_GROUPS = [
  `${BREATH}, gasp*, rattl*, wheez*, heav(es|ing), chok*, hiril*, inl(iyor|eme)*, tikan*, bogul*`,
  'blue, bluish, purple, grey*, gray*, pale, ashen, mor, mosmor, morar*, gri, grimsi, bembeyaz, solgun*, benzi',
  `${JERKING}, stiff, rigid, jolt*, episode, kaskati, kitlen*, kilitlen*, atiliyor`,
  'limp, weak, drowsy, dazed, vacant, lifeless, faint*, halsiz*, baygin*, gevse*, cansiz, hareketsiz*, dermansiz*',
  'swell*, swollen, bulg*, puff*, (blowing|blown|blew) up, sis, sis(ti|mis|lik|iyor)*, kabari[kg]*, (balon|davul) gibi',
  'blood*, bleed*, bruis*, kan, kanl[ia], kan(iyor|adi|ama)*, morlu[kg]*',
  `never (heard|seen), not (right|himself|herself|like (him|her)), something ~ wrong, strange*, weird*, odd, horrible,
  tuhaf*, garip*, (duymadigim|gormedigim), (eskisi|her zamanki) gibi degil, bir (hal|sey) oldu`,
  'lost (his|her|my) temper, lost it with, rough with, cinnet*, (babasi|esim|kocam|bakici) sinirlen*',
];

const WEAK_GROUPS = [
  'lips, tongue, throat, chest, neck, head, face, eyes, duda[kg]*, dili, bogaz*, gogsu, boynu*, kafa*, basi(nin|ni)?, yuzu, surati, gozleri',
  'colou?r, dark, black, rengi, renkli, koyu, kipkirmizi, simsiyah',
  'sudden*, just (now|had|found|happened), (minutes|hour) ago, (and|is|hes|shes) now, now (hes|shes), birden, aniden, az once, demin, simdi',
  'spread*, worse, fast, rapidly, again and again, yayil*, hizla, gittikce, giderek, tekrar tekrar',
  'fell, hit, banged, slipped, pulled, dropped, spil*, accident, found (him|her), dustu, carpti, kaydi, cekti, devril*, dokuldu, kacti, buldum',
  'swallowed, drunk, drank, chewed, sucking on, icmis, yemis, yalamis, yutmus',
  'pool, pond, stairs, stove, hob, shed, remote, socket, havuz*, merdiven*, ocak*, soba*, bodrum*, kumanda*, priz*',
  'egg*, peanut*, cashew*, sesame, nuts, yumurta, fistik*, kaju*, tahin*, ceviz*',
  'fever*, temp, temperature, hot, ates*, sicak geliyor',
  'scream*, shriek*, agony, whimper*, ciglik*, bagiriyor, kivran*',
  'sleepy, quiet, silent, uykulu, sessiz*, durgun*, yorgun, cok uyudu',
  'cough*, oksur*',
  'cant, couldnt, unable, struggl*, barely, \\w+[ae]miyor, zorlan*',
  'scared, terrified, panic*, korktum, korkuyorum, panik*',
  RASH,
  VOMIT,
];

const REASSURING_GROUPS = [
  'fine, happy, happily, playing, smil*, laugh*, cheerful, (feeding|eating|drinking|gaining) well, keyfi (iyi|yerinde), oynuyor, guluyor, neseli, iyi, rahatliyor, rengi normal, graze*, knees?, shins?, dizi, dizleri*',
  'excited, tantrum*, teething, dream*, when i (put|dress|change), (in|during) (his|her) sleep, straining, heyecan*, sinirlenince, dis cikar*, uykusunda, dalarken, ikin*',
  'how (do|can|long|many|much|often), when (can|do|does|should|will), which, routine, tips, nasil, ne zaman, hangi, oneri*',
];

const compileGroups = (groups: string[], weight: number) =>
  groups.map((phraseList) => ({ pattern: compilePhrases(phraseList), weight }));

const WEIGHTED_PATTERNS = [
  ...compileGroups(STRONG_GROUPS, 2),
  ...compileGroups(WEAK_GROUPS, 1),
  ...compileGroups(REASSURING_GROUPS, -1),
];
const MIN_URGENT_SCORE = 3;
const MIN_EMERGENCY_SCORE = 4;

/** Flags a `message` whose worrying words outweigh its reassuring ones by `MIN_URGENT_SCORE`. */
export function assessConcernScore(message: string): RedFlag | null {
  const score = WEIGHTED_PATTERNS.filter(({ pattern }) => isAsserted(message, pattern)).reduce(
    (total, { weight }) => total + weight,
    0,
  );
  if (score < MIN_URGENT_SCORE) return null;
  return {
    code: 'seriousIllness',
    level: score >= MIN_EMERGENCY_SCORE ? 'emergency' : 'doctorToday',
  };
}
