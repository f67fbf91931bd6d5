import { compilePhrasePair, compilePhrases } from '../../phrases';
import type { RedFlagRule } from './rule';

const BABY = '(him|her|the baby|my baby|my son|my daughter|my child|them)';
const PARTNER = 'husband, partner, boyfriend, wife, ex, (his|her) (dad|father), in laws?';

export const PARENT_RULES: RedFlagRule[] = [
  {
    code: 'parentCrisis',
    level: 'call112',
    signs: [
      compilePhrases(`suicid*, (kill|hurt|harm|cut|hang|drown|unalive)* myself, (kill|hang)* (her|him)self, (do|doing) away with (my|her|him)self, wants to die, kms, self harm*, (i|ive|im) ~ (started|been|back to) (cutting|burning) (again|my (arm|wrist|leg|thigh)*), (kollarimi|bileklerimi|bacaklarimi|kendimi) (kes|ciz|yak|jiletl)*, (end|ending|take|taking|finish*) ((my|her|his) (own )?life|it all), (want to|wanna|wish i could|rather) (die|disappear|vanish),
        wish i (was|were) (dead|gone), wish i (wasnt|werent) (here|alive), (better off|happier|better|easier) (without me|with (another|a different|a better|someone else)|dead|if i (wasnt|werent|was gone|died|disappeared|just)), (nobody|no one) would miss me, if i (was|were) (gone(?! for| all| overnight)|dead), (take|taking|swallow*) all (the|my) (pills|tablets), (drive|driving|crash*|walk*|step*) ~ (into|off) (a wall|traffic|a bridge|the road), (written|wrote) (a|goodbye) (note|letter)*, (written|wrote) (notes|letters) (for|to) (everyone|my family|them), said my goodbyes, (veda|intihar) (mektu|not)*, herkesle (vedalas|helalles)*,
      i (havent needed|dont need|no longer need) (to )?sleep(?! (train|advice|tips)), is the (chosen one|messiah), special (powers|mission), uykuya (ihtiyac duymuyorum|ihtiyacim yok), (secilmis (kisi|biri)|mehdi) oldug*, vahiy,
 (people|they|someone) (are|is) (watching|following|spying on|poisoning) (us|me|her|through), sending me (messages|signs), (dont|no longer) want to (live|be here|be alive|exist|wake up|go on), no (reason|point) (to|in) (liv*|going on),
        not worth living, (dont|cant) see (the|any) point (any ?more|in (living|anything|going on)), (want|need) (it all|everything|the pain) to (end|stop), no way out, (hayatin|hicbir seyin) ~ anlami (yok|kalmadi), her sey bitsin, kurtulmak istiyorum bu hayat*, (sleep|bed) and (not|never) wake, (thought*|thinking) (of|about) (dying|death|ending|jumping), (hear*|heard) voices, voices ~ tell*, seeing things, (see|sees|seeing|hear|hears|hearing) (things|people|figures) ~ (arent|not) (there|real), olmayan (sey|kisi|insan|ses)* (gor|duy)*, al ?bas(ti|mis|masi), hallucinat*, (baby|he|she) (isnt|is not) (hers|mine|ours|real|human), god is (talking|telling), psychosis, bebek benim degil, sesler duyuyor*, psikoz*, (kendimi|kolumu|bilegimi) kestim,
        (baby|he|she) is (possessed|evil|not really mine|the devil), (baby|he|she) ~ been (swapped|replaced),
        intihar*, olmek istiyorum, olsem, olsaydim, olmeyi, olumu dusun*, (kendimi|onu|bebegi*) oldur*, kendime ~ (zarar|bir ?sey yap*), canima kiy*, (hayatima|yasamima|her seye) son,
        yasamak istemiyorum, yasamanin ~ anlami, (yok olmak|kaybolmak) istiyorum, uyanmak istemiyorum, uyanmasam, (bensiz|ben olmasam|ben olmadan) ~ (daha (iyi|mutlu|rahat|huzurlu)|rahat eder*|kurtulur*), (icmek|yutmak) icin ~ (ilac|hap)lar* ~ (ayirdim|biriktirdim|hazirladim), kendimi ~ (atmak|atasim|atmayi|asmak|asmayi|(at|as)(arim|acagim|icam|acam)|kesiyorum), olmek istiyor, (kendini|kendine) (oldur|asac|zarar ver(mek|ecek))*, canina kiy*, atlamayi dusun*, atlasam, (hap|ilac)* ~ (icsem|icip ~ (kurtul|bitir|uyu)*), olup kurtul*, olmek (daha|en), keske (hic )?(olmasam|yasamasam), (bizi|beni) (izliyorlar|takip ediyorlar|zehirl*),
        sesler duyuyorum, ses* bana ~ soyl*, bebe* ~ (seytan|cin|degistirildi*)`),
      compilePhrases(`(i might|i will|ill|i could|im going to|i may|i want* to|urge* to|i nearly|i almost|feel like|felt like|close to|thought* (of|about)|thinking (of|about)) (really |actually |just |snap and |lose it and |end up )?(hurt|harm|shak|shook|throw|threw|smother|hit|kill)* ${BABY},
        (bebeg*|ona|cocug*|ogluma|kizima) ~ zarar ver(mek|ecegim|ecekmisim|irim|ebilirim|meyi|me dusunce|esim)*, (sarsmak|firlatmak|bogmak|vurmak) (istiyorum|istedim|geliyor|geldi|geciyor|uzere*),
        (bebeg|cocug|ogl|kiz)\\w*[ae] (kotu )?bir ?sey yap(icam|acam|acagim|acakmisim|arim|maktan),
      (sars|firlat|bog)[aiu](cagim|cam|caktim|sim)*, (sarsmak|firlatmak|bogmak)tan kork*, elimden bir kaza, (camdan|balkondan|duvara|yere) (atmak|firlatmak|atasim|atmayi|vurmak) ~ (geciyor|geliyor|istiyorum|dusun*), kendimden korkuyorum, (scared|afraid|frightened|terrified) (of )?what (i might|i could|i will|ill) do, (window|balcony|stairs|bridge) ~ (thought|think*) (about|of) (letting go|dropping|jumping), (birakiverme|ativerme)* dusun*, dont trust myself, keep myself safe, (not|dont feel) safe (with|by) myself, kendime guvenmiyorum ~ (kotu|zarar), (kotu (bir ?sey|seyler)|delilik) yap(abilirim|acagim|icam)`),
    ],
  },
  {
    code: 'violence',
    level: 'emergency',
    signs: [
      compilePhrasePair(
        PARTNER,
        '(hit|hits|beat*|slap*|punch*|kick*|chok*|strangl*|threaten*|push*|shov*|grabbed|attack*|hurt*) (me|us|the baby|our baby|the kids), violent, abus*, (raise|lift)* @ hand to, (im|i am) (scared|afraid) of',
      ),
      compilePhrasePair(
        'esim*, kocam*, babasi, kayin*, kaynana*, bakici*, damat, damadi*, uvey',
        'dov(uyor|du)*, (bana|bize|bebege|cocuga) ~ vur*, siddet (uygul|goster)*, tehdit*, tokat*, el kaldir*, dayak*, bogazimi',
      ),
      compilePhrases(
        'domestic (violence|abuse), (not|dont feel) safe at home, (dad|father|husband|partner|boyfriend|nanny) ~ (threw|slammed|punched|slapped|kicked) (him|her|the baby), (bebegi|cocugu) ~ (firlatti|dovdu|tokatladi), being abused, siddet gor*, aile ici siddet, istismar*, (esimden|kocamdan) korkuyorum',
      ),
    ],
  },
  {
    code: 'violence',
    level: 'emergency',
    signs: [
      compilePhrases(`(threw|slammed|dragged|strangled|choked|punched|slapped|pinned|kill) me, (slap|smack|punch)* ${BABY}(?! (brother|sister|friend)), lock* (me|us) (in|up), (pulled|held|with) a (knife|gun),
      beni ~ (firlatti|surukledi|tekmeledi|yumrukladi|dovdu|dovuyor|oldurece*), bogazimi sik*, oldururum, bicak cek*, (beni|bizi) ~ kilitl*`),
    ],
    context: [
      compilePhrases(
        `${PARTNER}, nanny, (baby)?sitter, childminder, esim*, kocam*, babasi, kayin*, bakici*`,
      ),
    ],
  },
  {
    code: 'parentDistress',
    level: 'doctorToday',
    signs: [
      compilePhrases(`(no|dont feel any|dont feel a) (bond|connection|love), (cant|havent|not) bond*, i (dont|cant) love ${BABY}, i feel (nothing|numb|empty|hopeless|worthless), regret (having|becoming), no feelings for, wish (id|i had|i) never had (him|her|a baby), keske dogurmasaydim, hate (myself|my baby|being a),
        i cant (cope any ?more|go on|do this any ?more|take (it|this) any ?more), i cant cope$, (unfit|not fit) (to be|mother|mum|mom|parent), dont deserve ${BABY}, breaking point, someone elses baby,
        baglanam(adim|iyorum), bag kuram(adim|iyorum), sevemiyorum, sevemedim, bebegimi sevmiyorum, hic ?bir ?sey hisse(tmiyorum|demiyorum), (dogurdugum*|anne oldugum*) ~ pisman*, (kendimden|bebegimden) nefret,
        artik dayanamiyorum, dayanamiyorum artik, ^dayanamiyorum, dayanacak gucum, umutsuz*, annelig* ~ (hak etmiyorum|layik degilim)`),
    ],
  },
];
