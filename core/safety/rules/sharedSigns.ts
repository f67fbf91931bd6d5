import { compilePhrases } from '../../phrases';

export const NOT = '(not|wont|isnt|doesnt|didnt|hasnt|wasnt|wouldnt|dont|arent)';
export const CANNOT =
  '(cant|couldnt|unable to|can barely|can hardly|struggl* to|hard to|harder to|difficult to)';
export const STOOL =
  'poo, poos, poop*, stool*, nappy, nappies, diaper*, diarrhea, kaka*, diski*, gaita*, bezi*, ishal*';
export const VOMIT = `vomit*, (threw|throw*) ~ up, puk*, (was|been|being) sick, (his|her|the|green) sick,
  sicked, brought up, kus(tu|uyor|ma|mu|ar|uk)*, istifra*`;
export const RASH = `rash*, spots, dots, blotch*, patches, marks, specks, pinprick*, hives, welts,
  dokuntu*, leke*, benek*, nokta*, kizarikli*, kurdesen*, kabar*`;

export const FEVER = compilePhrases(`
  fever*, febrile, (high|a) (temp|temperature), burning (up|hot), (is|hes|shes) (boiling|burning),
  (feels|felt|feeling|hes|shes) (very |really |so |quite |too )?hot, hot to ~ touch, hot all over,
  ates, ates(i|li|le|in|ten)*, (alev|cayir|vucudu|alni) ~ (yaniyor|sicak|sicacik)`);

export const LETHARGY = compilePhrases(`
  letharg*, listless, drowsy, dazed, groggy, (very|so|really|unusually|extremely|too) (sleepy|weak|quiet),
  sleepier, no energy, just (lies|lying|lays|laying), not (himself|herself), out of it, confused and,
  (barely|hardly) mov*, sleep* (all day|much more|a lot more|all the time), keeps (falling asleep|dozing),
  halsiz*, bitkin*, uyusuk*, dalgin*, sersem*, hali yok, (surekli|hep) (uyuyor|uyukluyor|uyumak|yatiyor),
  cok uykulu, uykuya meyil*, uyku hali, (kolunu|basini|kafasini) ~ kaldiracak`);

export const POOR_FEEDING = compilePhrases(`
  ${NOT} (really |even |want to )?(feed*|fed|drink*|drunk|nurs*|suck*), refus* ~ (feed*|drink*|milk|fluids|water),
  (barely|hardly) (feed*|fed|drink*|drank|drunk|eat*|nurs*), (drinking|feeding) (much |a lot |far )?(less|poorly),
  off (his|her) (food|feeds|milk), emmiyor, ememiyor, emmedi, icmiyor, icemiyor, icmedi, beslenmiyor,
  az (iciyor|emiyor), (emmek|icmek) istemiyor, emmeyi (birakti|redde*)`);
