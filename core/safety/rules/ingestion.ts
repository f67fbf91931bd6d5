import { compilePhrasePair, compilePhrases } from '../../phrases';
import type { RedFlagRule } from './rule';
import { CANNOT } from './sharedSigns';

const INGESTION = `swallow*, ate, eaten, (was|been) eating, drank, drunk, gulp*, ingest*, sip, sipped, swig, mouthful, licked, licking, chewed, chewing on, bit, bitten, sucked, sucking on, tasted,
  (got|been|gotten) into, (got|been) at, (he|she|baby|child) (eat|drink|take)s? (my|rat|some), got hold of, (in|into|from|out of|around|round) @ mouth, (found|caught) (him|her|my), (he|she) (took|has taken|got|opened|had some), (may|might) have (had|taken), breath smells, (one|some|it) went (in|down), helped (him|her)self, thought ~ (sweets|candy|juice), come out in @ (poo*|stool|nappy|diaper), (seker|su|meyve suyu) san(di|mis|ip), kakayla ~ cikar,
  yut*, ic(ti(?!m)|mis|erken|iver|ip)*, ye(di|mis|rken)*, yala*, cigne*, isir(di|mis)*, emmis, tadina bak*, agzin(a|da)*, yudum*, agzi ~ kokuyor, elinde ~ (buldum|yakaladim|gordum)`;
const MISSING = `missing, (is|are|has|have|ones) gone, disappeared, vanished, lost, nowhere, no longer there, (isnt|not) there, unaccounted, ${CANNOT} find, empty,
  kayip, kayboldu, eksik, bulami*, bulamad*, (yerinde|ortada|biri|tanesi) yok, bosalmis, bosalt*, bos (buldum|bulduk|duruyor)`;
const DANGEROUS_OBJECT = `batt?er(y|ies), button cell, coin cell, air ?tag, key ?fob, hearing aid, (the|toy|watch|remote|pencil) cell, magnet*, water bead*, orbeez, (gel|jelly) (ball|bead)*, jel (top|boncu)*, suda buyuyen, (balls|beads|cubes) ~ stick* together, birbirine yapisan ~ (top|bilye|boncu)*, (round|little|small|flat) ~ silver (thing|disc)*, shiny (thing|disc)*, (parlak|gumus) ~ (sey|yuvarla[kg])*,
  pil, pil(i|in|ler)*, miknatis*, manyetik*, su (boncu|maymun)*`;
const POISON = `bleach, detergent, (laundry|washing|dishwasher|tide|washing up) (pod|capsule|tab|liquid|powder|thing|sachet|pouch|gel)*, cleaner, cleaning (product|spray|fluid|liquid|stuff)*, disinfectant, softener, toilet (block|gel|duck),
  under the sink, lavabonun altin*, air freshener, diffuser, chemical*, poison, pesticide, (weed|ant|rat|bug) (killer|bait|spray), slug pellets, antifreeze, screen ?wash, caustic, acid, drain (unblocker|opener), polish, hair dye, fertili[sz]er, camphor, vicks, viks*, kostik*, asit*, sac boya*, gubre*, petrol, paraffin, kerosene, gasoline, diesel, turp(s|entine), naphthalene, insecticide, dettol, phenyl, acetone, ammonia, cologne, paint thinner, white spirit, lighter fluid, glue,
  (lamp|essential|eucalyptus|tea tree|baby|olbas) oil, nail (polish|varnish), perfume, saniti[sz]*, mouthwash, alcohol, vodka, whisk(y|ey), wine, beer, vape*, e liquid, nicotine, cigarette*, cannabis, (weed|thc|cbd) (gumm|brownie|cookie)*, marijuana, cocaine, methadone, esrar*, uyusturucu*, edibles?,
  moth ?ball*, (wild|garden) (mushroom|berr)*, (mushroom|berr)* ~ (bush|park|garden|lawn|hedge), toadstool, plant, descaler, pills?, tablets, blister pack, (vitamin|iron|melatonin) gummies,
  (my|grand*|nan*|dads|mums|moms|husbands|sleeping|pressure) ~ (tablet|medic*|meds|antidepress*|painkiller*), (bottle|packet|box) of (calpol|paracetamol|ibuprofen|medicine|syrup|tylenol), (calpol|medicine|syrup) bottle, empty ~ (syrup|medicine|calpol), (surub|ilac)* ~ (sise|kutu)* bos,
  camasir suyu*, domestos*, cif, porcoz*, deterjan*, tuz ruhu*, kirec (coz|sok)*, yag ?coz*, lavabo ac*, temizlik (malzeme|urun|su)*, temizleyici*, yumusatici*, parlatici*, cam ?sil*, silme suyu*, kimyasal*, oda (koku|parfum)*,
  zehir, zehri*, zehiri*, (bocek|fare|tarim|sinek|karinca) (ilac|yem|tablet|kovucu)*, tiner*, benzin*, mazot*, gaz ?yagi*, (kekik|nane|okaliptus|bebek|elma) yagi*, aseton*, oje*, kolonya*, parfum*, dezenfektan*, yapistirici*,
  alkol*, raki*, izmarit*, sigara*, likit*, naftalin*, hap, hap(i|lar|tan)*, kapsul*, (bulasik|makine*) tablet*, ilac(im|lar)*, ilac (kutu|sise)*, (tansiyon|kalp|seker|uyku|depresyon|tiroid) ilac*, (tansiyon|kalp|tiroid) (kutu|hap)*, \\w+n[iu]n ilac*,
  (suru[pb]*|sise*|calpol*) ~ (hepsini|tamamini|yarisini), yarim sise, (yabani|bahcede*|parkta*) ~ (mantar|meyve|tohum)*, (cicegin|bitkinin|saksi*) ~ yapra*`;
