export const sharing = {
  title: 'Sharing',
  sharedWith: 'Shared with {{name}}',
  notShared: 'Invite a partner or caregiver',
  self: '{{name}} (you)',
  formerCarer: 'a former carer',
  roles: { owner: 'Parent', carer: 'Co-carer' },
  roleHints: { owner: 'Manages the profile and sharing', carer: 'Logs and reads everything' },
  yourName: 'Your name',
  yourNameHint: 'Shown on your records',
  invite: {
    title: 'Invite a co-carer',
    explanation: 'You will both see the same log, and each tap shows on the other phone at once.',
    create: 'Create an invite code',
    instructions:
      'They sign in to Aydede and choose “I have an invite code”. The code works once, for {{hours}} hours.',
    share: 'Send the invite',
    message: "Keep {{name}}'s journal with me in Aydede. Invite code: {{code}}\n{{link}}",
  },
  join: {
    title: 'Join with an invite',
    message: 'Enter the eight-character code that you were sent.',
    code: 'Invite code',
    submit: 'Join',
  },
  remove: {
    open: 'Remove',
    title: 'Remove {{name}}?',
    message:
      'The journal leaves their phone. What they logged stays with you. An emergency card gets a new QR code, so replace any printed one.',
    confirm: 'Remove access',
  },
  leave: {
    open: 'Leave',
    title: 'Leave this journal?',
    message:
      'It leaves your phone, and you will need a new invite to return. What you logged stays in it.',
    confirm: 'Leave the journal',
    unsent: 'Some records or photos are not sent yet. Try again once they are.',
  },
  errors: {
    invalid_invite: 'That code is wrong, used or expired. Ask for a new one.',
    member_limit: "Two people at most can share a baby's journal.",
    already_member: 'You already have this baby. Send the code to your co-carer.',
  },
};
