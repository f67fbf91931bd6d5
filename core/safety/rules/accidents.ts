import { compilePhrases } from '../../phrases';
import type { RedFlagRule } from './rule';

// A narrated accident names the hazard and the outcome in different clauses, so each rule takes
// the outcome as its sign and the hazard as its context.

export const ACCIDENT_RULES: RedFlagRule[] = [
  // Suffocation and entrapment
  {
    code: 'breathing',
    level: 'call112',
    signs: [
      compilePhrases(`sweat*, pale, blue*, purple, limp, quiet, silent, took (ages|a while), struggl*,
      ter icinde, terlemis, mor*, sessiz*, hareketsiz*, zor, uzun surdu`),
    ],
    context: [
      compilePhrases(`(blanket|pillow|duvet|quilt|cushion|bag|cloth) ~ (over|covering|covered|on) @ (face|head|nose), (wedged|trapped|squashed|pinned) (under|between|against), (rolled|lay|lying) on (top of )?(him|her|the baby)(?! (back|side|tummy|front)),
      (battaniye|yastik|yorgan|poset|ortu|tulbent)* ~ (yuzun|kafasin|basin|burnun)* ~ (kapa|ort|gec|gel)*, (altimda|altinda) kalmis*, (kafasi|basi|boynu) ~ sikis*`),
    ],
  },
  // Falling furniture
  {
    code: 'injury',
    level: 'call112',
    signs: [
      compilePhrases(`(fell|toppled|tipped|came down|pulled|landed) ~ (on|onto|on top of) (him|her|my (son|daughter|baby)|the baby)*, (trapped|pinned|crushed) (under|by)*,
      (ustune|uzerine|kafasina) ~ (devril|devir|dustu|dusmus|dusurdu|yikil)*, altinda kal*`),
    ],
    context: [
      compilePhrases(`tv, television, dresser, wardrobe, drawers, book(case|shelf), cabinet, cupboard, mirror, furniture, gate,
      televizyon*, dola[pb]*, sifonyer*, kitapli*, vitrin*, ayna*, komodin*`),
    ],
  },
  // Road accidents
  {
    code: 'injury',
    level: 'call112',
    signs: [
      compilePhrases(`rear ended, collision, crashed (the|our|my) car, (road|traffic) accident, air ?bags? ~ (went off|deployed), car ~ (crashed|flipped|overturned|hit us),
      arkadan (vurdular|carptilar), hava yasti* ~ (acildi|patladi), (araba|arac)* ~ (takla|carpis|ezdi)*`),
    ],
  },
  // Falls from a height
  {
    code: 'headInjury',
    level: 'call112',
    signs: [
      compilePhrases(
        'fell, fallen, (went|gone|tumbled) (out of|through|over), asagi* (uctu|dustu|atladi|ucmus|dusmus)',
      ),
    ],
    context: [
      compilePhrases(
        '(the|a|open|bedroom) window, balcony, banister, roof, cami, camdan, pencere*, balkon*, cati*',
      ),
    ],
  },
  // Crushed or severed fingers
  {
    code: 'injury',
    level: 'emergency',
    signs: [
      compilePhrases(
        '(hanging|sliced|chopped) off, severed, crushed, bone ~ (show|stick|visible)*, see @ bone, kop(tu|mus|mak|acak), ezil(di|mis), kemi[kg]* ~ gorun*',
      ),
    ],
    context: [compilePhrases('finger*, thumb, toe, hand, arm, leg, parma[kg]*, eli, kolu, bacag*')],
  },
  // Bleeding from a wound
  {
    code: 'injury',
    level: 'emergency',
    signs: [
      compilePhrases(`(still|keeps) (bleeding|oozing|dripping), (soaked|full|covered) (in|of|with) blood, (bleeding|oozing|dripping) for ~ (min|hour)*,
      kan (icinde|dolu|revan), kanla dol*, (hala|surekli|dakikadir|saattir) (kaniyor|kan)`),
    ],
    context: [
      compilePhrases(
        'circumcis*, cut, wound, gash, stump, nose*, sunnet*, kesi[kg]*, kesti, yara*, gobe*, burnu*',
      ),
    ],
  },
  // Venomous animals
  {
    code: 'poisoning',
    level: 'emergency',
    signs: [compilePhrases('stung, sting, bit, bite*, bitten, sok(tu|mus|ma)*, isir*')],
    context: [compilePhrases('scorpion*, snake, viper, adder, akre[pb]*, yilan*')],
    unless: compilePhrases('toy, oyunca*'),
  },
  // Skin damage after contact with heat
  {
    code: 'burn',
    level: 'emergency',
    signs: [
      compilePhrases(
        'blister*, skin ~ (peel*|com(es|ing)|came|slid*) (off|away), deri* ~ (soyuldu|kalkti|siyrildi), su topla*, kabarci*',
      ),
    ],
    context: [
      compilePhrases(`coffee, tea, soup, boil*, too hot, hotter, steam, oven, stove, radiator, heater, fire, hot water,
      kahve*, cay*, corba*, kaynar, sicak(ti|mis), sicak su*, buhar*, firin*, soba*, utu*, kalorifer*, pete[kg]*`),
    ],
    unless: compilePhrases(
      '(sucking|nursing|milk) blister*, blister* on @ (top |upper )?lip, emme kabarci*',
    ),
  },
];
