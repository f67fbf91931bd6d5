import type { health as english } from '../en/health';

export const health: typeof english = {
  notifications: {
    title: 'Bildirimler',
    channel: 'Hatırlatmalar',
    allow: 'Bildirimlere izin ver',
    permission: {
      granted: 'Bu telefonda bildirimler açık.',
      denied: 'Bildirimler kapalı; hatırlatmalar yalnızca Aydede’nin içinde görünür.',
      undetermined: 'Aydede kapalıyken de hatırlatma almak için bildirimlere izin verin.',
    },
    kinds: {
      medicine: { label: 'İlaçlar', hint: 'Her doz saatinde' },
      appointment: { label: 'Randevular', hint: 'Seçtiğiniz süre kadar önce' },
      vaccine: { label: 'Aşılar', hint: '3 gün önce ve aşı gününde' },
      nap: { label: 'Sıradaki uyku', hint: 'Tahmini saatten 15 dakika önce' },
      briefing: { label: 'Günlük özet', hint: 'Her sabah 09:00’da' },
    },
  },
};
