import { compilePhrases, isMentioned } from '../phrases';
import type { Language, Localized } from '../text';

export const MESSAGES = {
  tipsHeading: { en: 'What to try', tr: 'Deneyebilecekleriniz' },
  doctorHeading: { en: 'When to call the doctor', tr: 'Ne zaman doktora başvurmalı' },
  furtherReading: { en: 'Further reading', tr: 'Daha fazla bilgi' },
  thinLog: {
    en: 'The log is still too thin to show a pattern. A few days of records will make this more specific.',
    tr: 'Kayıtlar henüz bir düzen göstermeye yetmiyor. Birkaç günlük kayıtla yanıtlar bebeğinize daha özel olur.',
  },
  unknown: {
    en: "I don't know enough to answer that yet.",
    tr: 'Bunu yanıtlayacak kadar bilgim henüz yok.',
  },
  emergencyReminder: {
    en: 'If your child seems seriously unwell or hurt, do not wait: call 112.',
    tr: 'Çocuğunuz ciddi şekilde hasta ya da yaralı görünüyorsa beklemeyin, 112’yi arayın.',
  },
  thanks: {
    en: "You're welcome. I'm here whenever you need me.",
    tr: 'Rica ederim. Ne zaman isterseniz buradayım.',
  },
  greeting: {
    en: 'Hello! Tell me what you are seeing, or ask about sleep, feeding, health or your records.',
    tr: 'Merhaba! Ne gördüğünüzü anlatın ya da uyku, beslenme, sağlık veya kayıtlarınızla ilgili sorun.',
  },
} satisfies Record<string, Localized>;

const CLARIFYING_QUESTIONS: [RegExp, Localized][] = [
  [
    compilePhrases('sleep\\w*, nights?, uyu\\w*, uyku\\w*, gece\\w*'),
    {
      en: 'Is the trouble falling asleep, waking at night, or naps?',
      tr: 'Sorun uykuya dalmakta mı, gece uyanmakta mı, yoksa gündüz uykularında mı?',
    },
  ],
  [
    compilePhrases('feed\\w*, eat\\w*, milk, food, besle\\w*, yem\\w*, sut\\w*'),
    {
      en: 'Is it about the breast, the bottle or solid food, and what happens during a feed?',
      tr: 'Emzirme, biberon ya da ek gıdadan hangisiyle ilgili ve beslenirken ne oluyor?',
    },
  ],
];
const GENERAL_QUESTION: Localized = {
  en: 'What exactly do you see your child doing, and since when?',
  tr: 'Çocuğunuzda tam olarak ne görüyorsunuz ve ne zamandan beri?',
};

export function createClarifyingMessage(message: string, language: Language): string {
  const question = CLARIFYING_QUESTIONS.find(([subject]) => isMentioned(message, subject))?.[1];
  return [MESSAGES.unknown, question ?? GENERAL_QUESTION, MESSAGES.emergencyReminder]
    .map((sentence) => sentence[language])
    .join(' ');
}
