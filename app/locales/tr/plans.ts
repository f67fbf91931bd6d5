import type { plans as english } from '../en/plans';

export const plans: typeof english = {
  title: 'Planlar',
  remaining: {
    day: 'Bugün kalan hak: {{remaining}}/{{limit}}',
    hour: 'Bu saat kalan hak: {{remaining}}/{{limit}}',
  },
};
