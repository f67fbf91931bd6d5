import { compilePhrasePair, compilePhrases } from '../../phrases';
import { THREE_MONTHS_DAYS } from '../temperature';
import type { RedFlagRule } from './rule';
import { NOT, POOR_FEEDING, VOMIT } from './sharedSigns';

const NO_URINE = compilePhrases(`
  (no|without|${NOT} had|havent had|havent changed) ~ (wet (nappy|nappies|diaper*|one)|wee|pee|urine),
  ${NOT} (pee*|weed|wee|weeing|urinat*|wet a|passed urine), (nappy|nappies|diaper*) ~ dry, (nappy|nappies|diaper*) ${NOT} (been )?wet, last (wee|pee), ${NOT} (been for|done|had) a (wee|pee), ${NOT} been to the (toilet|loo), tuvalete gitmedi, dry (nappy|nappies|diaper*), last wet, (been|stayed|bone) dry (since (yesterday|last night)|for \\d+ hours),
  (cis*|idrar*) ~ (yapmadi|yapmiyor|yapamiyor|yok|gelmedi|cikmadi), bez* ~ (kuru|kupkuru|islak degil|bos|islanmadi|islatmadi|islanmiyor|islatmiyor), isemedi`);

export const DEHYDRATION_RULES: RedFlagRule[] = [
  {
    code: 'dehydration',
    level: 'emergency',
    signs: [
      compilePhrases(`too (weak|tired|sleepy) to (feed|suck|drink), refus* (all|every) (feed*|fluid*|drink*), ${NOT} (drink*|drunk) (anything|at all),
      ${NOT} (feed*|fed|take any \\w+) at all, hic ?bir ?sey (icmiyor|icemiyor|icmedi), (emecek|emmeye|cekmeye|cekecek) ~ (gucu|hali|mecali|dermani|takati) (yok|kalmadi)`),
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
        'soft (spot|bit), top of @ head, fontanel*, eyes, bingildak*, gozleri',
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
];
