import { compilePhrasePair, compilePhrases } from '../../phrases';
import type { RedFlagRule } from './rule';
import { CANNOT, JERKING, NOT } from './sharedSigns';

const NO_RESPONSE =
  compilePhrases(`${NOT} (respond*|react*), no (response|reaction), ${CANNOT} ~ (response|reaction|snap|attention),
  ${NOT} (with us|there|aware|come round|answer), (unaware|unreachable), didnt (know we|recogni*), bizi tanimadi, bizi ~ (duymuyor|duymadi|gormuyor), tepki (vermiyor|vermedi|vermeden)*, tepkisiz*, tepki* yok, cevap vermiyor, seslen* ~ (bakmiyor|duymuyor|bakmadi|duymadi)`);
const SCREEN_WATCHING =
  '(at|watching) (the )?(tv|screen|tablet|cartoons), (televizyon|cizgi film) izlerken';

export const NEUROLOGY_RULES: RedFlagRule[] = [
  {
    code: 'seizure',
    level: 'call112',
    signs: [
      compilePhrases(`seizure*, seizing, convuls*, (is|was|hes|shes|started) fitting, (arms|legs|limbs|body) ~ (jerking|twitching|shaking|going) ~ (minute*|seconds), (kol|bacak|vucud)* ~ (atmaya|kasilmaya|sarsilmaya) basladi,
        (foam|froth)* ~ mouth, (stiff|rigid) ~ (jerk*|shak*|shook|twitch*), (jerk*|shak*|twitch*) ~ (stiff|rigid),
        havale (gecir*|gibi|mi|oldu), atesli havale, konvul*, (sara|epilepsi) nobet*, agzi* ~ kopu(k|r)* ~ kasil*,
        kasil* ~ (titre*|titri*|kopuk*|kaldi), cenesi (kilitlen|kenetlen)*, (arms|legs) were (pumping|jerking|thrashing)`),
    ],
  },
  {
    code: 'seizure',
    level: 'call112',
    signs: [
      compilePhrases('(had|having|has) (a|another|some kind of|some sort of) fit, nobet*, havale*'),
    ],
    unless: compilePhrases(
      'tantrum*, fit (when|because|if|over) ~ (i|we|no|take|took), oksuruk nobet*',
    ),
  },
  {
    code: 'seizure',
    level: 'call112',
    signs: [
      compilePhrasePair(
        'eyes, goz(u|leri)*',
        'rolled, roll* (back|up), lock*, fixed, deviat*, kaydi, kayarak, (yukari|arkaya|geriye|tavana|yana)* ~ (kay|don|dik)*, went (back|up), kilitlen*, dikildi, dikti, sabitlen*, devril*',
      ),
    ],
    unless: compilePhrases('(falling|falls|drifting|drifts) (asleep|off), uykuya dalarken'),
  },
  {
    code: 'seizure',
    level: 'call112',
    signs: [
      compilePhrases(
        `${JERKING}, stiff, rigid, star(e|es|ed|ing), blank*, vacant, froze, freezes, zon* out, bos bak*, dal(iyor|ip|di), (donup|dondu) kal*, donakal*, kaskati, sabit bak*`,
      ),
    ],
    context: [NO_RESPONSE],
    unless: compilePhrases(SCREEN_WATCHING),
  },
  {
    code: 'unresponsive',
    level: 'call112',
    signs: [
      compilePhrases(`unrespons*, unconscious, (lost|losing|loss of) consciousness, passed out, blacked out, fainted, collapsed, slumped, keeled over, (come|came|coming) (round|back to (him|her)self), out cold, no muscle tone, (arm|arms|head) just (drop|flop)*, dead weight, (baby|s?hes?) (is )?${NOT} moving, hareket etmiyor, (cok|asiri|tamamen) gevsek, ses ver(medi|miyor), kendini kaybetti, fenalas*,
        lifeless, floppy, rag ?doll, (went|gone|goes|is|hes|shes|feels|all|and|very|so|completely|really) limp, limp (and|in my),
        (barely|hardly|not|less) (responsive|conscious), (barely|hardly) (respond*|react*|wak*|open* ~ eyes),
        ${CANNOT} (properly |fully |really |even )?(wake|rouse|stir|stay awake|keep ~ eyes open), ${CANNOT} get (him|her) to wake, (wont|isnt|wouldnt) (properly |fully )?(wake|waking|rouse|stir|open ~ eyes),
        uyandirami*, uyandiramad*, uyandir* ~ zor*, zor uyan*, (turlu|ragmen|yapsam|yaptiysam|yaptiysak|durt*|sars*|seslen*|gidikl*) ~ uyanm(iyor|adi),
        bayildi, bayilmis, baygin*, bilinc* ~ (kapa*|kayb*|yok|bulanik|gitti), bilinci yerinde degil, kendinden gec*, kendinde degil,
        kendine gelm*, pelte*, bez bebek gibi, yigil*, (vucudu|kollari|bacaklari) ~ (gevse*|sark*), goz(unu|lerini) ~ aca?miyor, (hamur|kulce|cuval|pacavra|olu) gibi, kendini (birakti|saldi), tepkisiz`),
    ],
    unless: compilePhrases('sabahlari zor uyan*, wake ~ in the mornings, sleeps through anything'),
  },
  {
    code: 'unresponsive',
    level: 'call112',
    signs: [NO_RESPONSE, compilePhrases('uyanmiyor, not waking')],
    unless:
      compilePhrases(`${SCREEN_WATCHING}, (his|her|own) name, loud*, noises, sounds, hearing, ismi*, adi(na|ni|yla), ses(e|lere), gurultu*,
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
        'arms ~ (fling|fly|flies|shoot|jerk)*, (fling|throw)* ~ arms, arms (go|come) (up|out), head ~ (drop|nod|bob)*, crunch*, (fold|bend|lurch|jolt)* (forward*|in half), mekik*, one ~ (kapan|bukul|katlan)*, kollari* ~ (acil|acip|aciyor)*',
      ),
    ],
    context: [
      compilePhrases(
        'cluster*, in a row, every few seconds, again and again, one after (another|the other), over and over, batches, in sets, defalarca, tekrar tekrar, \\d+ times, art arda, arka arkaya, pes pese, ust uste, saniyede bir',
      ),
    ],
  },
  {
    code: 'seriousIllness',
    level: 'emergency',
    signs: [
      compilePhrases(
        'bulg*, swollen, swelling, raised, tense, tight, domed, puff*, (stick|push|pok)* (out*|up), sis, sis(ti|mis|kin|lik)*, kabar*, bombe*, gergin, disari*',
      ),
    ],
    context: [
      compilePhrases(
        'soft (spot|bit|part|patch|area), top of (his|her) head, tepesi, fontanel*, bingildak*, (tepe|bas|kafa)* yumusak (yer|kis|bolge)*',
      ),
    ],
  },
  {
    code: 'seriousIllness',
    level: 'emergency',
    signs: [
      compilePhrasePair(
        'neck, ense*, boynu*, boyun',
        `stiff*, rigid, ${CANNOT} (bend|move), ${NOT} (bend|move), sert*, kaskati, (eg|buk|oynat)[ae]miyor, tutul*`,
      ),
      compilePhrasePair(
        'cry, cries, crying, aglama*, agliyor, aglayis*',
        'high pitched, shrill, piercing, weak, feeble, like a (cat|kitten), kedi gibi, tiz, ciliz, gucsuz, zayif, inler gibi',
      ),
      compilePhrases(
        '(face|mouth|eyelids) ~ droop*, cant (hold ~ up|walk|stand|sit) any ?more, sudden* ~ cant (walk|stand), (aniden|birden) ~ yuruyemiyor, (agzi|yuzu) ~ kaydi',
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
