export const babies = {
  name: 'Name',
  birthDate: 'Birth date',
  sex: 'Sex',
  sexes: { f: 'Girl', m: 'Boy' },
  optionalFields: 'Optional, for the growth charts',
  birthWeight: 'Birth weight',
  birthLength: 'Birth length',
  dueDate: 'Due date, if born early',
  timeZone: 'Time zone',
  useKilograms: 'Use {{weight}} kg',
  add: {
    title: 'Tell us about your baby',
    submit: 'Add baby',
    haveInvite: 'I have an invite code',
    haveInviteHint: 'Join a baby that someone has already added',
  },
  edit: { open: 'Edit profile', title: 'Baby profile' },
  delete: {
    open: 'Delete this profile',
    title: "Delete {{name}}'s profile?",
    message: "All records and photos are deleted for you and your co-carer. This can't be undone.",
    confirm: 'Delete everything',
  },
  switcher: { open: '{{name}}, {{age}}. Switch baby', title: 'Your babies', addBaby: 'Add a baby' },
  guide: {
    start: {
      title: 'Make a first record',
      message: 'What is {{name}} doing right now? Tap one button. There is no form to fill in.',
      button: 'Skip',
    },
    done: {
      title: "That's all it takes",
      message: 'It is saved, with or without signal. These buttons wait for you on Home.',
      button: 'Go to Home',
    },
  },
  errors: { too_many_babies: "This account can't hold more babies." },
};
