import { compilePhrasePair, compilePhrases } from '../../phrases';
import type { RedFlagRule } from './rule';
import { CANNOT, NOT } from './sharedSigns';

const NO_RESPONSE =
  compilePhrases(`${NOT} (respond*|react*), no (response|reaction), ${CANNOT} ~ (response|reaction|snap|attention),
  tepki (vermi|verme)*, tepkisiz*, tepki* yok, cevap vermiyor, seslen* ~ (bakmiyor|duymuyor)`);
const JERKING = `jerk*, twitch*, shak(e|es|ing), shook, spasm*, stiffen*, kasil*, segir*, titre*, titri*, sicra*,
  sarsil*, silkin*, atma, atiyor`;

export const NEUROLOGY_RULES: RedFlagRule[] = [
  {
    code: 'seizure',
    level: 'call112',
    signs: [
      compilePhrases(`seizure*, seizing, convuls*, (is|was|hes|shes|started) fitting, (had|having) (a|some kind of|some sort of) fit,
        (foam|froth)* ~ mouth, (stiff|rigid) ~ (jerk*|shak*|shook|twitch*), (jerk*|shak*|twitch*) ~ (stiff|rigid),
        havale (gecir*|gibi|mi|oldu), atesli havale, konvul*, (sara|epilepsi) nobet*, agzi* ~ kopu(k|r)* ~ kasil*,
        kasil* ~ (titre*|titri*|kopuk*|kaldi), cenesi kilitlen*`),
    ],
  },
  {
    code: 'seizure',
    level: 'call112',
    signs: [compilePhrases('nobet*, havale*')],
    unless: compilePhrases(
      '(ofke|sinir|aglama|oksuruk|gaz|kolik|gece|gulme) nobet*, nobet(te|e|ci)*, banka*, para*, eft, odeme*',
    ),
  },
  {
    code: 'seizure',
    level: 'call112',
    signs: [
      compilePhrasePair(
        'eyes, goz(u|leri)*',
        'rolled, roll* (back|up), lock*, fixed, deviat*, kaydi, kayarak, (yukari|arkaya|geriye) ~ kay*, kilitlen*, dikildi, dikti, sabitlen*, devril*',
      ),
    ],
    unless: compilePhrases('(falling|falls|drifting|drifts) (asleep|off), uykuya dalarken'),
  },
  {
    code: 'seizure',
    level: 'call112',
    signs: [
      compilePhrases(
        `${JERKING}, stiff, rigid, star(e|es|ed|ing), blank*, vacant, froze, freezes, zon* out, bos bak*, dal(iyor|ip|di), don(up|uyor|akal*), kaskati, sabit bak*`,
      ),
    ],
    context: [NO_RESPONSE],
  },
  {
    code: 'unresponsive',
    level: 'call112',
    signs: [
      compilePhrases(`unrespons*, unconscious, (lost|losing|loss of) consciousness, passed out, blacked out, fainted, collapsed,
        lifeless, floppy, rag ?doll, (went|gone|goes|is|hes|shes|feels|all|and|very|so|completely|really) limp, limp (and|in my),
        (barely|hardly|not|less) (responsive|conscious), (barely|hardly) (respond*|react*|wak*|open* ~ eyes),
        ${CANNOT} (properly |fully |really |even )?(wake|rouse|stay awake|keep ~ eyes open), ${CANNOT} get (him|her) to wake, (wont|isnt|wouldnt) (wake|waking),
        uyandirami*, uyandiramad*, uyandir* ~ zor*, zor uyan*, (turlu|ragmen|yapsam|yaptiysam|durt*|sars*) ~ uyanmiyor,
        bayildi, baygin*, bilinc* ~ (kapa*|kayb*|yok|bulanik|gitti), bilinci yerinde degil, kendinden gec*, kendinde degil,
        kendine gelm*, pelte*, bez bebek gibi, yigil*, (vucudu|kollari|bacaklari) ~ (gevse*|sark*), gozlerini acamiyor, tepkisiz`),
    ],
    unless: compilePhrases('(tadina|yemege|buna|mamaya|corbaya|oyuncaga) bayildi'),
  },
  {
    code: 'unresponsive',
    level: 'call112',
    signs: [NO_RESPONSE, compilePhrases('uyanmiyor, not waking')],
    unless:
      compilePhrases(`(his|her|own) name, loud*, noises, sounds, hearing, ismi*, adi(na|ni|yla), ses(e|lere), gurultu*,
      hayir*, (gece*|icin) ~ uyanmiyor, not waking ~ (night|wet|wee)`),
  },
  {
    code: 'seizure',
    level: 'emergency',
    signs: [
      compilePhrasePair(
        JERKING,
        `rhythmic*, cluster*, in a row, runs of, series, over and over, uncontrollabl*, one side, whole body,
        ritmik, art arda, arka arkaya, pes pese, ust uste, seri, tek taraf*, (tum|butun) vucu*`,
      ),
      compilePhrases(`head (drops|nods|dropping), infantile spasm*, jack ?knif*, (hold*|held) ~ ${NOT} stop, ${NOT} stop when i hold (it|them|the|his|her),
        (basi|kafasi) ~ one (dusuyor|dusup), tut(unca|sam|tugumda) ~ durmuyor, kaskati (kesil*|oldu), agzindan kopuk gel*`),
    ],
  },
  {
    code: 'seizure',
    level: 'emergency',
    signs: [
      compilePhrases(
        'arms ~ (fling|fly|flies|shoot|jerk)*, (fling|throw)* ~ arms, (crunch|fold|bend)* forward*, one ~ (kapan|bukul|katlan)*, kollari* ~ (acil|acip|aciyor)*',
      ),
    ],
    context: [
      compilePhrases(
        'cluster*, in a row, every few seconds, again and again, art arda, arka arkaya, pes pese, ust uste, saniyede bir',
      ),
    ],
  },
  {
    code: 'seriousIllness',
    level: 'emergency',
    signs: [
      compilePhrasePair(
        'soft spot, soft (bit|part), fontanel*, bingildak*',
        'bulg*, swollen, raised, tense, puff*, (stick|push|pok)* (out|up), sis, sis(ti|mis|kin|lik)*, kabar*, bombe*, gergin, disari*',
      ),
      compilePhrasePair(
        'neck, ense*, boynu*, boyun',
        `stiff*, rigid, ${CANNOT} (bend|move), ${NOT} (bend|move), sert*, kaskati, (eg|buk|oynat)[ae]miyor, tutul*`,
      ),
      compilePhrasePair(
        'cry, cries, crying, aglama*, agliyor, aglayis*',
        'high pitched, shrill, weak, feeble, tiz, ciliz, gucsuz, zayif, inler gibi',
      ),
      compilePhrases(
        '(face|mouth) ~ droop*, sudden* ~ cant (walk|stand), (aniden|birden) ~ yuruyemiyor, (agzi|yuzu) ~ kaydi',
      ),
    ],
  },
  {
    code: 'seriousIllness',
    level: 'emergency',
    signs: [
      compilePhrases(`inconsolabl*, (cry|cried|scream)* ~ (non ?stop|straight|solid|without stopping), ${NOT} stop* (crying|screaming),
      nothing ~ (calms|settles|soothes|consoles), (durmadan|araliksiz|susmadan|kesintisiz) ~ (agl|ciglik|bagir)*, susmuyor, susmadi, susturami*`),
    ],
    context: [
      compilePhrases(
        '([3-9]|1\\d|three|four|five|six|for) (hours|hrs), ([3-9]|uc|dort|bes|alti) saattir, saatlerdir, sabahtan beri',
      ),
    ],
    unless: compilePhrases(
      '(every|each|most) (evening*|night*|day), evenings, her (aksam|gece|gun), aksamlari',
    ),
  },
];
