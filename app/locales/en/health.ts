export const health = {
  notifications: {
    title: 'Notifications',
    channel: 'Reminders',
    allow: 'Allow notifications',
    permission: {
      granted: 'Notifications are allowed on this phone.',
      denied: 'Notifications are off, so reminders only show inside Aydede.',
      undetermined: 'Allow notifications to get reminders while Aydede is closed.',
    },
    kinds: {
      medicine: { label: 'Medicines', hint: 'At each dose time' },
      appointment: { label: 'Appointments', hint: 'As early as you choose' },
      vaccine: { label: 'Vaccines', hint: '3 days before and on the day' },
      nap: { label: 'Next nap', hint: '15 minutes before the likely time' },
      briefing: { label: 'Daily briefing', hint: 'Every morning at 09:00' },
    },
  },
};
