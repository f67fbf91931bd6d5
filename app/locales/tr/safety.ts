import type { safety as english } from '../en/safety';

export const safety: typeof english = {
  call: { '112': '112’yi ara', '114': '114’ü ara', '183': 'ALO 183’ü ara' },
  signs: {
    title: 'Acil belirtiler',
    subtitle: 'Ne zaman beklememeli, kimi aramalı',
    link: 'Acil bakım gerektiren belirtiler',
    intro:
      'Aydede yazdıklarınızdaki acil bir durumu gözden kaçırabilir. Ciddi bir sorun olduğunu hissediyorsanız bu hisse güvenin ve yardım alın.',
    call112: [
      'Nefeste zorlanma, durma, inleme ya da kaburgaların içe çekilmesi',
      'Mor dudaklar; gri, alacalı ya da çok soluk cilt',
      'Gevşeklik, zor uyanma ya da tepki vermeme',
      'Havale ya da nöbet',
      'Bardakla bastırınca solmayan döküntü',
      'Boğulma; dudak ya da dilde şişme',
      'Sarsılma, suda boğulma tehlikesi, elektrik çarpması, soba dumanı ya da yoğun kanama',
      'Kendinize ya da çocuğunuza zarar vermekten korkmanız',
    ],
    emergency: [
      '3 aydan küçükte 38 °C ve üzeri ya da 36 °C’nin altı',
      'Şiş bıngıldak, ense sertliği, cılız ya da tiz ağlama',
      'Yeşil ya da kanlı kusma, her şeyi kusma',
      'Pil, mıknatıs, ilaç ya da kimyasal yutma şüphesi (zehirlenmede 114’ü arayın)',
      '6 aydan küçükken ya da bir metreden yüksekten düşme, düştükten sonra kusma',
      'Yanık; henüz hareket edemeyen bebekte morluk',
    ],
    doctorToday: [
      '8 saattir kuru bez, gözyaşı olmaması ya da her zamankinin yarısından az beslenme',
      '3–6 aylıkken ateş, her yaşta 40 °C ya da günlerce süren ateş',
      'Kanlı ya da beyaz dışkı',
      'Tekrarlayan, fışkırır gibi kusma',
      'Kızarık ya da kokan göbek, 2 haftayı geçen sarılık',
    ],
  },
  callFailed:
    'Bu cihaz aramayı başlatamadı. Herhangi bir telefondan {{phoneNumber}} numarasını arayın.',
};
