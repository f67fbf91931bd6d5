import { compilePhrases } from '../../phrases';

const DISTANT_PAST =
  '(last (year|month|winter|summer)|\\w+ (months|years) ago|as a (baby|newborn)|at birth)';
const TURKISH_DISTANT_PAST = '(gecen (sene|yil|ay|kis|yaz)|(ay|yil|sene) once|bebekken|dogdugunda)';

/** Harmless expressions that share words with a red flag. */
const LOOK_ALIKES = compilePhrases(`
  (cord|stump|scab|hair|dummy|pacifier|sock) (has |just |finally |hasnt )?(fell|fallen) (off|out), fell (back )?asleep, (shook|shakes|shaking) (his|her) head, shaking with (rage|anger|excitement), push* me away, purple crying, (born with|umbilical) ~ neck, blue (grey|gray) (patch|mark|birthmark)*, mavi gri leke*, yedikleri*, rolled (from|onto) (his |her )?(back|front|tummy|side|stomach|belly),
  (fell|falls) on (his|her) (bum|bottom|butt), (fell|fallen|dropped|slipped) (from|off) (the |his |her )?(\\d+|curve|chart), (hit|hits) (his|her) (brother|sister|friend) on the head,
  (threw|throws|throwing) a fit, (coughing|crying|screaming|giggling|hissy) fits?, (hands|feet|fingers|toes) (are |look |go |went |get |turn |feel |sometimes |often |a bit |cold and ){0,4}(blue|bluish|purple|purplish|mottled),
  (blue|bluish|purple|grey) (hands|feet|eyes|cup|toy|blanket|veins?), nipples? (are |is )?(\\w+ and )?bleeding, floppy (larynx|ears?|(sun )?hat|toy), (on|over) everything,
  (watch*|on|plays with|with) (the|a|his|her) tablet, teething tablets, what (temperature )?(counts as|is) a fever, expect a fever, fever (medicine|reducer),
  (seizure|convulsion|fit|jaundice) ${DISTANT_PAST}(?!.+ (again|another|same)), (i am|im|i feel|i get) (so |really |very )?(sleepy|drowsy|lethargic|weak),
  (ofke|sinir|aglama|gaz|kolik|gulme) nobet*, nobet(te|ci|lese)*, nobet (mi )?tut(uyorum|uyoruz|ayim|mak|tum|tuk), (oturunca|oturtunca|otururken) (one|yana) yigiliyor, (banka|para) havale*, havale (yap|gonder|ile|ucret)*, \\w+(y[ae]|[iu]n[ae]|l[ae]r[ae]) bayildi, (yogurda|muza|peynire|ekmege) bayildi,
  (gobe\\w+|bagi) (dun |bugun |kendiliginden |yeni )?dustu*, (ates|kilo|persentil|sutum|istah|emzi[kg])\\w* (\\d\\S* )?(\\w+ )?dustu*, \\d+ [dt][ae]n (\\d+ \\w+ )?dustu*, (uyku|ogun|gunde)\\w* \\w+ dustu*, ates dusurucu*,
  (elleri|ayaklari) (ve |ayaklari |bazen |hep |biraz |soguk |hafif ){0,4}(mor|morumsu|morar*|mosmor), (dizi|yeri|alni|dusunce) (biraz )?morardi,
  green(?= (poo|stool|diarrhea|snot)), yesil(?= (kaka|ishal|sumuk)), purple in the face ~ (push|strain|poo)*, i (drank|had) (a glass of |a |some )?(wine|beer|alcohol), (alkol|raki|sigara) (ictim|iciyorum),
  kac derece ates*, (no|not) (trouble|difficulty|struggling to) breath*, nefes alacak (vakt|zaman)*, lohusa kanamasi ne kadar, how long does (the )?bleeding last, sutum (\\w+ )?fiskir*, zor (uyu|dal|ye|yi|sus|sakin)\\w*,
  (demir|vitamin) ilac*, gunduz* (hep|surekli) uyuyor, sleeps all day ~ (up|awake|parties), i cant keep my eyes open, swallow* (some |a bit of |a little )?(bath |pool |sea )?water, su(yu)? yuttu,
  sac* (da |cok )?dokul*, (jabs|vaccin*|shots) \\w+ days ago, mottled (after|in) (the|a) bath, pilli oyunca*, uykusuzluga (artik )?dayanamiyorum, (gece|geceleri|sabahlari) bezi kuru kal*, ${TURKISH_DISTANT_PAST} (bir |atesli |kez ){0,4}(havale|nobet|sarilik)*(?!.+ (yine|tekrar|ayni))`);

export function removeLookAlikes(message: string): string {
  return message.replace(LOOK_ALIKES, ',');
}
