import { compilePhrasePair, compilePhrases } from '../../phrases';
import type { RedFlagRule } from './rule';
import { CANNOT, JERKING, NOT } from './sharedSigns';

const NO_RESPONSE =
  compilePhrases(`${NOT} (respond*|react*), no (response|reaction), ${CANNOT} ~ (response|reaction|snap|attention),
  ${NOT} (with us|really there|all there|aware|come round|answer), (unaware|unreachable), didnt (know we|recogni*), bizi tanimadi, bizi ~ (duymuyor|duymadi|gormuyor), tepki (vermiyor|vermedi|vermeden)*, tepkisiz*, tepki* yok, (bakmiyor|duymuyor) seslen*, cevap vermiyor, seslen* ~ (bakmiyor|duymuyor|bakmadi|duymadi)`);
const SCREEN_WATCHING =
  '(at|watching) (the )?(tv|screen|tablet|cartoons), (televizyon|cizgi film) izlerken';

export const NEUROLOGY_RULES: RedFlagRule[] = [
  {
    code: 'seizure',
    level: 'call112',
    signs: [
      compilePhrases(`seizure*, seizing, convuls*, (is|was|hes|shes|started) fitting, (arms|legs|limbs|body) ~ (jerking|twitching|shaking|going) ~ (minute*|seconds), (kol|bacak|vucud)* ~ (atmaya|kasilmaya|sarsilmaya) basladi,
        (foam|froth)* ~ mouth, stiff as a board, (stiff|rigid) ~ (jerk*|shak*|shook|twitch*), (jerk*|shak*|twitch*) ~ (stiff|rigid),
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
        `${JERKING}, stiff, rigid, star(e|es|ed|ing), blank*, vacant, froze, freezes, zon* out, look* (right |straight )?through (me|us), bos bak*, dal(iyor|ip|di), (donup|dondu) kal*, donakal*, kaskati, sabit bak*`,
      ),
    ],
    context: [NO_RESPONSE],
    unless: compilePhrases(SCREEN_WATCHING),
  },
  {
    code: 'unresponsive',
    level: 'call112',
    signs: [
      compilePhrases(`unrespons*, unconscious, (lost|losing|loss of) consciousness, passed out, blacked out, fainted, collapsed, slumped, keeled over, (come|came|coming) (round|back to (him|her)self), out cold, (was|went) out for ~ (seconds|a minute), kendine ~ getir(dim|dik|emi|eme)*, kendine gelmesi, no muscle tone, (arm|arms|head) just (drop|flop)*,
      opens ~ eyes ~ (closes|shuts) them, goz* acip ~ (geri|hemen|tekrar) kapat*, kaldir* ~ (basi|kafasi|kolu|kollari) dusuyor, dead weight, (baby|s?hes?) (is )?${NOT} moving, hareket etmiyor, (cok|asiri|tamamen) gevsek, ses ver(medi|miyor), kendini kaybetti, katil(di|ip) kal*, fenalas*,
        lifeless, floppy, rag ?doll, (went|gone|goes|is|hes|shes|feels|all|and|very|so|completely|really) limp, limp (and|in my),
        (barely|hardly|not|less) (responsive|conscious), (barely|hardly) (respond*|react*|wak*|stir*|rous*|open* ~ eyes),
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
        'arms ~ (fling|fly|flies|shoot|jerk)*, (fling|throw)* ~ arms, arms (go|come) (up|out), head ~ (drop|nod|bob)*, crunch*, bows, bowing, sit ups, curls forward, salaam*, selam ver*, caki gibi, (fold|bend|lurch|jolt)* (forward*|in half), mekik*, one ~ (kapan|bukul|katlan|egil|atil)*, kollari* ~ (acil|acip|aciyor)*',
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
        'bulg*, swollen, swell*, raised, risen, tense, tight, taut, dome*, mound, bump, lump, rounded, protrud*, convex, kubbe*, tumsek*, cikinti*, cikik, yuksel*, firla*, puff*, (stick|push|pok)* (out*|up), sis, sis(ti|mis|kin|lik)*, kabar*, bombe*, gergin, disari*',
      ),
    ],
    context: [
      compilePhrases(
        'soft (spot|bit|part|patch|area), top of @ head, tepesi, fontanel*, head ~ on top, (basinin|kafasinin) ustu, bingildak*, (tepe|bas|kafa)* yumusak (yer|kis|bolge)*',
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
        'cry, cries, crying, aglama*, agliyor, aglayis*, miziklama*',
        'high pitched, shrill, piercing, weak, feeble, thin, faint, mewing, ciyak*, incecik, like a (cat|kitten), kedi gibi, tiz, ciliz, gucsuz, zayif, inler gibi',
      ),
      compilePhrases(
        '(shrill|piercing|weird|strange) scream*, too (weak|tired) to cry, (aglamaya|aglayacak) ~ (gucu|hali|mecali|dermani|takati) (yok|kalmadi), tiz ~ ciglik*, (face|mouth|eyelids) ~ droop*, cant (hold ~ up|walk|stand|sit) any ?more, sudden* ~ cant (walk|stand), (aniden|birden) ~ yuruyemiyor, (agzi|yuzu) ~ kaydi',
      ),
    ],
  },
  {
    code: 'seriousIllness',
    level: 'emergency',
    signs: [
      compilePhrases(`inconsolabl*, (cry|cried|scream)* ~ (non ?stop|straight|solid|constant*|continuous*|without (stopping|a break|a pause)), ${NOT} stop* (crying|screaming),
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
