import { compilePhrases } from '../../phrases';

export const NOT = '(not|wont|isnt|doesnt|didnt|hasnt|wasnt|wouldnt|dont|arent)';
export const CANNOT =
  '(cant|couldnt|unable to|not able to|can barely|can hardly|struggl* to|hard to|harder to|difficult to|impossible to)';
export const STOOL =
  'poo, poos, poop*, stool*, nappy, nappies, diaper*, diarrhea, kaka*, diski*, gaita*, bezi*, ishal*';
export const VOMIT = `vomit*, (threw|throw*) ~ up, puk*, (was|been|being) sick, (his|her|the|green) sick, sick (is|was|looks|has), spew*,
  sicked, sicky, (brought|bring*) ~ up, kus(tu|uyor|mus|mu[kg]|ar|an|uk|up|unca)*, kusma(si*|lar*|ya|ktan)?, istifra*`;
export const RASH = `rash*, spots, dots, blotch*, patches, marks, specks, speckles, freckles, pin ?prick*, hives, welts,
  dokuntu*, leke*, benek*, nokta*, kizarikli*, kurdesen*, kabar*`;
export const BREATH =
  'breath, breaths, breathe, breathes, breathing, inhal(es|ing), exhal(es|ing), nefes*, solu(k|g|n|yor)*';
export const JERKING = `jerk*, twitch*, shak(e|es|ing), shook, spasm*, stiffen*, kasil*, segir*, titre*, titri*, sicra*,
  sarsil*, silkin*, (kol|bacak|bacag)* ~ (atma*|atiyor|atti)`;
export const FEVER_WORDS = 'fever*, temp, temperature, ates*';

export const FEVER = compilePhrases(`
  fever*, febrile, (of|high) temps, (high|a|raised|slight) (temp|temperature), (temp|temperature) ~ (high|up|rising|spiked), burning (up|hot), (is|hes|shes) (boiling|burning|roasting|on fire),
  (feels|felt|feeling|hes|shes|he is|she is|baby is|head is|forehead is|body is|skin is) (very |really |so |quite |too |super )?hot, (feels|felt) (very|really|so|unusually|too) warm,
  (hot|warm) to ~ touch, hot all (over|night|day), hot and (sleepy|floppy|flushed|miserable), like a (radiator|furnace), ates, ates(i|li|le|in|ten)*,
  (alev|cayir|vucudu|alni|her yeri|teni|oglum|kizim|bebegim|cocuk) ~ (yaniyor|cok sicak|sicacik|simsicak), (vucudu|alni) sicak, (soba|firin|kor) gibi`);

export const LETHARGY = compilePhrases(`
  letharg*, listless, drowsy, dazed, groggy, (very|so|really|unusually|extremely|too|now|today is|strangely|oddly) (sleepy|weak), (unusually|strangely|oddly) quiet, sleepier, no energy,
  just (lies|lying|lays|laying), out of it, (seems|is|hes|shes) confused, (barely|hardly) mov*, ${NOT} moving much, (sleep*|slept) (all day|much more|way more|a lot more|all the time|constantly), (only|just) wants to sleep,
  keeps (falling asleep|dozing|drifting|nodding), glassy, glazed, no interest in anything, ${CANNOT} (sit up|stand up|stay awake),
  halsiz*, bitkin, uyusuk*, dalgin*, sersem*, (hali|mecali|dermani|takati) (yok|kalmadi), (surekli|hep|butun gun|sadece) (uyuyor|uyumak|yatiyor), hard to keep awake, uyanik tutami*, uyuklu*, (surekli|durmadan) uykuya daliyor,
  cok uykulu, uykuya meyil*, uyku hali, cok durgun, durgunlas*, (kolunu|basini|kafasini) ~ kaldiracak, kipirdamiyor, hareketsiz*, (baygin|bos) bak*`);

export const POOR_FEEDING = compilePhrases(`
  ${NOT} (really |even |want to |interested in |been )?(feed*|fed|drink*|drunk|nurs*|suck*), (sleepy|cold|weak)( [,])? ~ ${NOT} latch*, (uykulu|halsiz) ~ memeyi (almiyor|tutmuyor), ${NOT} (take|taking|taken) (any |his |her |a )?(milk|fluids|feed*), refus* ~ (feed*|drink*|milk|fluids|water),
  (barely|hardly) (feed*|fed|drink*|drank|drunk|nurs*), (drinking|feeding) (much |a lot |far |very )?(less|poorly|little), off (his|her) (feeds|milk), (missed|skipped) ~ feeds, only had (1|2|one|two) feeds?, weak suck, ([6-9]|1\\d) hours without @ (feed*|milk|drink*), only takes? a (little|few sips), ${NOT} take (the|his|her|a) (bottle|breast),
  emmiyor, ememiyor, emmedi, icmiyor, icemiyor, icmedi, beslenmiyor, beslenemiyor, az (iciyor|emiyor|emdi|icti), (emmek|icmek) istemiyor, emmeyi (birakti|redde*), memeyi (de |bile |hic )(almiyor|tutmuyor), (ogundur|saattir|beri) ~ (meme|mama|sut)* (almiyor|almadi|tutmuyor|koymadi), emmesi (azaldi|zayif*), (mama|meme)* (da|de) almiyor`);
