export const briefing = {
  title: 'Daily briefing',
  todayTitle: "Today's briefing",
  linkFallback: 'What is changing, and something to try today',
  nextBriefing: "Today's briefing arrives at {{time}}.",
  outdated: "This is the last briefing we have. Today's will appear as soon as we can get it.",
  sections: {
    focus: 'Your focus',
    stage: 'What is changing',
    sleep: 'Sleep lately',
    feeding: 'Feeds lately',
    milestone: 'Ready for',
    activity: 'Try today',
  },
  openMilestones: 'Open milestones',
  personalise: {
    open: 'Personalise',
    label: 'What should it focus on?',
    placeholder: 'Pick a topic or describe what is on your mind',
    privacy: 'Only you see your personalised briefing.',
    submit: 'Update my briefing',
  },
  errors: {
    focus_not_understood:
      "We couldn't find advice on that, so it wasn't counted. Try other words or pick a topic.",
  },
};