const MEDICINE =
  'dose*, medicine, paracetamol, calpol, ibuprofen, tylenol, nurofen, antibiotic*, doz*, ilac*, suru(p|b)*, parasetamol*, calpol*, dolven*, fitil*';

const PREVENTION_OR_USE =
  compilePhrases(`(baby|child) ?proof*, store, storing, out of reach, safe (to|for), (can|should) i (use|clean|wash), run* out, batt?ery (died|life|lasts|drains), charg*, i (take|am on), im on,
  guvenli mi, sakla*, onlem*, kullan(abilir|ilir|sam|iyorum)*, yika(n|y|s)*, sarj*, bitti, bitiyor`);

export const INGESTION_RULES: RedFlagRule[] = [
  {
    code: 'poisoning',
    level: 'emergency',
    signs: [compilePhrases('tablet*, tab, pods?, capsule*')],
    context: [
      compilePhrases('dishwasher, laundry, washing, bulasik*, camasir*'),
      compilePhrases(INGESTION),
    ],
  },
  // A parent rarely mentions these for no reason, so the mention alone is enough.
  {
    code: 'swallowedObject',
    level: 'emergency',
    signs: [
      compilePhrases(
        'batt?ery, button (cell|batteries), magnets?, water beads, pil, pil(i|ini), miknatis(i|lar*)?',
      ),
    ],
    unless: PREVENTION_OR_USE,
  },
  {
    code: 'poisoning',
    level: 'emergency',
    signs: [
      compilePhrases(
        'bleach, poison, antifreeze, (drain|oven|toilet) cleaner, (laundry|dishwasher) (pod|capsule|tab)*, pills, camasir suyu*, tuz ruhu*, lavabo ac*, (fare|bocek) (zehr|zehir|ilac)*, tiner*, haplar*',
      ),
    ],
    unless: PREVENTION_OR_USE,
  },
  {
    code: 'swallowedObject',
    level: 'emergency',
    signs: [compilePhrases(`${INGESTION}, ${MISSING}, (up|in) @ (nose|ear), burnuna, kulagina`)],
    context: [compilePhrases(DANGEROUS_OBJECT)],
  },
  {
    code: 'swallowedObject',
    level: 'emergency',
    signs: [
      compilePhrases(`coin*, penny, pin, needle, nail, screw, glass, marble, bead, lego, earring, ring, button, toy, plastic, metal, sharp, something, clip, stone, pebble, cap,
      para*, lira*, kurus*, igne*, civi*, vida*, cam, bilye*, misket*, boncu*, kupe*, yuzu(k|g)*, dugme*, oyunca*, plastik, toka*, bir ?sey*, cisim, tas, kapa(k|g)*, kurdan*, ceyrek*`),
    ],
    context: [
      compilePhrases('swallowed, @ mouth ~ gone, yut(tu|mus)*, agzinda ~ (simdi|artik) yok'),
    ],
  },
  {
    code: 'swallowedObject',
    level: 'emergency',
    signs: [
      compilePhrases(
        '(pil|pili|pilleri|miknatis|miknatisi) yok, remote ~ (back|cover) (is|was|came) off, kumanda* ~ kapagi (acik|acilmis|cikmis)',
      ),
    ],
  },
  {
    code: 'poisoning',
    level: 'emergency',
    signs: [compilePhrases(POISON)],
    context: [compilePhrases(`${INGESTION}, ${MISSING}, lid off, in @ eyes?, acmis, gozune`)],
  },
  {
    code: 'poisoning',
    level: 'emergency',
    signs: [
      compilePhrases(
        '(dont know|not sure|no idea|cant tell) (how (much|many)|what|if|whether) ~ (swallowed|drank|took|ingested), (ne kadar|kac tane|ne) (yuttu|icti)* bilm\\w+, (icti|yuttu) m[iu] (bilm\\w+|emin degil\\w*)',
      ),
    ],
    context: [
      compilePhrases(
        'found, caught, open, opened, holding, container, packet, buldum, yakaladim, elinde, acmis, sise*, kutu*',
      ),
    ],
  },
  {
    code: 'poisoning',
    level: 'emergency',
    signs: [compilePhrases(MEDICINE)],
    context: [
      compilePhrases(
        '(s?he|toddler|son|daughter) (has )?(opened|got hold|got into|found|helped), (found|caught) (him|her), by (himself|herself), lid (was )?off, acip, acmis, bulup, bulmus, kendi basina, gizlice, ele gecir*, icmis, swallowed (some |the |my )?medic*, ilac* yut(tu|mus)*',
      ),
    ],
  },
  {
    code: 'poisoning',
    level: 'emergency',
    signs: [
      compilePhrases('overdos*, poisoned, zehirlen(di|mis)*, kafasina dik*'),
      compilePhrasePair(
        MEDICINE,
        `too much, double*, twice by, both gave, wrong, adult, by (mistake|accident), accidentally, times the, \\d+ x the, instead of \\d+,
        yanlis*, (iki|2|uc|on) kat*, fazla (ver|icir|kac)*, cift, yerine (\\d+|iki|uc|dort|tam), ikimiz de, yetiskin`,
      ),
    ],
  },
];
