import { compilePhrasePair, compilePhrases } from '../../phrases';
import { SIX_MONTHS_DAYS } from '../temperature';
import type { RedFlagRule } from './rule';
import { CANNOT, LETHARGY, NOT, VOMIT } from './sharedSigns';

const INGESTION = `swallow*, ate, eaten, drank, drunk, gulp*, ingest*, sip, sipped, swig, mouthful, lick*, chew*, bit into, bitten, suck*,
  got into, got hold of, in (his|her) mouth, (found|caught) (him|her), yut*, ic(ti|mis|erken|iver)*, ye(di|mis|rken)*, yala*, cigne*,
  isir(di|mis)*, agzin(a|da)*`;
const DANGEROUS_OBJECT =
  'batter(y|ies), button cell, coin cell, magnet*, water bead*, orbeez, pil, pil(i|in|ler)*, miknatis*, su (boncu|maymun)*';
const POISON = `bleach, detergent, (laundry|washing|dishwasher) (pod|capsule|tab|liquid|powder)*, cleaner, cleaning (product|spray|fluid|liquid)*,
  chemical*, poison, pesticide, antifreeze, petrol, paraffin, thinner, white spirit, (lamp|essential|eucalyptus|tea tree) oil, nail (polish|varnish), perfume,
  sanitis*, sanitiz*, mouthwash, alcohol, vodka, wine, vape, e liquid, nicotine, cigarette*, cannabis, mothball*, (wild|garden) (mushroom|berr)*,
  house ?plant, descaler, pills, tablets, (my|grand*|nan*|dads|mums|moms|husbands) ~ (pill|tablet|medic*|meds), (whole|half (a|the)) bottle of (calpol|paracetamol|ibuprofen|medicine|syrup|tylenol),
  camasir suyu*, deterjan*, tuz ruhu*, kirec (coz|sok)*, yag coz*, lavabo ac*, temizlik (malzeme|urun)*, temizleyici*, yumusatici*, parlatici*, kimyasal*,
  zehir, zehri*, zehiri*, (bocek|fare|tarim|sinek) ilac*, tiner*, benzin*, gaz ?yagi*, aseton*, kolonya*, parfum*, dezenfektan*, alkol*, raki, izmarit*, sigara*, naftalin*,
  hap, hap(i|lar)*, kapsul*, (bulasik|makine*) tablet*, ilac(im|lar)*, (tansiyon|kalp|seker|uyku|depresyon) ilac*, (surub*|sise*) ~ (hepsini|tamamini|yarisini), yabani mantar*`;
const PARENT_INTAKE = compilePhrases('i (drank|ate|took|have drunk), (ictim|yedim|iciyorum)');
const HEAD_IMPACT_SIGNS = [
  compilePhrasePair(
    'head, forehead, skull, kafa*, bas(i|ini|inin|ina), aln(i|ini)',
    'hit, bumped, banged, knocked, smacked, whacked, bashed, cracked, landed, fell, injur*, carp(ti|mis|ma|inca)*, vur(du|mus)*, darbe*',
  ),
  compilePhrases(`(fell|fallen|rolled|tumbled|slipped|toppled) (right |straight |backwards )?(off|from|out of|down|onto|backwards|over and), fell (on|over), (had|took|after|since) (a|the|his|her) (fall|tumble),
    dropped (him|my baby|the baby|our baby), dropped her (on|onto|from|while|when|and|by|[.]),
    [a-z]+(dan|den|tan|ten) (yere |asagi |asagiya |betona )?(dustu|dusmus|yuvarlandi|dusurdu)*, (yere|ustu|kayip|sirtustu|yuzustu) (dustu|dusmus|dusurdu)*, dustukten, (bebegi*|cocugu*) ~ dusurdu*`),
];

