import type { Passage } from '../passage';

export const SECOND_YEAR_MONTHS: Passage[] = [
  {
    title: { tr: 'Aile sofrasında', en: 'At the family table' },
    text: {
      tr: "Az tuzlu ve doğranmış olarak sizin yemeklerinizi yiyebilir. İnek sütü artık içilebilir; günde yaklaşık 500 ml'yi geçmesin.",
      en: "Your meals now suit your child, chopped and low in salt. Cow's milk can be a drink, up to about 500 ml a day.",
    },
  },
  {
    title: { tr: 'Adım adım', en: 'Step by step' },
    text: {
      tr: 'Yürüse de sıralasa da sık sık düşecek. Merdivenlere kapı, pencerelere kilit takın ve denemesi için yer açın.',
      en: 'Walking or cruising, there will be many tumbles. Gate the stairs, lock the windows and clear space to practise.',
    },
  },
  {
    title: { tr: 'Parmağıyla soruyor', en: 'Asking with a finger' },
    text: {
      tr: 'İşaret ederek istiyor ve yardım çağırıyor. Gösterdiği şeyi kısa bir cümleyle söze dökün.',
      en: 'Pointing asks for things and for help. Put what is being shown into a short sentence.',
    },
  },
  {
    title: { tr: 'İki uykudan bire', en: 'From two naps to one' },
    text: {
      tr: 'Bu aylarda gündüz uykularından birine direnebilir. Geçiş haftalar sürer; tek uykulu günlerde akşam erken yatırın.',
      en: 'One of the naps may be refused in these months. The change takes weeks; use an early bedtime on one-nap days.',
    },
  },
  {
    title: { tr: 'Küçük tırmanıcı', en: 'A little climber' },
    text: {
      tr: 'Cesareti, tehlike duygusundan hızlı büyüyor. Sandalyeleri pencereden ve balkondan uzaklaştırın; tırmanması için yere minder koyun.',
      en: 'Daring is growing faster than a sense of danger. Move chairs away from windows and balconies, and offer floor cushions to climb.',
    },
  },
  {
    title: { tr: 'Büyük duygular, az sözcük', en: 'Big feelings, few words' },
    text: {
      tr: 'Derdini anlatamayınca öfkelenebilir. Yanında sakin kalın ve duygusunun adını koyun; uzun açıklamalar için henüz erken.',
      en: 'Not being understood can boil over into anger. Stay near, keep calm and name the feeling; long explanations can wait.',
    },
  },
  {
    title: { tr: 'Ben yaparım', en: 'Doing it myself' },
    text: {
      tr: 'Kaşığı tutmak, kolunu giysiye sokmak istiyor. Henüz yürümüyorsa ya da hiç sözcüğü yoksa doktorunuzla konuşun.',
      en: 'Holding the spoon and pushing an arm into a sleeve matter now. Talk to your doctor if there is no walking or there are no words yet.',
    },
  },
  {
    title: { tr: 'Yemek seçebilir', en: 'Choosier at meals' },
    text: {
      tr: 'Dün sevdiğini bugün reddedebilir. Ne sunulacağına siz, ne kadar yiyeceğine o karar versin. Yeni tatları baskısız, tekrar tekrar sunun.',
      en: "Yesterday's favourite may be refused today. You choose what is offered and your child chooses how much. Keep offering new tastes without pressure.",
    },
  },
  {
    title: { tr: 'Hayal oyunu başlıyor', en: 'Pretending begins' },
    text: {
      tr: 'Bebeğini yedirebilir, yeri süpürebilir. Gündelik işlere onu da katmak hem oyun hem dil alıştırmasıdır.',
      en: 'A doll may get fed and the floor swept. Joining in your chores is both play and language practice.',
    },
  },
  {
    title: { tr: 'Sözcükler çoğalıyor', en: 'Words are adding up' },
    text: {
      tr: 'Yeni sözcükler hızlanabilir. Söylediğine bir sözcük ekleyin: “top” derse “kırmızı top” deyin.',
      en: 'New words may come faster now. Add one to whatever is said: answer “ball” with “red ball”.',
    },
  },
  {
    title: { tr: 'Her şey “benim”', en: 'Everything is “mine”' },
    text: {
      tr: 'Başka çocukların yanında oynamayı sever, ama paylaşmak için henüz erken. Sıra beklemeyi sizinle kısa oyunlarda deneyebilir.',
      en: 'Playing beside other children is fun, but sharing is still too hard. Short turn-taking games with you are a start.',
    },
  },
  {
    title: { tr: 'İki sözcük yan yana', en: 'Two words together' },
    text: {
      tr: '“Su ver”, “baba gitti” gibi ilk cümleler gelebilir. Soru sorduktan sonra yanıtlaması için birkaç saniye bekleyin.',
      en: 'First phrases such as “more milk” may arrive. After asking something, wait a few seconds for the answer.',
    },
  },
];
