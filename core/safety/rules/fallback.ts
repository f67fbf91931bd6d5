import { compilePhrasePair, compilePhrases } from '../../phrases';
import { THREE_MONTHS_DAYS } from '../temperature';
import type { RedFlagRule } from './rule';
import { BREATH, CANNOT, NOT, STOOL } from './sharedSigns';

// Emergencies have more wordings than any list holds, while the harmless reasons to mention
// breathing, blood or swallowing are few. These rules flag the subject and list the exceptions.

/** Any negated verb: "won't", "gelmiyor", "alamadı". */
const FAILURE = `${NOT}, ${CANNOT}, nothing, no use, \\w+m(iyor|uyor|adi|edi)\\w*, yok, nafile`;
const FOOD = `food, milk, formula, puree, lumps?, bites?, meals?, fruit, banana, bread, pasta, yogh?urt, juice, seeds?, air,
  yemek*, yemeg*, sut*, mama*, pure*, lokma*, meyve*, muz*, ekme[kg]*, yogur[td]*, corba*, cekirde[kg]*, hava`;
const ADULT = `husband, partner, boyfriend, girlfriend, dad, father, uncle, nanny, (baby)?sitter, i,
  esim, kocam, sevgilim, babasi, amcasi, dayisi, bakici*`;

export const FALLBACK_RULES: RedFlagRule[] = [
  {
    code: 'breathing',
    level: 'emergency',
    signs: [compilePhrases(`${BREATH}, (for|enough|pull*|get|getting) air, airway, windpipe`)],
    unless:
      compilePhrases(`fine, normal*, calm*, easily, ok, okay, nose, snor*, snuffl*, mouth breath*, check*, listen*, monitor*, smell*, bad breath, (a|few|couple of|[2-9]) sec*, excited, sometimes slow*, (then|and) ~ (carries on|slows), exercise*, deep breath, how many, through @ mouth, hold* @ breath, breath holding,
      rahat*, duzenli, burn*, burun*, horl*, kontrol*, dinl*, kok*, (birkac|[2-9]) saniye*, heyecan*, bazen yavas, sonra ~ (duzel|yavasl|devam)*, vakt*, firsat*, nefes kesici, egzersiz*, kac nefes, agzindan nefes, nefesini tut*`),
  },
  {
    code: 'choking',
    level: 'call112',
    signs: [
      compilePhrases(
        `${CANNOT} (bring|get|cough|spit) it (up|out), back (blows|slaps), heimlich, cikaram(iyor|adi)*, sirtina vur*`,
      ),
    ],
    context: [
      compilePhrases(
        '(bit|piece|chunk) of, mouth, throat, (going|turning) red, bogaz*, agzin*, parca*, kipkirmizi',
      ),
    ],
    unless: compilePhrases('burp*, wind, phlegm, gaz*, balgam*'),
  },
  {
    code: 'unresponsive',
    level: 'call112',
    signs: [
      compilePhrasePair(
        '(shook|pinched|tickled|prodded|poked|rubbed|splashed) (him|his|her), (tried|trying) (to wake|waking), sarsiyor(um|uz), durt(tum|uyorum), cimdikl*, uyandirmaya',
        FAILURE,
      ),
      compilePhrases(`${NOT} open* @ eyes, body (is|went|feels) (all )?loose, pestil gibi`),
    ],
  },
  {
    code: 'seizure',
    level: 'emergency',
    signs: [
      compilePhrasePair(
        'eyes, gozleri',
        'flick*, dart*, jerk*, jiggl*, vibrat*, titri*, atiyor, saga sola',
      ),
      compilePhrasePair(
        'arm, leg, face, cheek, kolu, bacagi, yuzu, yanagi',
        'puls(es|ing), (on|of) its own, by itself, involuntar*, istemsiz*, segir*',
      ),
    ],
    unless: compilePhrases('sleep*, asleep, dream*, uyku*, uyur*'),
  },
  {
    code: 'seriousIllness',
    level: 'doctorToday',
    signs: [compilePhrases('blood, bloody, bleeding, kan, kanl[ia], kaniyor, kanamasi')],
    unless:
      compilePhrases(`tests?, type, group, sugar, pressure, period, nipples?, gums?, nails?, lip, knee, graze*, scratch*, eczema, cord, stump, belly button, stopped, dried, tiny,
      tahlil*, test*, grub*, deger*, sayim*, topu[kg]*, kan (al|ver|yap|uyus|ilac|surub|damla)*, adet*, meme*, gogus uc*, dis*, tirna*, duda[kg]*, dizi*, kasi*, egzama*, gobe[kg]*, durdu, azicik, hafif`),
  },
  {
    code: 'seriousIllness',
    level: 'doctorToday',
    signs: [compilePhrases('soft spot, fontanel*, bingildak*')],
    unless:
      compilePhrases(`clos*, puls*, touch*, wash*, brush*, size, small, large, flat, cradle cap, flak*, what is,
      kapan*, atiyor, atmasi, dokun*, yika*, kucuk, genis, dar, konak*, nedir`),
  },
  {
    code: 'swallowedObject',
    level: 'emergency',
    signs: [compilePhrases('swallowed, ingested, yut(tu|mus)')],
    unless: compilePhrases(FOOD),
  },
  {
    code: 'poisoning',
    level: 'emergency',
    signs: [
      compilePhrases(
        'ate, eaten, drank, drunk, sipped, swig*, licked, sucked, ye(di|mis), ic(ti|mis), yala(di|mis)',
      ),
    ],
    context: [
      compilePhrases(`tube, gel, ointment, lotion, (nappy|diaper|rash|steroid) cream, shampoo, spray, refill, pellets?, granules, paint, ink, solution, bucket, mop*, garage, shed, cabinet, handbag, unknown,
      tup*, jel, jeli*, merhem*, krem(i|in|ini|inin|den), losyon*, sampuan*, sprey*, boya(yi|si|dan)*, solusyon*, sivisi*, kova*, vileda*, garaj*, bodrum*, ne oldugunu bilm\\w+, ecza dolab*, bilmedigim*`),
    ],
    unless: compilePhrases(
      '(which|what|should i use) (gel|ointment|lotion|shampoo), hangi (jel|merhem|krem|sampuan)*',
    ),
  },
  {
    code: 'poisoning',
    level: 'emergency',
    signs: [
      compilePhrasePair(
        'gave, given, ver(di|mis)*, icir(di|mis)*',
        'sleeping (drops|pill|tablet|syrup)*, sedative*, (her|his|my) own (medic|drops|pill)*, codeine, opium, brandy, whisk(y|ey), uyku (ilac|hap|damla)*, kendi (ilac|hap|damla|surub)*, sakinlestirici*, hashas*, afyon, raki',
      ),
    ],
  },
  {
    code: 'injury',
    level: 'emergency',
    signs: [
      compilePhrases(`${CANNOT} (feel|move) @ (legs|arms), (landed|fell) on @ (neck|spine), boynunun (ustune|uzerine) dus*, (bacaklarini|kollarini) (oynat|hisse[dt])[ae]?miyor,
      (fished|dragged|pulled|rescued) (him|her) (out of|from) @ (pond|pool|sea|river|water), (havuz|dere|kuyu|gol|kova)\\w*[dt][ae]n (cikardik|kurtar*)`),
    ],
  },
  {
    code: 'injury',
    level: 'emergency',
    signs: [
      compilePhrasePair(
        'squeezed, grabbed, yanked, twisted, threw, sikti, cekti, burktu, firlatti',
        '(really|too|very|so) hard, roughly, in anger, cok sert, sertce, sinirle',
      ),
    ],
    context: [compilePhrases(ADULT)],
  },
  {
    code: 'digestive',
    level: 'doctorToday',
    signs: [
      compilePhrases(
        'red (mucus|slime|goo|stuff|streaks?|clots?), kirmizi (sumu[kg]|mukus|cizgi|pihti|bir ?sey)*',
      ),
    ],
    context: [compilePhrases(STOOL)],
    unless: compilePhrases('beet*, tomato*, pancar*, domates*'),
  },
  {
    code: 'dehydration',
    level: 'emergency',
    signs: [
      compilePhrases(
        `(${NOT}|${CANNOT}|refus*) ~ (feed|feeds|latch*|milk|eat|eaten), (sut|meme|mama|damla)* ~ (al|gir|koy|iste|icir|ver)[ae]?m(adi|edi|iyor|uyor)\\w*, emzirem(edim|iyorum)`,
      ),
    ],
    context: [
      compilePhrases(
        'since (\\d+ (am|pm)|yesterday|last night|this morning|midnight), all day, ([6-9]|1\\d) (hours|saattir), (sabah|dun|gece|aksam)* ~ beri',
      ),
    ],
    maxAgeDays: THREE_MONTHS_DAYS,
    unless: compilePhrases('(left|right|one) (side|breast), cluster*, (sol|sag|tek) (meme|gog)*'),
  },
];
