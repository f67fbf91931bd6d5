import type { Localized } from '../text';

export type KeywordType = 'neutral' | 'raw' | 'whole' | 'excludesNext' | 'excludesPrevious';

/** Comma-separated phrases that are not foods. A `neutral` one cannot make a dish less safe. */
export const KEYWORDS: Record<KeywordType, Partial<Localized>> = {
  neutral: {
    tr: `ve, ile, veya, ya da, da, de, mi, mu, miyim, miyiz, bir, biraz, az, yarım, için, acaba, ne zaman,
      bebek, bebeğim, kızım, oğlum, çocuk, çocuğum, aylık, yaş, uygun, olur, güvenli, yer, yiyebilir,
      içebilir, verilir, verilirmi, verilebilir, verebilir, verebilirmiyim, versem,
      yedirebilir, püre, ezme, ezilmiş, lapa, rende,
      rendelenmiş, haşlama, haşlanmış, pişmiş, iyi, katı, buhar, buğulama, fırın, fırınlanmış, ızgara,
      doğranmış, dilim, soyulmuş, öğütülmüş, çekilmiş, taze, olgun, sade, organik, pastörize, ılık,
      ev, ev yapımı, tam yağlı, adet, gram, ml, kaşık, çay kaşığı, tatlı kaşığı, yemek kaşığı,
      çorba kaşığı, çay bardağı, su bardağı`,
    en: `and, with, or, in, on, of, a, an, the, some, little, half, for, to, is, are, it, can, may, i, we,
      my, he, she, him, her, baby, child, son, daughter, month, year, old, when, ok, okay, safe, suitable,
      give, eat, have, try, drink, puree, pureed, mash, mashed, grated, boiled, cooked, well, steamed, baked,
      roast, roasted, grilled, stewed, scrambled, chopped, sliced, slice, quartered, peeled, ground, smooth,
      fresh, ripe, plain, organic, pasteurised, pasteurized, homemade, home made, full fat, free range,
      unsalted, unsweetened, no added sugar, no added salt, g, ml, spoon, teaspoon, tablespoon, cup`,
  },
  raw: {
    tr: 'çiğ, pişmemiş, az pişmiş, az haşlanmış, pastörize edilmemiş, kaynatılmamış',
    en: 'raw, uncooked, undercooked, half cooked, half boiled, rare, medium rare, runny, unpasteurised, unpasteurized',
  },
  whole: { tr: 'bütün, tane', en: 'whole' },
  excludesNext: { en: 'no, without' },
  excludesPrevious: { en: 'free' },
};
