import type { FoodEntry } from '../types';

export const DRIED_FRUITS: FoodEntry[] = [
  {
    code: 'raisin',
    name: { tr: 'Kuru üzüm', en: 'Raisins' },
    aliases: { tr: ['kuş üzümü'], en: ['raisin', 'sultana'] },
    rules: ['choking'],
    contains: ['grape'],
    serving: { tr: 'Suda yumuşatıp ince kıyın.', en: 'Soak until soft and chop finely.' },
  },
  {
    code: 'dried-apricot',
    name: { tr: 'Kuru kayısı', en: 'Dried apricot' },
    aliases: { tr: ['gün kurusu'] },
    rules: ['choking'],
    contains: ['apricot'],
    serving: {
      tr: 'Haşlayıp püre yapın; kükürtsüz olanı seçin.',
      en: 'Simmer and purée; choose unsulphured ones.',
    },
  },
  {
    code: 'prune',
    name: { tr: 'Kuru erik', en: 'Prune' },
    rules: ['choking'],
    contains: ['plum'],
    serving: {
      tr: 'Çekirdeğini çıkarın, haşlayıp püre yapın.',
      en: 'Remove the stone, simmer and purée.',
    },
  },
  {
    code: 'dried-fig',
    name: { tr: 'Kuru incir', en: 'Dried fig' },
    rules: ['choking'],
    contains: ['fig'],
    serving: {
      tr: 'Sapını alın, suda yumuşatıp püre yapın.',
      en: 'Remove the stalk, soak until soft and purée.',
    },
  },
  {
    code: 'date',
    name: { tr: 'Hurma', en: 'Dates' },
    aliases: { en: ['medjool date', 'date paste'] },
    rules: ['choking'],
    serving: {
      tr: 'Çekirdeğini çıkarın, ıslatıp ezin; çok tatlı olduğu için az kullanın.',
      en: 'Stone, soak and mash; use little, as they are very sweet.',
    },
  },
];
