import type { Localized } from '../text';
import type { RedFlagCode } from './redFlag';

export const ADVICE_TEXTS: Record<RedFlagCode, Localized> = {
  breathing: {
    en: 'Breathing like this needs medical care. Keep your child upright and with you. A struggle to breathe, pauses or blue lips mean 112 at once.',
    tr: 'Böyle nefes alan çocuk muayene edilmelidir. Dik tutun, yanından ayrılmayın. Nefeste zorlanma, durma ya da morarma hemen 112 demektir.',
  },
  choking: {
    en: 'If your child cannot cough or cry, put 112 on speaker. Give 5 back blows, then 5 chest thrusts (abdominal thrusts over age 1), and repeat. Do not reach for anything you cannot see. If your child goes limp, start CPR; 112 will guide you.',
    tr: 'Öksüremiyor ya da ağlayamıyorsa 112’yi hoparlöre alın. Sırtına 5 kez vurun, sonra 5 kez göğüs basısı (1 yaşından büyükse karın basısı) yapın ve tekrarlayın. Görmeden ağzına parmak sokmayın. Bilinci kapanırsa kalp masajına başlayın; 112 yönlendirir.',
  },
  skinColor: {
    en: 'Blue, grey, mottled or very pale skin or lips needs emergency care, even if the colour has come back.',
    tr: 'Cildin ya da dudakların mor, gri, alacalı veya çok soluk olması, rengi düzelmiş olsa bile acil bakım gerektirir.',
  },
  unresponsive: {
    en: 'A child who is floppy, hard to wake or not responding needs help at once. Check the breathing; 112 will guide you.',
    tr: 'Gevşemiş, zor uyanan ya da tepki vermeyen çocuğa hemen yardım gerekir. Nefesini kontrol edin; 112 sizi yönlendirecek.',
  },
  seizure: {
    en: 'This could be a seizure. Lay your child on their side, note the time and put nothing in the mouth. It needs checking even if it has stopped.',
    tr: 'Bu bir nöbet olabilir. Çocuğunuzu yan yatırın, süreyi not edin, ağzına hiçbir şey koymayın. Geçmiş olsa bile muayene gerekir.',
  },
  nonBlanchingRash: {
    en: 'Purple spots, or a rash that does not fade under a pressed glass, can mean a serious infection. Do not wait for other signs.',
    tr: 'Mor lekeler ya da bardakla bastırınca solmayan döküntü ciddi bir enfeksiyon belirtisi olabilir. Başka belirti beklemeyin.',
  },
  allergicReaction: {
    en: 'This could be a severe allergic reaction. Stop the food or medicine, use an adrenaline pen if one was prescribed, and do not let your child stand or walk.',
    tr: 'Bu ağır bir alerjik tepki olabilir. Besini ya da ilacı kesin, reçete edilmiş adrenalin kalemi varsa uygulayın, çocuğunuzu ayağa kaldırmayın.',
  },
  youngInfantFever: {
    en: 'Under 3 months, 38 °C or more must be seen now, even if your baby looks well or has just had a vaccine. Give no medicine before a doctor says so.',
    tr: '3 aydan küçük bebekte 38 °C ve üzeri ateş, bebek iyi görünse ya da yeni aşı olsa bile hemen muayene gerektirir. Doktora sormadan ilaç vermeyin.',
  },
  fever: {
    en: 'A fever this high or this long needs a doctor at this age, so call now. Offer milk feeds (water only from 6 months) and dress lightly. No cold baths, vinegar or cologne.',
    tr: 'Bu yaşta bu kadar yüksek ya da uzun süren ateşi doktor görmeli; şimdi arayın. Sık emzirin ya da mama verin (su 6. aydan sonra), ince giydirin. Soğuk duş, sirke ya da kolonya uygulamayın.',
  },
  lowTemperature: {
    en: 'A low temperature can be a sign of infection. Warm your child against your skin until you leave.',
    tr: 'Düşük vücut ısısı enfeksiyon belirtisi olabilir. Yola çıkana kadar çocuğunuzu ten tene temasla ısıtın.',
  },
  seriousIllness: {
    en: 'What you describe can be a sign of serious illness and needs an examination. Call 112 if your child is hard to wake or struggles to breathe.',
    tr: 'Anlattıklarınız ciddi bir hastalığın belirtisi olabilir; muayene gerekir. Zor uyanıyor ya da zor nefes alıyorsa 112’yi arayın.',
  },
  dehydration: {
    en: 'Children who drink or wee too little can become ill quickly. Keep offering small, frequent feeds until you are seen.',
    tr: 'Az sıvı alan ya da az çiş yapan çocuklar hızla kötüleşebilir. Muayeneye kadar az az ve sık sık beslemeyi deneyin.',
  },
  digestive: {
    en: 'This kind of vomit, stool, swelling or pain needs an examination. Take a photo or the diaper with you, and give no medicine first.',
    tr: 'Bu tür kusma, dışkı, şişlik ya da ağrı muayene gerektirir. Fotoğrafını ya da bezi yanınıza alın, öncesinde ilaç vermeyin.',
  },
  jaundice: {
    en: 'Jaundice on the first day, that spreads or deepens, or that lasts past two weeks needs a blood test. Keep feeding often.',
    tr: 'İlk gün başlayan, yayılan, koyulaşan ya da iki haftayı geçen sarılıkta kan tahlili gerekir. Sık beslemeye devam edin.',
  },
  infection: {
    en: 'Redness, swelling, pus or a bad smell can be an infection that spreads fast in a small child. Put nothing on it.',
    tr: 'Kızarıklık, şişlik, iltihap ya da kötü koku, küçük çocukta hızla yayılan bir enfeksiyon olabilir. Üzerine bir şey sürmeyin.',
  },
  headInjury: {
    en: 'This fall or knock needs checking, even if your child seems fine now. Call 112 for drowsiness, a fit, or fluid from the ear or nose.',
    tr: 'Şu an iyi görünse bile bu düşme ya da çarpma muayene gerektirir. Uyku hali, nöbet, kulaktan ya da burundan sıvı gelmesi varsa 112’yi arayın.',
  },
  injury: {
    en: 'This needs medical care, even if your child seems fine now. Get away from the water, fumes or current, press firmly on bleeding, and wash a bite with soap and water.',
    tr: 'Şu an iyi görünse bile tıbbi yardım gerekir. Sudan, dumandan ya da elektrikten uzaklaşın; kanama varsa üzerine sıkıca bastırın, ısırığı sabunlu suyla yıkayın.',
  },
  burn: {
    en: 'First cool the burn under cool running water for 20 minutes and keep the rest of the body warm. No ice, toothpaste or yogurt. Call 112 for a large burn.',
    tr: 'Önce yanığı 20 dakika serin akan suya tutun, vücudun kalanını sıcak tutun. Buz, diş macunu ya da yoğurt sürmeyin. Yanık genişse 112’yi arayın.',
  },
  swallowedObject: {
    en: 'Go even if you only suspect it and your child seems well: batteries and magnets do harm within hours. Do not make your child vomit.',
    tr: 'Yalnızca şüpheleniyor olsanız ve çocuğunuz iyi görünse bile gidin: pil ve mıknatıs saatler içinde zarar verir. Kusturmayın.',
  },
  poisoning: {
    en: 'Do not make your child vomit, and give no milk, yogurt or water. Keep the packet with you. Call 112 if your child is drowsy or unwell.',
    tr: 'Kusturmayın; süt, yoğurt ya da su vermeyin. Ambalajı yanınızda tutun. Uyku hali varsa ya da kötü görünüyorsa 112’yi arayın.',
  },
  shaken: {
    en: 'Shaking can injure the brain with no outward sign. Tell the doctors exactly what happened; asking for help now is the right thing to do.',
    tr: 'Sarsılma, dışarıdan belli olmadan beyne zarar verebilir. Olanı doktorlara olduğu gibi anlatın; şimdi yardım istemek en doğrusu.',
  },
  parentCrisis: {
    en: 'It took courage to say this. It is not your fault, and it gets better with help. Lay your baby somewhere safe and ask another adult to stay with you.',
    tr: 'Bunu söylemek cesaret ister. Bu sizin suçunuz değil ve destekle düzelir. Bebeğinizi güvenli bir yere yatırın ve bir yakınınızdan yanınızda kalmasını isteyin.',
  },
  parentDistress: {
    en: 'Feeling this way does not make you a bad parent, and it can be treated. Tell your family doctor and someone close today. If you fear you might harm yourself or your baby, call 112.',
    tr: 'Böyle hissetmek sizi kötü bir ebeveyn yapmaz ve tedavisi var. Bugün aile hekiminize ve bir yakınınıza anlatın. Kendinize ya da bebeğinize zarar vermekten korkuyorsanız 112’yi arayın.',
  },
  parentIllness: {
    en: 'Your health matters too. After a birth, heavy bleeding, fever, chest pain, breathlessness, a swollen leg or a severe headache needs emergency care.',
    tr: 'Sizin sağlığınız da önemli. Doğumdan sonra yoğun kanama, ateş, göğüs ağrısı, nefes darlığı, bacakta şişlik ya da şiddetli baş ağrısı acil bakım gerektirir.',
  },
  violence: {
    en: 'This is not your fault. Call 112 if you are in danger now or anyone is hurt. ALO 183 gives free support day and night.',
    tr: 'Bu sizin suçunuz değil. Şu an tehlikedeyseniz ya da yaralanan varsa 112’yi arayın. ALO 183 gece gündüz ücretsiz destek verir.',
  },
};
