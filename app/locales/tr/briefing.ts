import type { briefing as english } from '../en/briefing';

export const briefing: typeof english = {
  title: 'Günlük özet',
  todayTitle: 'Bugünün özeti',
  linkFallback: 'Neler değişiyor, bugün ne deneyebilirsiniz?',
  nextBriefing: "Bugünün özeti saat {{time}}'da hazır olacak.",
  outdated: 'Elimizdeki son özet bu. Bugünkü, ulaşabildiğimiz anda burada olacak.',
  sections: {
    focus: 'Seçtiğiniz konu',
    stage: 'Neler değişiyor?',
    sleep: 'Son günlerde uyku',
    feeding: 'Son günlerde beslenme',
    milestone: 'Sıradaki adım',
    activity: 'Bugün deneyin',
  },
  openMilestones: 'Gelişim adımlarını aç',
  personalise: {
    open: 'Kişiselleştir',
    label: 'Özet neye odaklansın?',
    placeholder: 'Bir konu seçin ya da aklınızdakini yazın',
    privacy: 'Kişiselleştirdiğiniz özeti yalnızca siz görürsünüz.',
    submit: 'Özetimi güncelle',
  },
  errors: {
    focus_not_understood:
      'Bu konuda bir öneri bulamadık; hakkınızdan düşmedi. Başka sözcüklerle yazın ya da bir konu seçin.',
  },
};
