import type { FoodEntry } from '../types';

export const DAIRY_AND_EGGS: FoodEntry[] = [
  {
    code: 'breast-milk',
    name: { tr: 'Anne sütü', en: 'Breast milk' },
    aliases: { tr: ['anne sütlü'], en: ['breastmilk', 'expressed milk'] },
    isInfantMilk: true,
    serving: {
      tr: 'İlk 6 ay tek başına yeter; 2 yaşa ve ötesine kadar sürebilir.',
      en: 'It is all a baby needs for 6 months, and can continue to age 2 and beyond.',
    },
  },
  {
    code: 'formula',
    name: { tr: 'Formül mama', en: 'Infant formula' },
    aliases: {
      tr: ['mama', 'bebek maması', 'formül süt'],
      en: ['formula', 'formula milk'],
    },
    isInfantMilk: true,
    allergens: ['milk'],
    serving: {
      tr: 'Kutudaki ölçüye tam uyun ve her öğünde taze hazırlayın.',
      en: 'Follow the measures on the tin exactly and make each feed fresh.',
    },
  },
  {
    code: 'follow-on-formula',
    name: { tr: 'Devam sütü', en: 'Follow-on formula' },
    aliases: { tr: ['devam maması'], en: ['follow on milk'] },
    contains: ['formula'],
    serving: {
      tr: '6. aydan önce yalnızca 1 numara mama kullanın.',
      en: 'Before 6 months, use only first infant formula.',
    },
  },
  {
    code: 'homemade-formula',
    name: { tr: 'Ev yapımı biberon maması', en: 'Homemade formula' },
    aliases: { tr: ['ev yapımı mama', 'ev yapımı bebek maması'], en: ['home made formula'] },
    rules: ['homemadeFormula'],
    allergens: ['milk'],
    serving: {
      tr: 'Kaşıkla verilen ev yemeğini içindekileri yazarak sorun.',
      en: 'If formula is hard to get, ask your family health centre.',
    },
  },
  {
    code: 'milk-cereal',
    name: { tr: 'Kaşık maması', en: 'Milk cereal' },
    contains: ['cooking-milk', 'wheat'],
    serving: {
      tr: 'Şekersiz olanı seçin; biberonla değil, kaşıkla verin.',
      en: 'Choose an unsweetened one and give it by spoon, not in a bottle.',
    },
  },
  {
    code: 'scrambled-egg',
    name: { tr: 'Çırpılmış yumurta', en: 'Scrambled egg' },
    contains: ['egg', 'cooking-milk'],
    serving: {
      tr: 'Tuzsuz, ıslak yeri kalmayana kadar pişirin.',
      en: 'Cook without salt until nothing is wet.',
    },
  },
  {
    code: 'egg',
    name: { tr: 'Yumurta', en: 'Egg' },
    aliases: {
      tr: [
        'yumurta sarısı',
        'yumurtanın sarısı',
        'yumurtanın beyazı',
        'yumurta beyazı',
        'yumurta akı',
        'bıldırcın yumurtası',
        'tavuk yumurtası',
        'tam yumurta',
        'bütün yumurta',
      ],
      en: ['whole egg', 'egg yolk', 'egg white', 'yolk', 'quail egg', 'hard boiled egg'],
    },
    allergens: ['egg'],
    serving: {
      tr: 'Beyazı da sarısı da katılaşana kadar pişirin. Sarısıyla başlamak yaygındır, ama tamamı 6. aydan itibaren verilebilir.',
      en: 'Cook until nothing is runny. Many in Türkiye start with the yolk, but the whole egg is fine from 6 months.',
    },
  },
  {
    code: 'runny-egg',
    name: { tr: 'Rafadan yumurta', en: 'Runny egg' },
    aliases: {
      tr: ['rafadan', 'sulu yumurta', 'kayısı yumurta', 'kayısı kıvamında yumurta'],
      en: ['soft boiled egg', 'poached egg', 'soft egg', 'dippy egg'],
    },
    rules: ['undercooked'],
    contains: ['egg'],
    serving: { tr: 'Yerine katı pişmiş yumurta verin.', en: 'Offer hard-boiled egg instead.' },
  },
  {
    code: 'yogurt',
    name: { tr: 'Yoğurt', en: 'Yogurt' },
    aliases: { tr: ['süzme yoğurt'], en: ['yoghurt', 'greek yogurt', 'greek yoghurt'] },
    allergens: ['milk'],
    serving: {
      tr: 'Pastörize sütten, sade ve tam yağlı olanı seçin.',
      en: 'Choose plain, full-fat yogurt made from pasteurised milk.',
    },
  },
  {
    code: 'kefir',
    name: { tr: 'Kefir', en: 'Kefir' },
    allergens: ['milk'],
    serving: {
      tr: 'Sade ve pastörize olandan az miktarda verin; ana içecek olmasın.',
      en: 'Offer a little, plain and pasteurised; not as a main drink.',
    },
  },
  {
    code: 'ayran',
    name: { tr: 'Ayran', en: 'Ayran' },
    rules: ['hiddenSalt'],
    contains: ['yogurt'],
    serving: {
      tr: 'Evde tuzsuz yapın ve yemeğin yanında az verin.',
      en: 'Make it at home without salt and offer a little with meals.',
    },
  },
  {
    code: 'cow-milk',
    name: { tr: 'İnek sütü', en: "Cow's milk" },
    aliases: { tr: ['süt'], en: ['milk', 'cow milk', 'whole milk'] },
    rules: ['milkDrink'],
    allergens: ['milk'],
    serving: {
      tr: "Pastörize ve tam yağlı olsun; günde yaklaşık 500 ml'yi geçmeyin.",
      en: 'Use pasteurised whole milk, about 500 ml a day at most.',
    },
  },
  {
    code: 'goat-milk',
    name: { tr: 'Keçi ve koyun sütü', en: "Goat's and sheep's milk" },
    aliases: {
      tr: ['keçi sütü', 'koyun sütü', 'manda sütü'],
      en: ['goat milk', 'goats milk', 'sheep milk', 'sheeps milk'],
    },
    rules: ['milkDrink'],
    allergens: ['milk'],
    serving: {
      tr: 'Pastörize olanı seçin. İnek sütü alerjisinde güvenli bir seçenek değildir.',
      en: "Choose pasteurised. It is not a safe swap in cow's milk allergy.",
    },
  },
  {
    code: 'cooking-milk',
    name: { tr: 'Yemekte süt', en: 'Milk in cooking' },
    aliases: { tr: ['sütlü', 'sütle'], en: ['with milk'] },
    allergens: ['milk'],
    serving: {
      tr: 'Pastörize tam yağlı sütü lapada ve yemekte az miktarda kullanın; içecek olarak 1 yaşı bekleyin.',
      en: 'Use a little pasteurised whole milk in porridge and dishes; as a drink it waits until age 1.',
    },
  },
  {
    code: 'lor',
    name: { tr: 'Lor peyniri', en: 'Curd cheese' },
    aliases: { tr: ['lor', 'çökelek'], en: ['ricotta', 'cottage cheese'] },
    allergens: ['milk'],
    serving: {
      tr: 'Tuzsuz ve pastörize olanı püreye karıştırın.',
      en: 'Stir unsalted, pasteurised curd into purée.',
    },
  },
  {
    code: 'labne',
    name: { tr: 'Labne', en: 'Labneh' },
    aliases: { tr: ['labne peyniri', 'krem peynir'], en: ['cream cheese'] },
    allergens: ['milk'],
    serving: {
      tr: 'Tuzsuz ve pastörize olanı ince bir kat sürün.',
      en: 'Spread an unsalted, pasteurised one thinly.',
    },
  },
  {
    code: 'white-cheese',
    name: { tr: 'Beyaz peynir', en: 'White cheese' },
    aliases: { tr: ['peynir', 'keçi peyniri', 'tulum', 'tulum peyniri'], en: ['cheese', 'feta'] },
    rules: ['hiddenSalt'],
    allergens: ['milk'],
    serving: {
      tr: 'Pastörize olanı suda bekletip tuzunu azaltın ve ufalayın.',
      en: 'Soak pasteurised cheese to draw out salt, then crumble it.',
    },
  },
  {
    code: 'kasar',
    name: { tr: 'Kaşar', en: 'Kaşar cheese' },
    aliases: {
      tr: ['kaşar peyniri', 'dil peyniri'],
      en: ['cheddar', 'cheddar cheese', 'mozzarella', 'parmesan'],
    },
    rules: ['hiddenSalt'],
    allergens: ['milk'],
    serving: {
      tr: 'Pastörize olanı rendeleyin; küp hâlinde vermeyin.',
      en: 'Grate a pasteurised one; do not offer cubes.',
    },
  },
  {
    code: 'butter',
    name: { tr: 'Tereyağı', en: 'Butter' },
    aliases: { tr: ['tereyağ', 'tere yağı', 'kaymak', 'krema'], en: ['ghee', 'cream'] },
    allergens: ['milk'],
    serving: {
      tr: 'Tuzsuz ve pastörize olandan yemeğe biraz ekleyin.',
      en: 'Add a little unsalted, pasteurised butter to food.',
    },
  },
  {
    code: 'raw-milk',
    name: { tr: 'Çiğ süt ve köy peyniri', en: 'Unpasteurised milk and cheese' },
    aliases: {
      tr: ['çiğ süt', 'köy peyniri', 'sokak sütü', 'açık süt'],
      en: ['raw milk', 'village cheese'],
    },
    rules: ['undercooked'],
    allergens: ['milk'],
    serving: {
      tr: 'Yerine pastörize ürünleri seçin; taze köy peyniri brusella taşıyabilir.',
      en: 'Choose pasteurised products instead; fresh village cheese can carry brucellosis.',
    },
  },
  {
    code: 'mould-cheese',
    name: { tr: 'Küflü peynir', en: 'Mould-ripened cheese' },
    aliases: { tr: ['rokfor'], en: ['brie', 'camembert', 'blue cheese', 'roquefort'] },
    rules: ['foodPoisoning'],
    allergens: ['milk'],
    serving: {
      tr: 'Yerine pastörize lor ya da labne verin.',
      en: 'Offer pasteurised curd cheese or labneh instead.',
    },
  },
];
