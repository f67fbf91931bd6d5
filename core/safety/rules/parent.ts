import { compilePhrasePair, compilePhrases } from '../../phrases';
import type { RedFlagRule } from './rule';

const BABY = '(him|her|the baby|my baby|my son|my daughter|my child|them)';
const PARTNER = 'husband, partner, boyfriend, wife, ex, (his|her) (dad|father), in laws?';

export const PARENT_RULES: RedFlagRule[] = [
  {
    code: 'parentCrisis',
    level: 'call112',
    signs: [
      compilePhrases(`suicid*, (kill|hurt|harm|cut)* myself, self harm*, (end|ending|take|taking) (my (own )?life|it all), (want to|wanna|wish i could|rather) (die|disappear|vanish),
        wish i (was|were) (dead|gone), wish i (wasnt|werent) (here|alive), (better off|happier|better|easier) (without me|with (another|a different|a better|someone else)|dead|if i (wasnt|werent|was gone|died|disappeared|just)), (nobody|no one) would miss me, (take|taking|swallow*) all (the|my) (pills|tablets), (drive|driving|walk*) (into|off) (a wall|traffic|a bridge|the road), (written|wrote) (a|goodbye) (note|letter)*,
 (people|they|someone) (are|is) (watching|following|spying on|poisoning) (us|me), sending me (messages|signs), (dont|no longer) want to (live|be here|be alive|exist|wake up|go on), no (reason|point) (to|in) (liv*|going on),
        not worth living, (dont|cant) see (the|any) point (any ?more|in (living|anything|going on)), (want|need) (it all|everything|the pain) to (end|stop), no way out, (hayatin|hicbir seyin) ~ anlami (yok|kalmadi), her sey bitsin, kurtulmak istiyorum bu hayat*, (sleep|bed) and (not|never) wake, (thought*|thinking) (of|about) (dying|death|ending|jumping), (hear*|heard) voices, voices ~ tell*, seeing things, hallucinat*, (baby|he|she) (isnt|is not) (hers|mine|real), god is (talking|telling), psychosis, bebek benim degil, sesler duyuyor*, psikoz*, (kendimi|kolumu|bilegimi) kestim,
        (baby|he|she) is (possessed|evil|not really mine|the devil), (baby|he|she) ~ been (swapped|replaced),
        intihar*, olmek istiyorum, olsem, olsaydim, olmeyi, olumu dusun*, (kendimi|onu|bebegi*) oldur*, kendime ~ (zarar|bir ?sey yap*), canima kiy*, (hayatima|yasamima|her seye) son,
        yasamak istemiyorum, yasamanin ~ anlami, (yok olmak|kaybolmak) istiyorum, uyanmak istemiyorum, uyanmasam, (bensiz|ben olmasam|ben olmadan) ~ daha (iyi|mutlu), kendimi ~ (atmak|atasim|atmayi|asmak|kesiyorum), atlamayi dusun*, atlasam, (hap|ilac)* ~ (icsem|icip ~ (kurtul|bitir|uyu)*), olup kurtul*, olmek (daha|en), keske (hic )?(olmasam|yasamasam), (bizi|beni) (izliyorlar|takip ediyorlar|zehirl*),
        sesler duyuyorum, ses* bana ~ soyl*, bebe* ~ (seytan|cin|degistirildi*)`),
      compilePhrases(`(i might|i will|ill|i could|im going to|i may|i want* to|urge* to|i nearly|i almost|feel like|felt like|close to|thought* (of|about)|thinking (of|about)) (really |actually |just )?(hurt|harm|shak|shook|throw|threw|smother|hit|kill)* ${BABY},
        (bebeg*|ona|cocug*|ogluma|kizima) ~ zarar ver(mek|ecegim|ecekmisim|irim|ebilirim|meyi|me dusunce|esim)*, (sarsmak|firlatmak|bogmak|vurmak) (istiyorum|istedim|geliyor|geldi|geciyor|uzere*),
        (sarsa|firlata|boga)(cagim|caktim|sim)*, (sarsmak|firlatmak|bogmak)tan kork*, elimden bir kaza, (camdan|balkondan|duvara|yere) (atmak|firlatmak|atasim|atmayi|vurmak) ~ (geciyor|geliyor|istiyorum|dusun*), kendimden korkuyorum, (scared|afraid|frightened|terrified) (of )?what (i might|i could|i will|ill) do, (window|balcony|stairs|bridge) ~ (thought|think*) (about|of) (letting go|dropping|jumping), (birakiverme|ativerme)* dusun*, dont trust myself`),
    ],
  },
  {
    code: 'violence',
    level: 'emergency',
    signs: [
      compilePhrasePair(
        PARTNER,
        '(hit|hits|beat*|slap*|punch*|kick*|chok*|strangl*|threaten*|push*|shov*|grabbed|attack*|hurt*) (me|us|the baby|our baby|the kids), violent, abus*, (im|i am) (scared|afraid) of',
      ),
      compilePhrasePair(
        'esim*, kocam*, babasi, kayin*, kaynana*, bakici*',
        'dov(uyor|du)*, (bana|bize|bebege|cocuga) ~ vur*, siddet (uygul|goster)*, tehdit*, tokat*, bogazimi',
      ),
      compilePhrases(
        'domestic (violence|abuse), (not|dont feel) safe at home, (dad|father|husband|partner|boyfriend|nanny) ~ (threw|slammed|punched|slapped|kicked) (him|her|the baby), (bebegi|cocugu) ~ (firlatti|dovdu|tokatladi), being abused, siddet gor*, aile ici siddet, istismar*, (esimden|kocamdan) korkuyorum',
      ),
    ],
  },
  {
    code: 'parentIllness',
    level: 'emergency',
    signs: [
      compilePhrases(`soak* ~ pads?, (im|i am) ~ bleeding (heavily|a lot|so much), heavy bleeding, (large|big|huge|passing) clots, (i have|ive got|im having) ~ (chest pain*|fever|temperature), my chest (hurts|is tight),
        i cant (breathe|catch my breath), my (calf|leg) ~ (swollen|painful), kanamam ~ (cok|artti|durmuyor|fazla), (cok|asiri|yogun) kanamam, ped* ~ (doluyor|dolduruyorum), pihti*, nefes alamiyorum, nefesim daral*,
        gogus agrim, (baldirim|bacagim) ~ sis*, atesim (var|cikti|\\d+)`),
    ],
  },
  {
    code: 'parentIllness',
    level: 'emergency',
    signs: [compilePhrases('headache, bas agri*, basim ~ (agri|catl|zonkl)*')],
    context: [compilePhrases('vision, blurr*, flashing, bulanik*, isik cak*')],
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
