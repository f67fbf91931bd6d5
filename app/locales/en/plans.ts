export const plans = {
  title: 'Plans',
  remaining: {
    day: '{{remaining}} of {{limit}} left today',
    hour: '{{remaining}} of {{limit}} left this hour',
  },
};
