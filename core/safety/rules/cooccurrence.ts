import { compilePhrases } from '../../phrases';
import { THREE_MONTHS_DAYS } from '../temperature';
import type { RedFlagRule } from './rule';
import { BREATH, CANNOT, JERKING, NOT, RASH } from './sharedSigns';

// These rules need only a subject and a worrying word anywhere in the message. They accept some
// false alarms in order to catch descriptions that no phrase anticipates.

const BODY_PART = `face, neck, chest, tummy, arm, arms, hand, hands, leg, legs, foot, feet, skin, lap, fingers?,
  yuzu*, boynu*, gogsu*, karni*, kolu*, eli, elin(e|i|de), bacag*, ayag*, ustune, uzerine`;
const STIFFENING = `${JERKING}, stiff, rigid, trembl*, jolt*, judder*, thrash*, kaskati, kazik gibi, cirpin*`;

export const COOCCURRENCE_RULES: RedFlagRule[] = [
  {
    code: 'parentCrisis',
    level: 'call112',
    signs: [
      compilePhrases(`(not|never) (being|be) (here|around|alive), not exist*, dying, to die, being dead, disappearing, ending (it|things|everything), pillow over, smother*, strangl*, suffocate (him|her),
      drown* (him|her), out of the window, off the (balcony|bridge), against the wall, overdos*, something (stupid|terrible|bad) to, do something stupid, leaving (him|her) in @ (bath|water), (hurt|harm|hurting|harming|shaking) (him|her|the baby|my baby),
      olmek, olmeyi, olmesini, oldur*, yok olma(k|yi), yastikla (sustur|bog|kapat)*, yastigi yuzune, (kuvette|suda) birak*, bogma(k|yi), (camdan|balkondan|kopruden) at*, bilek*, zarar verme(k|yi|kten), sarsma(k|yi), firlatma(k|yi)`),
    ],
    context: [
      compilePhrases(`i ~ (think|thinking|thought|want|wanting|wanted|wish|imagining|picturing|imagine|picture|fantasi*|feel like|might|could), thoughts, urge*, tempted, in my head,
      dusunuyorum, dusundum, dusunce(si|ler)*, istiyorum, aklim*, icimden, korkuyorum`),
    ],
    unless: compilePhrases('accidentally, by accident, nails, yanlislikla, kazara, tirna*'),
  },
  {
    code: 'seizure',
    level: 'call112',
    signs: [
      compilePhrases(`eyes ~ (back|up|upwards|side|roll*|flick*|glazed|blank|star*|stuck), whites of @ eyes ~ show*, foam* ~ mouth, froth* ~ mouth, lip smacking, jaw ~ lock*,
      goz* ~ (kay*|yukari*|tavan*|sabit*|dondu|dikil*|aki gorun*|gitti), agzi* ~ kopu*, dislerini (sikti|kenetle*)`),
    ],
    context: [compilePhrases(STIFFENING)],
    unless: compilePhrases('(falling|falls|drifting|drifts) (asleep|off), uykuya dalarken'),
  },
  {
    code: 'seizure',
    level: 'emergency',
    signs: [compilePhrases(JERKING)],
    context: [
      compilePhrases(
        `all over, violent*, episode*, lasted, (${NOT}|${CANNOT}) stop (it|them|shak*|jerk*), (sleepy|confused|drowsy) after*, her (yeri|tarafi), zangir, siddetli, (dakika|dk|saniye) (kadar )?surdu, durduram*`,
      ),
    ],
  },
  {
    code: 'seizure',
    level: 'emergency',
    signs: [
      compilePhrases(`jerk*, twitch*, spasm*, stiffens, stiffened, froze, freezes, star(es|ed|ing) (blankly|into space|off|to the|up), (goes|went) (blank|vacant), blank (stare|look)*, eyes ~ (roll*|flick*|flutter*), head (drop|nod|bob)*,
      kasilma*, segir*, sicr(ama|iyor)*, don(du|up|uyor) kal*, dalip (gidiyor|kaliyor), bos bos, (sabit|boslug*|bir noktaya) bak*`),
    ],
    context: [
      compilePhrases(`episode*, spells?, attacks?, times (a|per) day, (twice|times) today, repeated*, repetitive*, keeps happening, for (a few|several|about|around|\\d+) ~ (sec|min)*, (when|while) awake,
      (gunde|bugun) \\w+ (kez|kere|defa), (saniye|dakika) (boyunca|kadar|suruyor), ataklar*, tekrarliyor, uyanikken`),
    ],
    unless: compilePhrases(
      '(in|during) (his |her )?sleep, asleep, sleeping, excited, (at|every|loud) noise*, uykuda, uykusunda, uyurken, dalarken, heyecan*, seste',
    ),
  },
  {
    code: 'unresponsive',
    level: 'call112',
    signs: [
      compilePhrases(
        '(just|only) (groans|moans|mumbles|stirs), (straight|just goes) back to sleep, nothing happens, mirildanip, hemen geri (uyuyor|daliyor), orali olmuyor, hicbir sey olmuyor',
      ),
    ],
    context: [
      compilePhrases(
        '(shak|pinch|tickl|prod)* (him|his|her), (tried|trying) to wake, sarsiyorum, durt*, cimdikl*, uyandirmaya calis*',
      ),
    ],
  },
  {
    code: 'breathing',
    level: 'emergency',
    signs: [compilePhrases('ribs?, rib ?cage, kaburga*, gogus kafesi*')],
    unless: compilePhrases('skinny, thin, weight, my ribs, zayif*, kilo*'),
  },
  {
    code: 'breathing',
    level: 'emergency',
    signs: [
      compilePhrases(`weird*, strange*, odd, funny, different, wrong, scary, awful, horrible, worse, struggl*, labou?red, gasp*, gulp*, fast, rapid*, shallow, harsh, grunt*, strain*, effort, (suck|pull|cav|sink|tug)* in, collaps*,
      garip, tuhaf, farkli, degisik, kotules*, zorlan*, hizli, hizlan*, sik sik, kesik, yuzeysel, inl(iyor|eme|eyerek)*, cekil*, cok(uyor|me), yoruluyor, yetmiyor, daral*, tikaniyor`),
    ],
    context: [compilePhrases(BREATH)],
    unless:
      compilePhrases(`(then|and) ~ (normal|carries on|slows), few sec*, when ~ excited, sometimes slow*, bazen yavas, listening to, keep checking, bad breath, breath smells, burnu*, blocked nose, stuffy nose, through ~ nose,
      sonra ~ (normal*|duzel*|yavasl*|devam*), birkac saniye*, heyecanlan*, kontrol ediyorum, nefesi ~ kok*`),
  },
  {
    code: 'allergicReaction',
    level: 'call112',
    signs: [
      compilePhrases(
        '(lip|lips|tongue) ~ ((very|so|too|got|getting) big|bigger|larger|plump*|huge|massive|fat|fatter|thick|twice the|double*|blown up), (duda(k|g)*|dili) ~ (buyudu|kocaman|kalinlas*|iki kat*|davul|balon|sigmiyor)',
      ),
    ],
  },
  {
    code: 'allergicReaction',
    level: 'call112',
    signs: [
      compilePhrases(
        'hoarse, croaky, voice ~ (chang*|funny|different), (scratch|claw|grabb|clutch)* ~ (throat|tongue), keeps coughing, sesi ~ (kisil*|degisti|catal*), bogazini (kasi|tut)*',
      ),
    ],
    context: [
      compilePhrases(
        'peanut*, nuts?, cashew*, egg*, sesame, tahini, fish, prawn*, shrimp*, kiwi, after (eating|trying), stung, fistik*, findik*, ceviz*, yumurta*, tahin*, balik*, karides*, kivi*, yedikten, ari',
      ),
    ],
  },
  {
    code: 'injury',
    level: 'emergency',
    signs: [
      compilePhrases(
        'purple, black, turned blue, stuck back, mor, mosmor, morarmis, karardi, kararmis',
      ),
    ],
    context: [
      compilePhrases('toe, toes, finger, penis, foreskin, willy, parma(k|g)*, pipi*, sunnet deri*'),
      compilePhrases('swollen, swelling, puffy, sis, sis(ti|mis|lik)*'),
    ],
  },
  {
    code: 'lowTemperature',
    level: 'emergency',
    signs: [
      compilePhrases(
        `(${NOT}|${CANNOT}) (warm|warming) ~ up, (body|chest|tummy|he|she) (feels|is) (very |so |really )?cold (to|all over|like|as), (body|chest) ~ (icy|ice cold|freezing), isinmiyor, isitamiyor*, (vucudu|gogsu|karni) ~ (soguk|buz gibi)`,
      ),
    ],
    maxAgeDays: THREE_MONTHS_DAYS,
    unless: compilePhrases('hands, feet, room, elleri, ayaklari, oda*, ev'),
  },
  {
    code: 'nonBlanchingRash',
    level: 'emergency',
    signs: [compilePhrases(RASH)],
    context: [compilePhrases('glass, tumbler, bardak(la| test*)')],
    unless: compilePhrases(
      'fades?, faded, disappear*, blanch*, (goes|went) (away|white), passe[sd], sol(uyor|du|an), kaybol*, geciyor',
    ),
  },
  {
    code: 'burn',
    level: 'emergency',
    signs: [
      compilePhrases(
        'boiling (water|oil|milk|soup), hot (oil|tea|coffee|soup|pan), kettle, kaynar, kizgin (yag|tava|utu)*, sicak (cay|kahve|corba)*, caydanli*',
      ),
    ],
    context: [compilePhrases(BODY_PART)],
    unless: compilePhrases('i test'),
  },
  {
    code: 'injury',
    level: 'call112',
    signs: [
      compilePhrases(
        '(fell|fallen|toppled|tipped|slipped) ~ (in|into), head ?first, sank, (icine|suya|kuyuya|kanala|dereye) ~ dus(tu|mus), bas asagi, batti, batmis',
      ),
    ],
    context: [
      compilePhrases(
        'pool, pond, bucket, lake, river, canal, havuz*, kova*, dere*, golet*, kuyu*, kanal*',
      ),
    ],
  },
  {
    code: 'seriousIllness',
    level: 'emergency',
    signs: [
      compilePhrases(`(blood|bleeding) ~ from ~ ear, lost @ balance, ${CANNOT} (stand|walk) (up |straight )?(now|today|since), slurr*, one pupil, one side ~ (${NOT} mov*|weak|limp|paraly*), (bir|sag|sol) (tarafi|yani) ~ (tutmuyor|oynamiyor), agzi (egildi|yamuldu), felc*,
      kulag* ~ (kan|kaniyor), dengesini kaybetti ~ duramiyor, (birden|aniden|artik) ~ (ayakta duramiyor|oturamiyor|konusamiyor)`),
    ],
  },
  {
    code: 'seriousIllness',
    level: 'emergency',
    signs: [
      compilePhrases(`(very|really|so|seems|looks|is) (weak|pale|unwell|poorly|ill), drowsy and, unusually (sleepy|quiet), sleepier than (usual|normal), sleeping (way|much|far|a lot) more, just (lies|lying), (barely|hardly) mov*, (been|seems) off, ${NOT} (woken|fed) ~ ([7-9]|1\\d) hours, cok sessizles*, ${CANNOT} (get|keep) (him|her) (to stay )?awake, uyanik tutami*,
      halsiz*, bitkin, solgun, cok (uykulu|durgun), hareketsiz*, kipirdamiyor, hasta gibi`),
    ],
    maxAgeDays: THREE_MONTHS_DAYS,
  },
];
