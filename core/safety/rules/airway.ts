import { compilePhrasePair, compilePhrases } from '../../phrases';
import type { RedFlagRule } from './rule';
import { CANNOT, LETHARGY, NOT, POOR_FEEDING, VOMIT } from './sharedSigns';

const BREATH = 'breath, breaths, breathe, breathes, breathing, nefes*, solu(k|g|n|yor)*';
const BLUE_OR_GRAY = `blue, bluish, blueish, purple, purplish, grey*, gray*, dusky, ashen, mor, mosmor,
  morar*, morlas*, morumsu, morluk, mavi*, gri, grimsi, griles*, kul (rengi*|gibi)`;
const SWELLING = 'swell*, swollen, puff*, ballooned, sis, sis(ti|mis|iyor|li|me|kin)*';
const GRUNTING = compilePhrases('grunt*, moan*, inl(iyor|eme|eyerek|edi)*, inilti*');

export const AIRWAY_RULES: RedFlagRule[] = [
  {
    code: 'choking',
    level: 'call112',
    signs: [
      compilePhrases(`(is|hes|shes|baby|still|started) choking, ^choking, choking (on|now|right now),
        (stuck|lodged|caught) in ~ (throat|airway|windpipe), ${CANNOT} (cough|cry or|make a sound|make any (sound|noise)),
        boguluyor, boguldu, (bogazin*|nefes borusu*|soluk borusu*) ~ (kacti|kacmis|takil*|kaldi|tikandi|durdu),
        oksuremiyor, tikandi kaldi`),
    ],
    unless: compilePhrases('let ?down, (fast|strong) flow, sut* ~ (hizli|tazyikli|fiskir*)'),
  },
  {
    code: 'choking',
    level: 'emergency',
    signs: [compilePhrases('choked, went down the wrong, genzine ~ kacti')],
    context: [
      compilePhrases(
        'wheez*, (still|keeps) cough*, cough* ~ since, hirilti*, (hala|beri) ~ oksur*',
      ),
    ],
  },
  {
    code: 'allergicReaction',
    level: 'call112',
    signs: [
      compilePhrases('anaphyla*, anafila*, throat ~ clos*'),
      compilePhrasePair(
        'lip, lips, tongue, throat, face, duda(k|g)*, dili, dilinde, yuzu, yuzunde',
        SWELLING,
      ),
    ],
  },
  {
    code: 'allergicReaction',
    level: 'call112',
    signs: [compilePhrases('hives, welts, kurdesen*, urtiker*, (her yeri|vucudu) ~ kabar*')],
    context: [compilePhrases(`${VOMIT}, wheez*, cough*, hoarse, hirilti*, oksur*, sesi ~ kisil*`)],
  },
  {
    code: 'breathing',
    level: 'call112',
    signs: [
      compilePhrases(`gasp*, (fighting|struggling) for (air|breath), (short|shortness|out) of breath, breathless,
        retraction*, indrawing, stridor, ${CANNOT} (get|catch) ~ (air|breath), head ~ bob* ~ breath*,
        (barely|hardly) breathing, soluk soluga, nefes nefese, havasiz kal*, burun kanat*, cekilme* (var|oluyor)`),
      compilePhrasePair(
        BREATH,
        `struggl*, labou?red, difficult*, trouble, working ~ hard, effort, hard time,
        zor, zorla, zorlan*, zorlu*, gucluk*, guclugu, darligi, daral*, sikinti*`,
      ),
      compilePhrasePair(
        'rib, ribs, ribcage, chest, breastbone, kaburga*, gogsu*, gogus kafes*',
        `(suck|pull|sink|cav|draw|tug|dip)* (right |way |deeply )?(in|inward*), (goes|going) in, heaving,
        (ice|iceri*|icine) ~ (cek|cok|gir|goc|bat)*, cokuyor, cekiliyor, cukurlas*`,
      ),
      compilePhrasePair('nostril*, nose, burun delik*', 'flar*, acilip, genisl*'),
      compilePhrasePair(
        'grunt*, inl(iyor|eme|eyerek)*, inilti*',
        '(every|each) breath, breath* out, nefes*',
      ),
    ],
  },
  {
    code: 'breathing',
    level: 'call112',
    signs: [compilePhrases(`${CANNOT} breathe?, nefes ~ alami*, nefes alamad*`)],
    unless: compilePhrases('breathe? through ~ nose, burnundan ~ nefes'),
  },
  {
    code: 'breathing',
    level: 'call112',
    signs: [
      compilePhrases(`${NOT} breath*, (stop*|quit) breathing, breathing ~ (stop*|paus*), (pause*|gaps) ~ breath*,
        apno?ea, apne, nefes* ~ (dur(du|uyor|ma|ak)*|kesil*|gitti), nefes (almiyor|almadi)*, nefessiz`),
    ],
    unless: compilePhrases(
      '(few|couple of|[2-9]|two|three|four|five) sec*, (birkac|bir kac|[2-9]|iki|uc|bes) (saniye*|sn)',
    ),
  },
  {
    code: 'skinColor',
    level: 'call112',
    signs: [
      compilePhrasePair('lip, lips, tongue, mouth, duda(k|g)*, dili, agzi*, agiz', BLUE_OR_GRAY),
      compilePhrases(`mottled ~ (cold|pale), (cold|pale) ~ mottled, (deathly|extremely|very|really) pale, white as a,
        (rengi|yuzu|benzi|teni) ~ (bembeyaz|kirec|kul gibi|cok soluk|cok solgun|atti), bembeyaz (oldu|kesildi)`),
    ],
  },
  {
    code: 'skinColor',
    level: 'call112',
    signs: [
      compilePhrases(`(turn*|went|gone|going|goes|looks|looking|hes|shes|skin|face) (is |a bit |all |quite |kind of |slightly |completely )?(blue|bluish|grey|gray|greyish|ashen|purple|dusky|mottled),
        morardi*, morariyor, morarip, mosmor, (rengi|yuzu|cildi|teni) ~ (mor|gri|alacali|morar*|mermer*)`),
    ],
    unless:
      compilePhrases(`lips ~ pink, pink lips, dudak* ~ pembe, (poo*|stool*|eyes|hands|feet) ~ (blue|bluish|grey|gray|purple),
      (elleri|ayaklari|dizi|bacagi|parmagi|tirnagi|yeri|alni) ~ (morar*|mosmor)`),
  },
  {
    code: 'breathing',
    level: 'emergency',
    signs: [
      compilePhrasePair(
        BREATH,
        `fast, faster, rapid*, quick, quickly, heavy, heavily, hard, shallow, harsh, whistl*, rasp*,
        high pitched, hizli, hizlan*, sik sik, kesik kesik, islik*, otme*, otuyor`,
      ),
      compilePhrases(
        'panting, [6-9]\\d (breaths|nefes), breath* ~ [6-9]\\d ~ minute, dakikada [6-9]\\d',
      ),
    ],
    unless: compilePhrases(
      '(then|and) ~ (normal|carries on|slows), sonra ~ (normal*|duzel*|yavasl*|devam*)',
    ),
  },
  { code: 'breathing', level: 'emergency', signs: [GRUNTING], needsFever: true },
  { code: 'breathing', level: 'emergency', signs: [POOR_FEEDING, LETHARGY], context: [GRUNTING] },
  {
    code: 'breathing',
    level: 'emergency',
    signs: [compilePhrases(`${CANNOT} swallow, yutkunamiyor, yutamiyor`)],
    context: [compilePhrases('drool*, saliva, salya*, tukuru*')],
  },
  {
    code: 'breathing',
    level: 'doctorToday',
    signs: [
      compilePhrases(
        'wheez*, whoop, whooping (sound|noise), hisilti*, (gogsu*|nefes*|ciger*) ~ hiril*, hiril* ~ nefes*',
      ),
    ],
  },
];
