import type { sounds as english } from '../en/sounds';

export const sounds: typeof english = {
  title: 'Uyku sesleri',
  subtitle: 'Yağmur, pış pış ve beyaz gürültü',
  nowPlaying: 'Çalıyor: {{name}}',
  names: {
    whiteNoise: 'Beyaz gürültü',
    brownNoise: 'Derin uğultu',
    rain: 'Yağmur',
    shush: 'Pış pış',
    heartbeat: 'Kalp atışı',
  },
  play: '{{name}}, çal',
  stop: '{{name}}, durdur',
  playbackFailed: 'Ses çalınamadı. Lütfen yeniden deneyin.',
  volume: 'Ses düzeyi',
  timer: 'Çalma süresi',
  noTimer: 'Sürekli',
  advice: 'Ekran kilitliyken de çalmaya devam eder. Sesi kısık, telefonu da beşikten uzakta tutun.',
};
