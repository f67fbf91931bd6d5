export const account = {
  title: 'Settings',
  name: {
    title: 'Your name',
    label: 'Display name',
    hint: "Your co-carer sees this name, and so do other parents on your listings and on posts that aren't anonymous.",
  },
  notifications: { title: 'Notifications', subtitle: 'Choose what we remind you of' },
  passkeys: {
    title: 'Passkeys',
    subtitle: 'Sign in with your face or fingerprint',
    heading: 'No more waiting for a code',
    text: 'A passkey signs you in with your face, fingerprint or screen lock. Email codes keep working too.',
    add: 'Add a passkey',
    addFailed:
      "The passkey wasn't added. This phone may already have one, or its face, fingerprint or screen lock may be off.",
    unsupported: "Passkeys aren't available on this phone.",
    unnamed: 'Passkey',
    added: 'Added: {{time}}',
    lastUsed: 'Last used: {{time}}',
    signIn: 'Use a passkey',
    signInFailed: 'No passkey could be used here. Sign in with a code, then add one in Settings.',
    remove: {
      open: 'Remove passkey: {{name}}',
      title: 'Remove this passkey?',
      message: "It won't sign you in any more. You can still sign in with an email code.",
      confirm: 'Remove',
    },
  },
  export: {
    title: 'Export',
    subtitle: 'Take a copy of your records',
    json: {
      title: 'Everything (JSON)',
      text: "Every record of the babies you own or share, with your questions, posts and listings. Aydede can import the babies' records again. Photos are listed, but the pictures aren't in the file.",
      button: 'Export everything',
    },
    csv: {
      title: 'Care log (CSV)',
      text: 'Sleeps, feeds and diapers as a table that opens in any spreadsheet.',
      button: 'Export the care log',
    },
    notEncrypted: "Exported files aren't encrypted. Share them only with people you trust.",
    failed: "The export couldn't be made. Check your connection and try again in a little while.",
  },
  privacy: {
    title: 'Privacy',
    subtitle: 'What we keep and who can see it',
    openExport: 'Export my data',
    stored: {
      title: 'What we keep',
      text: "Your email address, name, language, time zone and plan, and whatever you add: your baby's records and photos, your questions, posts, listings and messages. Location data is removed from photos.",
    },
    encryption: {
      title: 'Encrypted',
      text: "What you type or upload is encrypted on its way to our server and in storage there. The server holds the keys, so that it can sync and answer your questions. Some details aren't encrypted, such as a record's time and a listing's city, size and price.\n\nYour records are encrypted on this phone too. Cached photos, reminders and widgets rely on the phone's own protection.",
    },
    visibility: {
      title: 'Who sees what',
      text: "Only you and the co-carer can open a baby's records and photos. Other parents see your posts and listings, and moderators review those that are reported. An anonymous post hides your name from them, but stays linked to your account. While an emergency card is on, anyone with its QR code can read it.",
    },
    thirdParties: {
      title: 'No ads, no tracking',
      text: "We don't sell or share your data, and the app has no analytics. Sign-in codes reach you by email. If you buy Premium, the store gets only a random number for your account.",
    },
    control: {
      title: "It's yours",
      text: 'You can export your data or delete your account at any time. Deleting removes your babies with their records and photos, and your questions, posts and listings. What you logged for someone else’s baby stays in their log, without your name.',
    },
  },
  deletion: {
    open: 'Delete account',
    title: 'Delete your account?',
    message: "Your account, questions, posts and listings will be deleted. This can't be undone.",
    ownedBabies: 'All records and photos of {{names}} will be deleted, for a co-carer too.',
    subscription: "This doesn't cancel a store subscription.",
    confirm: 'Delete everything',
    done: 'Your account has been deleted.',
  },
  errors: {
    invalid_passkey: "That passkey didn't work, or it was removed. Sign in with a code instead.",
    passkey_rejected: "We couldn't verify that passkey. Please try again.",
    too_many_passkeys: 'You have too many passkeys. Remove one first.',
  },
};
