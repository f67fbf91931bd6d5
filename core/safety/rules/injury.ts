import { compilePhrasePair, compilePhrases } from '../../phrases';
import { SIX_MONTHS_DAYS } from '../temperature';
import type { RedFlagRule } from './rule';
import { CANNOT, NOT, VOMIT } from './sharedSigns';

const REFUSES = `(${NOT}|${CANNOT}|refus* to|stopped)`;
const HOT_LIQUID = `(hot|boiling) (water|tea|coffee|oil|soup|drink|milk|fat), (my|of) (tea|coffee), kettle, teapot, saucepan, pan,
  kaynar, (sicak|kizgin) (su|yag|corba|sut)*, cay, cayi*, caydanli*, demli(k|g)*, kahve(yi|m|mi)?, tencere*, tava*, ocaktaki`;

export const INJURY_RULES: RedFlagRule[] = [
  {
    code: 'injury',
    level: 'call112',
    signs: [
      compilePhrases(`drown(ed|ing), electric shock, electrocut*, (got|had) (a shock|shocked|zapped), (inhaled|breathed in) ~ (smoke|fumes|gas), carbon monoxide, co alarm, gas leak*, (full of|filled with) smoke, house (fire|is on fire), yangin*, duman (doldu|dolmus|icinde|alti), smell* (of )?gas in, car (crash|accident), (hit|struck|run over|knocked (down|over)) by ~ (car|bike|van|bus|truck|lorry|motor*|scooter),
        knocked (out|unconscious), (cord|string|rope|ribbon|necklace|cable|strap|scarf|wire|chain)s? ~ (around|round) ~ neck, (tv|dresser|wardrobe|drawers|bookcase|shelf) (fell|tipped|toppled), plastic bag ~ (head|face),
        elektri* ~ carp*, akima kapil*, karbon ?monoksit*, gaz (kacagi|sizinti*|sizmis|sizdi), trafik kazasi, kaza (yaptik|gecirdik), (araba|motor*) carp*, (ip*|kablo*|kolye*) boynuna, boynuna (ip*|kablo*), (dolap|televizyon|sifonyer|kitaplik) ~ (devril*|dustu)`),
      compilePhrasePair(
        'bleed*, blood, nosebleed, kan, kani, kanama*, kaniyor',
        `(${NOT}|${CANNOT}) stop*, pouring, gushing, spurting, everywhere, soak*, heavily, a lot, very much, too much, badly, profuse*, durm(uyor|adi), durduram*, dinmiyor, fiskir*, oluk`,
      ),
    ],
  },
  {
    code: 'injury',
    level: 'call112',
    signs: [
      compilePhrases(`(went|slipped|slid|was|been|gone|head) under*, submerged, face down, fell in*, floating, pulled (him|her) out,
      (suya|havuza|denize|kovaya|kuvete|legene) (dustu|batti|dusmus|gomul|daldi)*, suyun (altin|icine|dibin)*, dipte kal*, dibe (batti|coktu), (yuzu|basi|kafasi|agzi) ~ (suyun icinde|suda|suya gomul)*, (face|head|mouth) ~ (underwater|in the water)`),
    ],
    context: [
      compilePhrases(
        'water, underwater, bath*, tub, pool, pond, sea, bucket, lake, su, suy*, havuz*, deniz*, kova*, kuvet*, legen*',
      ),
    ],
  },
  {
    code: 'injury',
    level: 'call112',
    signs: [
      compilePhrases(
        '(stuck|put|poked) ~ (finger|fork|key|pin), (parmagini|catal*|anahtar*|civi*) ~ soktu, shock*, thrown, spark*, bang, burn*, jolt*, black mark, (chewed|bit|bitten|gnawed) (through|into), (white|grey|gray) mark, (live|bare|exposed) (wire|cable), beyaz iz, (takili|ciplak|acik) kablo*, carp(ti|il|mis)*, kivilcim*, patla*, yanik, yandi, firladi, titre*',
      ),
    ],
    context: [
      compilePhrases(
        'socket, outlet, plug, wire, cable, charger, priz*, kablo*, fis, fisi*, sarj*',
      ),
    ],
  },
  {
    code: 'injury',
    level: 'call112',
    signs: [
      compilePhrases(
        `${VOMIT}, headache*, dizzy, drowsy, sleepy, nause*, bas\\w* ~ (agri|don)*, bulan*, uyuklu*, halsiz*, sersem*, zehirlen*, etkilen*, soludu*`,
      ),
    ],
    context: [
      compilePhrases(
        'stove, boiler, (gas|coal) (heater|fire), fumes, (char)?coal, generator, brazier, soba*, sofben*, kombi*, dogalgaz*, mangal*, komur*, duman*',
      ),
    ],
  },
  {
    code: 'burn',
    level: 'emergency',
    signs: [
      compilePhrases(
        'scald*, (burned|burnt) (his|her|him|their)*, (got|is|was) (burned|burnt), a burn, (tea|coffee|soup) (went|fell|spilled|spilt) ~ (down|over|on) (his|her|him), haslandi, haslanmis ~ (eli|kolu|bacagi), (tandira|atese|sobaya|kazana|mangala) dus(tu|mus), fell (in|into|on|onto|against) @ (fire|stove|barbecue)*, ^yandi, (bebe|cocu|ogl|kiz)* yandi, (eli|kolu|bacagi|yuzu|ayagi|parmagi|gogsu|avucu)* ~ (yandi|yakti), yanik (var|oldu|olustu)',
      ),
      compilePhrasePair(
        'oven, stove, hob, (the|hot) iron, radiator, heater, straightener*, barbecue, curling, fireplace, duzlestirici*, tost makine*, candle, soba*, utu*, firin*, ocag*, mangal*',
        'touched, grabbed, pulled, (landed|fell) on, cekti, ustune dustu, (hand|hands|palm) on, blister*, deg(di|mis|dir)*, dokun(du|mus), avucla(di|mis), elle(di|mis), yapisti*, tuttu, basti, su topla*',
      ),
    ],
  },
  {
    code: 'burn',
    level: 'emergency',
    signs: [
      compilePhrases(
        'spil*, splash*, pulled ~ (onto|over|down|off|on (him|her)*), poured, tipped, knocked ~ (over|onto|on), blister*, dok(ul|tu)*, sicradi, devir*, devril*, (ustune|uzerine) cek*, su topla*',
      ),
    ],
    context: [compilePhrases(HOT_LIQUID)],
  },
  {
    code: 'injury',
    level: 'emergency',
    signs: [
      compilePhrases(
        'bruis*, (finger|hand|grab) ?(shaped |print )?marks, parmak izi*, mor iz*, morluk*, morlugu, curuk*',
      ),
    ],
    maxAgeDays: SIX_MONTHS_DAYS,
    unless: compilePhrases(
      'since birth, born with, birthmark, injection, vaccin*, jab*, dogustan, dogdugundan, dogumdan beri, asi*',
    ),
  },
  {
    code: 'injury',
    level: 'doctorToday',
    signs: [
      compilePhrases(`${REFUSES} (use|using|move|moving|lift|stand on|walk on) ~ (arm|leg|foot), ${REFUSES} (put*|bear*) ~ weight on (it|his leg|her leg|his foot|her foot|the|that|one), ${REFUSES} bear* weight, (refus* to|stopped) (walk|walking|stand|standing) (since|today|after|this), bleeding from (his|her|the) (head|eye), head is bleeding, (kafasi|basi) kan(iyor|adi),
        (arm|leg|wrist|bone|finger) ~ (broken|deformed|hanging|dangling|funny angle|wrong angle), (hold|keep)* ~ arm still, (deep|gaping) (cut|wound|gash), (cut|wound) ~ (deep|gaping), split ~ open,
        (dog|cat|snake|scorpion|bat|rat) (has |just )?(bit|bitten|bite|bited|mauled|stung|scratched|attacked|went for|nipped), puncture*, needs stitches, dikis gerek*, (finger|hand)* ~ (crushed|severed), parmag* ~ (koptu|ezildi), (poked|stabbed) ~ eye with, gozune ~ (batti|girdi), (bitten|scratched) by ~ (dog|cat|snake), a tick, (stuck|pushed|put|shoved) ~ (bead|pea|bean|stone|something|toy|lego|raisin) ~ (nose|nostril|ear), stuck (up|in) @ (nose|ear),
        (hair|thread) ~ (wrapped|wound|tight) ~ (toe|finger|penis), (kolunu|bacagini) ~ (oynat|kullan|kaldir|kipirdat)a?miyor, kolu ~ (sarkiyor|cikti|kirildi), (ayagina|bacagina|uzerine|ustune) basamiyor, (uzerine|ustune) basmiyor,
        derin ~ (kesi*|yara*), (kasi|kafasi|cenesi|alni) ~ (yarildi|acildi), (kopek|kopegi|kedi|yilan|akrep)* ~ (isir|tirmala|sok|parcala|saldir|kap)(di|ti|tu|mis|mus), kene, keneyi, (burnuna|kulagina) ~ (soktu|sokmus|kacirdi), parmag* ~ (sac|ip)* ~ dolan*`),
    ],
  },
];
