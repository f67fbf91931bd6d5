import { compilePhrasePair, compilePhrases } from '../../phrases';
import type { RedFlagRule } from './rule';
import { BREATH, CANNOT, LETHARGY, NOT, POOR_FEEDING, VOMIT } from './sharedSigns';

const BLUE_OR_GRAY = `blue, bluish, blueish, purple, purplish, grey*, gray*, dusky, ashen, mor, mosmor,
  morar*, morlas*, morumsu, morluk, mavi*, gri, grimsi, griles*, kul (rengi*|gibi)`;
const SWELLING =
  'swell*, swollen, puff*, ballooned, closed up, blown up, blowing up, (balon|davul) gibi, sis, sis(ti|mis|iyor|li|me|kin)*';
const GRUNTING = compilePhrases('grunt*, moan*, inl(iyor|eme|eyerek|edi)*, inilti*');

export const AIRWAY_RULES: RedFlagRule[] = [
  {
    code: 'choking',
    level: 'call112',
    signs: [
      compilePhrases(`(is|hes|shes|baby|still|started) choking, ^choking, choking (on|now|right now),
        (stuck|lodged|caught) in ~ (throat|airway|windpipe), ${CANNOT} (cough|cry or|make a sound|make any (sound|noise)),
        boguluyor, boguldu, (bogazin*|nefes borusu*|soluk borusu*) ~ (kacti|kacmis|takil*|kaldi|tikandi|durdu),
        oksuremiyor, (kacti|takildi|kaldi) bogazin*, tikandi kaldi, (yerken|yedi*) ~ tikandi, choking and, (went|gone|is) silent ~ (red|blue|eating)`),
    ],
    unless: compilePhrases('let ?down, (fast|strong) flow, sut* ~ (hizli|tazyikli|fiskir*)'),
  },
  {
    code: 'choking',
    level: 'emergency',
    signs: [
      compilePhrases(
        'choked, went down the wrong, inhaled, (nuts?|peanuts?|popcorn|seeds?), genzine ~ kacti, tikandi, leblebi*, findik*, cekirdek*',
      ),
    ],
    context: [
      compilePhrases(
        'wheez*, (still|keeps) cough*, rattl*, still ~ noise, hiril*, cough* ~ since, hirilti*, (hala|beri) ~ oksur*',
      ),
    ],
  },
  {
    code: 'choking',
    level: 'call112',
    signs: [
      compilePhrases(
        `(no|${NOT} mak* (a|any)) (sound|noise), silent, ${CANNOT} (cry|speak|get it out), (clutch|grabb)* ~ throat, ses* (cikmiyor|cikaramiyor|kesildi), aglayamiyor, cikaramiyor*`,
      ),
    ],
    context: [
      compilePhrases(
        'chok*, stuck, grape, sausage, nut, sweet, marble, (piece|chunk|bite) of, kacti, takildi, tikandi, bogaz*, lokma*, parca*',
      ),
    ],
  },
  {
    code: 'allergicReaction',
    level: 'emergency',
    signs: [
      compilePhrasePair(
        'eye, eyes, eyelid*, ears, cheeks, mouth, hands, goz*, kulaklari, yanak*, agzi',
        SWELLING,
      ),
    ],
    context: [
      compilePhrases(
        'peanut*, nuts?, egg*, cashew*, kaju*, sesame, tahini, fish, after (eating|food|trying), antibiotic*, sting, stung, fistik*, yumurta*, tahin*, balik*, ceviz*, yedikten, verdikten, (humus|yogurt|kivi|susam|yemek|mama)* sonra, antibiyotik*, ari',
      ),
    ],
  },
  {
    code: 'allergicReaction',
    level: 'call112',
    signs: [
      compilePhrases('anaphyla*, anafila*, throat ~ clos*'),
      compilePhrasePair(
        'lip, lips, tongue, throat, face, duda(k|g)*, dili, dilinde, yuzu, surati, yuzunde',
        SWELLING,
      ),
    ],
  },
  {
    code: 'allergicReaction',
    level: 'call112',
    signs: [
      compilePhrases(
        'hives, welts, kurdesen*, urtiker*, (her yeri|vucudu|her tarafi) ~ (kabar*|kizardi), (blotch*|red|rash) all over ~ (after|puff*|swell*), came out in',
      ),
    ],
    context: [
      compilePhrases(
        `${VOMIT}, wheez*, cough*, hoarse, croaky, voice, drool*, (eye|eyes|ears|cheeks|goz*) ~ (puff*|swell*|swollen|sis*), hirilti*, oksur*, sesi ~ (kisil|degis|catal)*`,
      ),
    ],
  },
  {
    code: 'breathing',
    level: 'call112',
    signs: [
      compilePhrases(`gasp*, (fight|struggl|battl)* for (every |each |his |her )?(air|breath), (short|shortness|out) of breath, breathless, (too|so) puffed,
        retraction*, indrawing, stridor, ${CANNOT} (get|catch) ~ (air|breath), head ~ bob* ~ breath*,
        (barely|hardly) breathing, stop* for (air|breath), (gulping|straining) for air, (tummy|belly|stomach|chest) ~ (in and out|up and down|pumping|heaving), (karni|gogsu) ~ (inip (kalk|cik)*|koruk*), hava ~ alamiyor, soluk soluga, koruk gibi, nefes nefese, nose ~ (flar*|open* wide), breathing (problem|issue|distress)*, (problem|issue)* (with )?(his |her )?breathing, (nefes|solunum) (problem|sorun)*, bogulur gibi (oksur|nefes)*, (suffocat|smother)(ed|ing), bogulacak gibi nefes*, havasiz kal*, burun kanat*, cekilme* (var|oluyor)`),
      compilePhrasePair(
        BREATH,
        `struggl*, labou?red, difficult*, trouble, working ~ hard, effort, dip, dent, hollow, (run|ran|running) a (race|marathon), been running, kosmus gibi, hard time,
        zor, zorla, zorlan*, zorlu*, gucluk*, guclugu, darligi, daral*, sikinti*`,
      ),
      compilePhrasePair(
        'rib, ribs, ribcage, chest, breastbone, throat, neck, collarbone*, tummy, belly, stomach, skin, kaburga*, gogsu*, gogus kafes*, boynu*, bogazi*, karni*',
        `(suck|pull|sink|cav|draw|tug|dip|dent|collaps)* (right |way |deeply )?(in|inward*), (goes|going) (right )?in, heaving, (show*|visible|see) ~ breath*,
        (ice|iceri*|icine) ~ (cek|cok|gir|gid|goc|bat)*, cokuyor, cekiliyor, cukurlas*`,
      ),
      compilePhrasePair(
        'nostril*, burun delik*',
        'flar*, wide, widen*, in and out, acil(ip|iyor), genisl*, buyuyor',
      ),
      compilePhrasePair(
        'grunt*, moan*, groan*, ugh, (little|a) (noise|sound), inl(iyor|eme|eyerek)*, inilti*, ih',
        '(every|each) breath, breath* out, nefes*',
      ),
    ],
  },
  {
    code: 'breathing',
    level: 'call112',
    signs: [compilePhrases(`${CANNOT} breathe?, (nefes|soluk) ~ alam[id]*`)],
    unless: compilePhrases('breathe? through ~ nose, burnundan ~ nefes'),
  },
  {
    code: 'breathing',
    level: 'call112',
    signs: [
      compilePhrases(`${NOT} breath*, ${NOT} \\w+ or breathing, ${NOT} (take|taking|draw|drawing) @ breath, without (breathing|a breath), (breaks?|rests?) (from|in) @ breathing, nefes* ara ver*, (stop*|quit) breathing, breath(ing|s)? ~ (stop*|paus*), (pause*|gaps) ~ breath*, (forgets|forgot) to breathe, no breath*, chest ~ ${NOT} mov*, ${CANNOT} (feel|hear|see) ~ breath*,
        apno?ea, apne, (nefes|solu[kg]|solunum)* ~ (dur(du|uyor|ma|ak|mus)*|kesil*|gitti|gidip|gidiyor), (nefes|soluk) (almiyor|almadi|yok)*, nefessiz, nefes almayi (unut|birak|kes)*, solumuyor, gogsu ~ (kalkmiyor|oynamiyor)`),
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
      compilePhrases('lips ~ chang* colou?r, duda[kg]* rengi degis*'),
      compilePhrases(`mottled ~ (cold|pale), (cold|pale) ~ mottled, (deathly|extremely|very|really) pale, white as a,
        (rengi|yuzu|benzi|teni) ~ (bembeyaz|kirec|kul gibi|cok soluk|cok solgun|atti), bembeyaz (oldu|kesildi)`),
    ],
  },
  {
    code: 'skinColor',
    level: 'call112',
    signs: [
      compilePhrases(`(turn*|went|gone|going|goes|looks|looking|hes|shes|s?he was|s?he is|baby is|skin|face) (is |a \\w+ |all |quite |kind of |slightly |completely )?(blue|blue?ish|grey|gray|gr[ae]yish|ashen|purple|dusky|mottled), blue (tinge|tint),
        morardi*, morariyor, morarip, mosmor, (rengi|yuzu|cildi|teni) ~ (mor|gri|alacali|morar*|mermer*)`),
    ],
  },
  {
    code: 'breathing',
    level: 'emergency',
    signs: [
      compilePhrasePair(
        BREATH,
        `fast, faster, rapid*, quick, quickly, heavy, heavily, hard, shallow, harsh, whistl*, rasp*,
        high pitched, squeak*, rattl* ~ chest, crowing, hizli, hizlan*, siklas*, cok sik, sik sik, kesik kesik, islik*, otme*, otuyor`,
      ),
      compilePhrases(
        'panting, [6-9]\\d (breaths|nefes), breath* ~ [6-9]\\d ~ minute, dakikada [6-9]\\d(?! ml| cc)',
      ),
    ],
    unless: compilePhrases(
      '(then|and) ~ (normal|carries on|slows), when ~ excited, sometimes slow*, bazen yavas, heyecanlan*, sonra ~ (normal*|duzel*|yavasl*|devam*)',
    ),
  },
  { code: 'breathing', level: 'emergency', signs: [GRUNTING], needsFever: true },
  { code: 'breathing', level: 'emergency', signs: [POOR_FEEDING, LETHARGY], context: [GRUNTING] },
  {
    code: 'breathing',
    level: 'emergency',
    signs: [compilePhrases(`(${CANNOT}|wont|refus* to) swallow, yutkunamiyor, yutamiyor`)],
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
