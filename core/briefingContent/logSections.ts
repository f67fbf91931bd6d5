import type { BriefingSection } from '../briefing';
import type { FactSignal, LogFact } from '../logFacts';
import type { Language, Localized } from '../text';
import type { Passage } from './passage';

type LogSectionType = 'sleep' | 'feeding';

const SIGNAL_PASSAGES: Partial<Record<FactSignal, Passage>> = {
  lessSleep: {
    title: { tr: 'Her zamankinden az uyku kaydedildi', en: 'Less sleep logged than usual' },
    text: {
      tr: 'Bütün uykuları kaydedebildiniz mi? Öyleyse bu akşam 20–30 dakika erken yatırmayı deneyin.',
      en: 'Was every sleep logged? If so, try bedtime 20–30 minutes earlier tonight.',
    },
  },
  moreSleep: {
    title: { tr: 'Her zamankinden çok uyuyor', en: 'Sleeping more than usual' },
    text: {
      tr: 'Yoğun günlerin ardından uyku artabilir. Zor uyanıyor ya da az besleniyorsa hemen doktora başvurun.',
      en: 'Sleep can increase after busy days. If your child is hard to wake or feeds poorly, get medical help now.',
    },
  },
  moreWakings: {
    title: { tr: 'Geceleri daha sık uyanıyor', en: 'Waking more at night' },
    text: {
      tr: 'Yeni bir beceri, diş ya da nezle geceleri bir süre bölebilir. Işığı loş, rutini aynı tutun.',
      en: 'A new skill, a tooth or a cold can break up nights for a while. Keep the lights low and the routine the same.',
    },
  },
  longWakeWindow: {
    title: { tr: 'Yatmadan önce uzun süre uyanık', en: 'A long stretch awake before bed' },
    text: {
      tr: 'Akşamları zor geçiyorsa uyku rutinine biraz daha erken başlayın.',
      en: 'If evenings are hard, start the bedtime routine a little sooner.',
    },
  },
  shortNaps: {
    title: { tr: 'Gündüz uykuları kısa', en: 'Naps are short' },
    text: {
      tr: 'Keyifli uyanıyorsa sorun yok. Huysuz uyanıyorsa odayı karartın ve ilk yorgunluk işaretinde yatırın.',
      en: 'That is fine if your child wakes happy. If not, darken the room and settle at the first tired sign.',
    },
  },
  moreFeeds: {
    title: { tr: 'Her zamankinden sık besleniyor', en: 'Feeding more often than usual' },
    text: {
      tr: 'İştah birkaç gün artıp sonra eski hâline dönebilir. Açlık işaretlerine göre beslemeyi sürdürün.',
      en: 'Appetite can rise for a few days and then settle. Keep following hunger cues.',
    },
  },
  fewerFeeds: {
    title: { tr: 'Her zamankinden az öğün kaydedildi', en: 'Fewer feeds logged than usual' },
    text: {
      tr: 'Bütün öğünleri kaydedebildiniz mi? Her zamankinin yarısından az besleniyorsa ya da bezi 8 saattir kuruysa bugün doktora başvurun.',
      en: 'Was every feed logged? See a doctor today if your child takes under half the usual feeds or has no wet diaper for 8 hours.',
    },
  },
};

const NEUTRAL_TITLE: Localized = { tr: 'Kayıtlarınız ne gösteriyor?', en: 'What your log shows' };
const INSUFFICIENT_DATA_TITLE: Localized = {
  tr: 'Henüz yeterli kayıt yok',
  en: 'Not enough logged yet',
};
const INSUFFICIENT_DATA_TEXTS: Record<LogSectionType, Localized> = {
  sleep: {
    tr: 'Birkaç gün uykuları kaydedin; düzenini burada göreceksiniz.',
    en: 'Log sleeps for a few days and the pattern will show here.',
  },
  feeding: {
    tr: 'Birkaç gün öğünleri kaydedin; değişiklikleri burada göreceksiniz.',
    en: 'Log feeds for a few days and any change will show here.',
  },
};

/** Returns the passage for the first signal among `facts` that the briefing comments on. */
export function findSignalPassage(facts: LogFact[]): Passage | undefined {
  return facts.map(({ signal }) => signal && SIGNAL_PASSAGES[signal]).find(Boolean);
}

export function createLogSection(
  type: LogSectionType,
  facts: LogFact[],
  language: Language,
): BriefingSection {
  if (facts.length === 0) {
    return {
      type,
      title: INSUFFICIENT_DATA_TITLE[language],
      paragraphs: [INSUFFICIENT_DATA_TEXTS[type][language]],
    };
  }
  const passage = findSignalPassage(facts);
  return {
    type,
    title: (passage?.title ?? NEUTRAL_TITLE)[language],
    paragraphs: passage ? [passage.text[language]] : [],
    evidence: facts.map(({ text }) => text),
  };
}
