import type { Passage } from '../passage';

export const WEEKS_40_TO_52: Passage[] = [
  {
    title: { tr: 'Tutunup kalkmayı deniyor', en: 'Pulling up' },
    text: {
      tr: 'Eline geçen her şeye tutunarak kalkmak isteyebilir. Dolapları ve televizyonu duvara sabitleyin, sarkan örtüleri kaldırın.',
      en: 'Anything within reach may become a handle for standing. Anchor drawers and the television, and remove hanging tablecloths.',
    },
  },
  {
    title: { tr: 'Parmak uçları ustalaşıyor', en: 'Nimbler fingertips' },
    text: {
      tr: 'Küçük lokmaları başparmağı ve işaret parmağıyla almayı deniyor. Yumuşak, küçük parçalar iyi bir alıştırmadır; üzümü dörde bölün.',
      en: 'Thumb and finger are learning to pick up small bits. Soft little pieces of food are good practice; quarter any grapes.',
    },
  },
  {
    title: { tr: 'Gece de alıştırma yapıyor', en: 'Practising at night too' },
    text: {
      tr: 'Yeni beceriler uykuyu bir süre bölebilir. Yatakta kalkıp inemiyorsa, gündüz dizlerini büküp oturmayı birlikte çalışın.',
      en: 'New skills can unsettle sleep for a while. If your baby stands in the cot and gets stuck, practise bending the knees to sit during the day.',
    },
  },
  {
    title: { tr: 'El sallıyor, alkışlıyor', en: 'Waves and claps' },
    text: {
      tr: 'Hareketler sözcüklerden önce gelir. El sallarken “bay bay” demeniz, ikisini birbirine bağlamasına yardım eder.',
      en: 'Gestures come before words. Saying “bye-bye” as you wave helps link the two.',
    },
  },
  {
    title: { tr: 'Kendi yemek istiyor', en: 'Wanting to self-feed' },
    text: {
      tr: 'Kaşığı kapabilir, yemeği avuçlayabilir. Ona da bir kaşık verin. Başını çevirmesi doyduğunu söyler; ısrar etmeyin.',
      en: 'The spoon gets grabbed and food gets squeezed. Offer a second spoon. Turning away means enough, so there is no need to coax.',
    },
  },
  {
    title: { tr: 'Sıralamaya başlıyor', en: 'Cruising along furniture' },
    text: {
      tr: 'Koltuğa tutunarak yan yan adım atabilir. Evde çıplak ayak denge için en iyisidir. Tekerlekli yürüteç kazalara yol açar; kullanmayın.',
      en: 'Sideways steps along the sofa may begin. Bare feet are best for balance indoors. Skip sit-in walkers, which cause accidents.',
    },
  },
  {
    title: { tr: 'Söylediğinden fazlasını anlıyor', en: 'Understanding more than words show' },
    text: {
      tr: 'Tanıdık sözcükleri seçiyor, “hayır” deyince bir an durabiliyor. Kendini tutması için henüz erken; dikkatini başka yöne çekin.',
      en: 'Familiar words stand out, and “no” may bring a short pause. Self-control is far off, so redirect to something else.',
    },
  },
  {
    title: { tr: 'Doldur, boşalt', en: 'In and out' },
    text: {
      tr: 'Kutuları boşaltmak en sevdiği iş olabilir; geri koymak sonra gelir. İlaçları ve deterjanları yüksekte, kilitli tutun.',
      en: 'Emptying boxes may be a favourite job; putting back comes later. Keep medicines and cleaning products high and locked.',
    },
  },
  {
    title: { tr: 'Sizi taklit ediyor', en: 'Copying you' },
    text: {
      tr: 'Telefonu kulağına, tarağı saçına götürebilir. Dişlerinizi onun yanında fırçalamanız kendi sırasını kolaylaştırır.',
      en: "A phone may go to the ear and a comb to the hair. Brushing your teeth together makes your baby's turn easier.",
    },
  },
  {
    title: { tr: 'Göstererek anlatıyor', en: 'Showing what matters' },
    text: {
      tr: 'İstediği şeye uzanıp size bakabilir. Baktığı şeyin adını söylemek, sözcük öğretmenin en iyi yollarındandır.',
      en: 'Your baby may reach toward something and look back at you. Naming whatever has caught the eye is one of the best ways to teach words.',
    },
  },
  {
    title: { tr: 'Bir an desteksiz', en: 'A moment without holding on' },
    text: {
      tr: 'Ellerini bırakıp birkaç saniye durabilir. Sağlıklı çocuklar yaklaşık 8 ile 18 ay arasında yürür; acele etmeye gerek yok.',
      en: 'Both hands may let go for a few seconds. Healthy children start walking anywhere from about 8 to 18 months, so there is no hurry.',
    },
  },
  {
    title: { tr: 'İlk sözcüğe doğru', en: 'Toward a first word' },
    text: {
      tr: 'Aynı sesi hep aynı kişi ya da şey için kullanıyorsa bu bir sözcüktür. Düzeltmeden, doğrusunu neşeyle tekrar edin.',
      en: 'A sound used again and again for the same person or thing is a word. Say it back properly and cheerfully, without correcting.',
    },
  },
  {
    title: { tr: 'Neredeyse bir yaşında', en: 'Almost one' },
    text: {
      tr: 'Büyüme yavaşladıkça iştahı günden güne değişebilir. Çoğu bebek hâlâ iki gündüz uykusu ister. Bu yıl siz de çok yol aldınız.',
      en: 'As growth slows, appetite can vary from day to day. Most babies still need two naps. You have come a long way this year too.',
    },
  },
];
