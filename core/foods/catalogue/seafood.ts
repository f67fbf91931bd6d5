import type { FoodEntry } from '../types';

export const SEAFOOD: FoodEntry[] = [
  {
    code: 'anchovy',
    name: { tr: 'Hamsi', en: 'Fresh anchovy' },
    aliases: { en: ['anchovy'] },
    allergens: ['fish'],
    serving: {
      tr: 'Tazesini buğulayıp kılçıklarını ayıklayın; tuzlusunu vermeyin.',
      en: 'Steam fresh ones and remove the bones; avoid salted ones.',
    },
  },
  {
    code: 'sardine',
    name: { tr: 'Sardalya', en: 'Sardine' },
    allergens: ['fish'],
    serving: {
      tr: 'Pişirip kılçıklarını ayıklayın; haftada bir iki kez yeter.',
      en: 'Cook and remove the bones; once or twice a week is enough.',
    },
  },
  {
    code: 'salmon',
    name: { tr: 'Somon', en: 'Salmon' },
    aliases: { tr: ['somon balığı'] },
    allergens: ['fish'],
    serving: {
      tr: 'Fırınlayıp didikleyin; kılçıkları parmağınızla yoklayın.',
      en: 'Bake and flake, feeling for bones with your fingers.',
    },
  },
  {
    code: 'trout',
    name: { tr: 'Alabalık', en: 'Trout' },
    allergens: ['fish'],
    serving: {
      tr: 'İyice pişirip ince kılçıklarını dikkatle ayıklayın.',
      en: 'Cook through and pick out the fine bones with care.',
    },
  },
  {
    code: 'horse-mackerel',
    name: { tr: 'İstavrit', en: 'Horse mackerel' },
    allergens: ['fish'],
    serving: {
      tr: 'Fırınlayıp derisini ve kılçıklarını ayırın.',
      en: 'Bake, then remove skin and bones.',
    },
  },
  {
    code: 'mackerel',
    name: { tr: 'Uskumru', en: 'Atlantic mackerel' },
    aliases: { en: ['mackerel'] },
    allergens: ['fish'],
    serving: {
      tr: 'Fırında pişirip kılçıklarını ayıklayın; haftada bir iki kez verin.',
      en: 'Bake and bone it; offer once or twice a week.',
    },
  },
  {
    code: 'sea-bass',
    name: { tr: 'Levrek', en: 'Sea bass' },
    aliases: { en: ['seabass'] },
    allergens: ['fish'],
    serving: {
      tr: 'Buğulayıp kılçıksız etini didikleyin.',
      en: 'Steam, and flake the boned flesh.',
    },
  },
  {
    code: 'sea-bream',
    name: { tr: 'Çipura', en: 'Sea bream' },
    aliases: { tr: ['çupra'], en: ['bream'] },
    allergens: ['fish'],
    serving: { tr: 'Fırınlayıp kılçıksız etini ezin.', en: 'Bake, and mash the boned flesh.' },
  },
  {
    code: 'whiting',
    name: { tr: 'Mezgit', en: 'Whiting' },
    aliases: { tr: ['morina'], en: ['cod', 'haddock', 'white fish'] },
    allergens: ['fish'],
    serving: {
      tr: 'Buharda pişirin, kılçıklarını ayıklayıp sebzeyle ezin.',
      en: 'Steam, bone and mash with vegetables.',
    },
  },
  {
    code: 'tuna',
    name: { tr: 'Ton balığı', en: 'Canned tuna' },
    aliases: { tr: ['ton balıklı'], en: ['tuna', 'tuna fish'] },
    rules: ['tuna'],
    allergens: ['fish'],
    serving: { tr: 'Tuzsuz olanı süzüp ezin.', en: 'Drain and mash an unsalted one.' },
  },
  {
    code: 'high-mercury-fish',
    name: { tr: 'Kılıç ve köpek balığı', en: 'Swordfish and shark' },
    aliases: {
      tr: [
        'kılıç balığı',
        'kılıçbalığı',
        'köpek balığı',
        'köpekbalığı',
        'kral uskumru',
        'kocagöz orkinos',
        'orkinos',
      ],
      en: [
        'swordfish',
        'sword fish',
        'shark',
        'marlin',
        'king mackerel',
        'orange roughy',
        'tilefish',
        'bigeye tuna',
      ],
    },
    rules: ['mercury'],
    allergens: ['fish'],
    serving: {
      tr: 'Yerine hamsi, sardalya ya da somon verin.',
      en: 'Offer anchovy, sardine or salmon instead.',
    },
  },
  {
    code: 'prawn',
    name: { tr: 'Karides', en: 'Prawn' },
    aliases: { tr: ['yengeç', 'ıstakoz'], en: ['shrimp', 'crab', 'lobster'] },
    rules: ['choking'],
    allergens: ['shellfish'],
    serving: {
      tr: 'Kabuğunu ayıklayın, iyice pişirip çok ince kıyın.',
      en: 'Shell, cook through and chop very finely.',
    },
  },
  {
    code: 'mussel',
    name: { tr: 'Midye ve kalamar', en: 'Mussels and squid' },
    aliases: {
      tr: ['midye', 'kalamar', 'ahtapot'],
      en: ['mussel', 'squid', 'calamari', 'clam', 'octopus'],
    },
    rules: ['choking'],
    allergens: ['shellfish'],
    serving: {
      tr: 'Güvenilir yerden alın, iyice pişirip çok ince kıyın.',
      en: 'Buy from a trusted source, cook through and chop very finely.',
    },
  },
  {
    code: 'stuffed-mussel',
    name: { tr: 'Midye dolma', en: 'Stuffed mussels' },
    rules: ['foodPoisoning'],
    contains: ['mussel', 'rice'],
    serving: { tr: 'Yerine evde pişmiş balık verin.', en: 'Offer fish cooked at home instead.' },
  },
  {
    code: 'oyster',
    name: { tr: 'İstiridye', en: 'Oyster' },
    rules: ['undercooked'],
    allergens: ['shellfish'],
    serving: {
      tr: 'Çoğunlukla çiğ yenir; yerine pişmiş balık verin.',
      en: 'It is mostly eaten raw; offer cooked fish instead.',
    },
  },
  {
    code: 'sushi',
    name: { tr: 'Suşi', en: 'Sushi' },
    aliases: { en: ['sashimi'] },
    rules: ['undercooked'],
    contains: ['rice'],
    allergens: ['fish', 'soy'],
    serving: {
      tr: 'Yerine pişmiş balık ve yumuşak pirinç verin.',
      en: 'Offer cooked fish with soft rice instead.',
    },
  },
];
