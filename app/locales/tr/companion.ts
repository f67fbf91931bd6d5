import type { companion as english } from '../en/companion';

export const companion: typeof english = {
  labels: {
    startSleep: 'Uykuyu başlat',
    stopSleep: 'Uykuyu bitir',
    startFeed: 'Emzir',
    stopFeed: 'Emzirmeyi bitir',
    wetDiaper: 'Çişli bez',
    dirtyDiaper: 'Kaka',
    bothDiaper: 'İkisi de',
    agoSuffix: 'önce',
    pendingSuffix: 'bekliyor',
    saveFailed: 'Kaydedilemedi. Lütfen yeniden deneyin.',
    openPhone: 'Başlamak için telefonunuzda Aydede’yi açın.',
  },
  channelName: 'Süren sayaçlar',
  timerStarted: '{{title}} · başlangıç {{time}}',
  feedPaused: 'Emzirmeye ara verildi',
  lastFeed: 'Son öğün {{time}}',
  lastDiaper: 'Son bez {{time}}',
  awakeSince: 'Son uyanış',
  nextSleep: { nap: 'Tahmini uyku saati', bedtime: 'Tahmini yatış saati' },
  tapToLog: 'Uyku, öğün ya da bez kaydetmek için dokunun.',
};
