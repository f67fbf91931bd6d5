export const safety = {
  call: { '112': 'Call 112', '114': 'Call 114', '183': 'Call ALO 183' },
  signs: {
    title: 'Urgent signs',
    subtitle: 'When not to wait, and who to call',
    link: 'See the signs that need urgent care',
    intro:
      'Aydede can miss an emergency in what you write. If you feel that something is seriously wrong, trust that and get help.',
    call112: [
      'Struggling to breathe, pauses, grunting or ribs pulling in',
      'Blue lips, or grey, mottled or very pale skin',
      'Floppy, hard to wake or not responding',
      'A fit or seizure',
      'A rash that does not fade under a pressed glass',
      'Choking, or swollen lips or tongue',
      'Being shaken, near-drowning, electric shock, stove fumes or heavy bleeding',
      'You fear that you may harm yourself or your child',
    ],
    emergency: [
      'Under 3 months: 38 °C or more, or below 36 °C',
      'A bulging soft spot, a stiff neck, or a weak or high-pitched cry',
      'Green or bloody vomit, or nothing staying down',
      'May have swallowed a battery, magnet, medicine or chemical (for poisons, call 114)',
      'A fall under 6 months or from over a metre, or vomiting after a fall',
      'A burn, or bruises on a baby who cannot yet move about',
    ],
    doctorToday: [
      'No wet diaper for 8 hours, no tears, or under half the usual feeds',
      'Fever at 3 to 6 months, 40 °C at any age, or fever for days',
      'Blood in the stool, or white stool',
      'Repeated forceful vomiting',
      'A red or smelly navel, or jaundice past 2 weeks',
    ],
  },
  callFailed: "This device couldn't start the call. Dial {{phoneNumber}} from any phone.",
};
