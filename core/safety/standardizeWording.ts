type Rewrite = [variant: RegExp, standardForm: string];

const NON_NATIVE_GRAMMAR: Rewrite[] = [
  [/\b(?:no can|not can|isnt able to)\b/g, 'cant'],
  [/\b(cant|unable to) take (?:a |his |her |the )?(?:breathe?|air)\b/g, '$1 breathe'],
  [/\b(?:(?:is|was|has) fall|falled|felled)\b/g, 'fell'],
  [/\b(baby|child|he|she) fall (?=down|from|in |into|off|on )/g, '$1 fell '],
  [
    /\b(?:is |has )?bec(?:[ao]mes?|oming) (?=blue|purple|gr[ae]y|white|yellow|stiff|limp)/g,
    'went ',
  ],
  [/\b(?:eated|(?:is|has) eat)\b/g, 'ate'],
  [/\b(?:drinked|(?:is|has) drink)\b/g, 'drank'],
  [/\b(go|goes|going|pulling|sucking|sinking) inside\b/g, '$1 in'],
  [/\bmy (?:own )?self\b/g, 'myself'],
  [/\b(has|have|\d+) fire\b/g, '$1 fever'],
  [/\b(?:make|made|making) (?:kaka|potty)\b/g, 'poo'],
];

const ENGLISH_SYNONYMS: Rewrite[] = [
  [/\b(?:senseless|insensible|sparko|lost (?:his|her) senses)\b/g, 'unconscious'],
  [/\b(?:no life in (?:him|her)|like a (?:wet |dish ?)(?:rag|cloth|noodle))\b/g, 'lifeless'],
  [
    /\b(?:(?:having|getting|got|had) fits(?! of)|t(?:ook|aking|aken) a fit|funny turn)\b/g,
    'seizure',
  ],
  [/\b(?:got|took) (?:a |the )?(?:electric )?current\b/g, 'electric shock'],
  [/\bloose motions?\b/g, 'diarrhea'],
  [/\b(?:bowel movements?|fa?eces|motions?(?= (?:is|are|was|were)\b))\b/g, 'stool'],
  [/\bpass(?:ed|ing) (?:any )?(?:water|urine)\b/g, 'passed urine'],
  [/\b(?:boak|barf|chunder)\w*/g, 'vomit'],
  [/\bsoft (?:place|point)\b/g, 'soft spot'],
  [/\b(red|purple|dark) (?:points|stains)\b/g, '$1 dots'],
  [/\b(?:lilac|mauve|slate(?= tint| tinge| colou?r)|cyanotic|cyanosed)\b/g, 'bluish'],
  [/\b(?:waxy|waxen|peely wally|ghostly)\b/g, 'very pale'],
  [/\b(?:bairn|bub|bubba|lo|little one|wee one)\b/g, 'baby'],
];

const TURKISH_SYNONYMS: Rewrite[] = [
  // The suffix of suddenness: "yuvarlanıvermiş" is "yuvarlanmış".
  [/\b(dus|yut|kus)uver(?:di|mis)\b/g, '$1mus'],
  [/(\w)iver(?:di|mis)\b/g, '$1mis'],
  // "Soluyor" means both "fades" and "breathes".
  [/\b(basinca|bastirinca) soluyor\b/g, '$1 kayboluyor'],
  [/\bgo[gv]er(?=di|mis|iyor)/g, 'morar'],
  [/\b(?:patlican (?:gibi|reng\w+)|gomgok|masmavi(?= oldu| kesil))/g, 'mosmor'],
  [/\bce(?:re)?yr?an(?=a? (?:carp|kapil))/g, 'elektrik'],
  [/\bimi[kg]i?\b/g, 'bingildak'],
  [/\b(?:dosu|bogru|bagri|iman tahtasi)\b/g, 'gogsu'],
  [/\bsara(?:si)? tut\w+/g, 'sara nobeti'],
  [/\bkucuk (?:abdest|tuvalet)\w*/g, 'cis'],
  [/\bbuyuk (?:abdest|tuvalet)\w*/g, 'kaka'],
  [/\bpislemedi\b/g, 'kaka yapmadi'],
  [/\bayilt(?=am)/g, 'uyandir'],
  [/\bayilm(?:adi|iyor)\b/g, 'kendine gelmiyor'],
  [/\b(?:ici disina cikti|kay etti)\b/g, 'kustu'],
  [/\bsarsala(?:di|mis)/g, 'sarsti'],
  [/\b(?:komur|soba|gaz) (?:vurdu|vurmus|carpti|carpmis)\b/g, 'karbonmonoksit'],
];

const REWRITES = [...NON_NATIVE_GRAMMAR, ...ENGLISH_SYNONYMS, ...TURKISH_SYNONYMS];

/** Rewrites regional and non-native wording in a normalized `message` to the rules' vocabulary. */
export function standardizeWording(message: string): string {
  return REWRITES.reduce(
    (text, [variant, standardForm]) => text.replace(variant, standardForm),
    message,
  );
}