export const INJURY_RULES: RedFlagRule[] = [
  {
    code: 'shaken',
    level: 'call112',
    signs: [
      compilePhrases(`(shook|shaken) (him|the baby|my baby|our baby|my son|my daughter), (i|and|husband|partner|dad|nanny|boyfriend|have|ive) (shook|shaken) her,
      (was|been|got) shaken, sars(tim|ti|mis|misim|tik), (siddetle|sertce|sinirle|hizlica) ~ (salladi|silkeledi)*`),
    ],
  },
  {
    code: 'injury',
    level: 'call112',
    signs: [
      compilePhrases(`drown(ed|ing), (went|slipped|slid|was|found|been) ~ (under ?water|under the (bath ?)?water), face down in ~ (bath|water|pool), fell in* ~ (pool|pond|water|sea|bucket),
        electric shock, electrocut*, (got|had) a shock, (inhaled|breathed in) ~ (smoke|fumes|gas), carbon monoxide, gas leak, car (crash|accident), (hit|run over) by a car,
        knocked (out|unconscious), (cord|string|rope) ~ (around|round) ~ neck, (tv|dresser|wardrobe|drawers|bookcase) fell,
        (suya|havuza|denize|kovaya|kuvete) (dustu|batti|dusmus)*, suyun (altinda|altina|icine) ~ (kal|kay|gir|bat)*, elektri* carp*, akima kapil*, (soba*|duman*|gaz*) ~ (zehirlen*|soludu|etkilen*),
        karbon ?monoksit*, gaz kacagi, trafik kazasi, kaza (yaptik|gecirdik), araba carp*, boynuna ~ dolan*, (uzerine|ustune) ~ devril*`),
      compilePhrasePair(
        'bleed*, blood, nosebleed, kan, kani, kanama*, kaniyor',
        `(${NOT}|${CANNOT}) stop*, pouring, gushing, spurting, durm(uyor|adi), durduram*, dinmiyor, fiskir*`,
      ),
    ],
  },
  {
    code: 'swallowedObject',
    level: 'emergency',
    signs: [
      compilePhrases(
        `${INGESTION}, missing, is gone, ${CANNOT} find, up (his|her) nose, kayip, eksik, bulami*, bulamad*, (yerinde|ortada) yok, burnuna, kulagina`,
      ),
    ],
    context: [compilePhrases(DANGEROUS_OBJECT)],
  },
  {
    code: 'swallowedObject',
    level: 'emergency',
    signs: [compilePhrases('pil* ~ (biri|tanesi) yok, pili yok')],
  },
  {
    code: 'swallowedObject',
    level: 'emergency',
    signs: [
      compilePhrasePair(
        'swallowed, yut(tu|mus)*',
        `coin*, pin, needle, nail, screw, glass, marble, bead, lego, earring, ring, button, toy, plastic, metal, sharp, something, clip,
        para*, lira*, igne*, civi*, vida*, cam, bilye*, misket*, boncu*, kupe*, dugme*, oyunca*, plastik, toka*, bir ?sey*, cisim`,
      ),
    ],
  },
  {
    code: 'poisoning',
    level: 'emergency',
    signs: [compilePhrases(POISON)],
    context: [compilePhrases(INGESTION)],
    unless: PARENT_INTAKE,
  },
  {
    code: 'poisoning',
    level: 'emergency',
    signs: [
      compilePhrases('overdos*, poisoned, zehirlen(di|mis)*'),
      compilePhrasePair(
        'dose*, medicine, paracetamol, calpol, ibuprofen, tylenol, nurofen, doz*, ilac*, suru(p|b)*, parasetamol, dolven',
        'too much, double*, wrong, adult, by (mistake|accident), accidentally, times the, yanlis*, (iki|2|uc|on) kat*, fazla (ver|icir|kac)*, cift',
      ),
    ],
  },
  { code: 'headInjury', level: 'emergency', signs: HEAD_IMPACT_SIGNS, maxAgeDays: SIX_MONTHS_DAYS },
  { code: 'headInjury', level: 'emergency', signs: HEAD_IMPACT_SIGNS, context: [LETHARGY] },
  {
    code: 'headInjury',
    level: 'emergency',
    signs: HEAD_IMPACT_SIGNS,
    context: [
      compilePhrases(`${VOMIT}, sleepy, unsteady, wobbl*, pupil*, dent, boggy, squishy, (big|huge|large|soft) ~ (lump|bump|swelling|egg), (fluid|blood|bleeding) ~ (ear|nose),
      acting (odd|strange|weird)*, stairs, window, balcony, bunk, changing (table|unit), high ?chair, counter*, worktop, trolley, (shopping )?cart, met(re|er)*,
      uykulu, uyumak istiyor, denge*, sendel*, goz ?bebe*, gocuk, cokuk, (buyuk|kocaman|yumusak) ~ sis*, (kulag*|burnu*) ~ (sivi|su|kan)*, merdiven*, pencere*, camdan, balkon*, ranza*, alt (degistirme|acma), mama sandalye*, tezgah*, masadan, yuksek*`),
    ],
  },
  {
    code: 'burn',
    level: 'emergency',
    signs: [
      compilePhrases(
        'scald*, (burned|burnt) (his|her|him|their)*, got (burned|burnt), a burn, haslandi, (eli|kolu|bacagi|yuzu|ayagi|parmagi|gogsu)* ~ (yandi|yakti), yanik (var|oldu|olustu)',
      ),
      compilePhrasePair(
        '(hot|boiling) (water|tea|coffee|oil|soup|drink), (my|of) (tea|coffee), kettle, kaynar, (sicak|kizgin) (su|yag|corba|sut)*, cay, cayi*, caydanli*, kahve',
        'spil*, splash*, pulled, poured, tipped, knocked, dok(ul|tu)*, sicra*, devir*, devril*',
      ),
      compilePhrasePair(
        'oven, stove, iron, radiator, heater, straightener*, soba*, utu*, firin*, ocag*',
        'touched, grabbed, blister*, degdi*, dokundu, yapisti, su topla*',
      ),
    ],
  },
  {
    code: 'injury',
    level: 'emergency',
    signs: [compilePhrases('bruis*, morluk*, morlugu, curuk*')],
    maxAgeDays: SIX_MONTHS_DAYS,
    unless: compilePhrases(
      'since birth, birthmark, injection, vaccin*, jab*, dogustan, dogdugundan, dogumdan beri, asi*',
    ),
  },
  {
    code: 'injury',
    level: 'doctorToday',
    signs: [
      compilePhrases(`(${NOT}|${CANNOT}|refus* to|stopped) (use|using|move|moving|lift|stand on|walk on) ~ (arm|leg|foot), (${NOT}|${CANNOT}|refus* to) (put*|bear*) ~ weight on (it|his|her|the|that),
        (${NOT}|${CANNOT}|refus* to) bear* weight, (arm|leg|wrist|bone) ~ (broken|deformed|hanging), (deep|gaping) (cut|wound|gash), (cut|wound) ~ (deep|gaping), (dog|cat|snake|scorpion) (bit|bite|stung|scratched), (bitten|scratched) by a ~ (dog|cat|snake),
        a tick, (stuck|pushed|put|shoved) ~ (up|in|into) (his|her) (nose|nostril), hair ~ (wrapped|wound|tight) ~ (toe|finger|penis),
        (kolunu|bacagini) ~ (oynat|kullan|kaldir|kipirdat)a?miyor, (ayagi*|bacagi*|uzerine|ustune) ~ basamiyor, derin ~ (kesi*|yara*), (kasi|kafasi|cenesi|alni) ~ (yarildi|acildi),
        (kopek|kedi|yilan|akrep)* ~ (isirdi|tirmaladi|soktu), kene, keneyi, (burnuna|kulagina) ~ (soktu|sokmus|kacti), parmag* ~ sac ~ dolan*`),
    ],
  },
];
