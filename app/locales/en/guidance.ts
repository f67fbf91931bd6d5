export const guidance = {
  fromLog: 'From your records',
  showEarlier: 'Show earlier',
  clear: {
    label: 'Delete history',
    title: 'Delete this history?',
    message: "Your questions here and their answers will be deleted. This can't be undone.",
  },
  explainer: {
    name: 'Behaviour explainer',
    title: { f: 'Why is she doing this?', m: 'Why is he doing this?' },
    label: 'What are you seeing?',
    placeholder: 'Describe what you see, when it happens and since when.',
    submit: 'Explain',
    causes: 'Likely causes',
    warningSigns: 'Warning signs',
    details: 'What to try, and when to call',
    doctor: 'When to call the doctor',
    source: 'Further reading: {{source}}',
    history: 'Earlier questions',
    earlierTitle: 'Earlier question',
    empty: 'Your questions will be kept here. Other carers do not see them.',
  },
  assistant: {
    title: 'Assistant',
    subtitle: 'Ask about {{name}} or your records',
    welcome:
      "Hello! Ask me about {{name}}'s sleep, feeding, health or development. I can look things up in your records too.",
    label: 'Ask a question',
    send: 'Send',
    starters: {
      sleep: 'How much did my baby sleep this week?',
      vaccine: 'When is the next vaccine?',
      waking: 'Why does my baby keep waking at night?',
      play: 'What can we play at this age?',
    },
  },
};
