import { renderApp } from '@aydede/test/app/renderApp';
import { expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { PLAN_QUERY_KEY } from '@/data/account/queries';
import { queryClient } from '@/data/queryClient';
import { navigationRef } from '@/navigation/navigationRef';
import { createStoreBilling } from '@/platform/account/storeBilling';

const FREE_PLAN = { plan: 'free', trialEndsAt: null, premiumEndsAt: null };
const STORE_MODULE = {
  getStoreName: () => 'appStore',
  getOffer: async () => ({ price: '₺149,99', isAutoRenewing: true }),
};

/** Opens the paywall with the release `Billing`, after 30 explainer uses. */
async function openPaywall({ stores = [], planState = FREE_PLAN }) {
  const createBilling = (api) => createStoreBilling(api, STORE_MODULE);
  const { backend } = await renderApp({ services: { createBilling } });
  Object.assign(backend.routes, {
    'GET /billing/plan': () => planState,
    'GET /billing/stores': () => ({ stores }),
    'GET /me/usage': () => ({ explainer: Array(30).fill('2026-06-15T21:00:00.000Z') }),
  });
  // The screen that opens the paywall has already loaded the plan.
  queryClient.setQueryData(PLAN_QUERY_KEY, planState);
  act(() => navigationRef.navigate('Paywall', { quota: 'explainer' }));
  await screen.findByText('Available again at');
}

it("shows the store's price where a store is set up", async () => {
  await openPaywall({ stores: ['appStore'] });
  expect(screen.getByText('Buy for ₺149,99 a month')).toBeTruthy();
});

it('offers the trial alone where no store is set up', async () => {
  await openPaywall({ stores: [] });
  expect(screen.getByText('Try free for 7 days')).toBeTruthy();
  expect(screen.queryByText(/^Buy for|^Restore/)).toBeNull();
});

it('shows a Premium user only the limit and its reset time', async () => {
  const planState = { ...FREE_PLAN, plan: 'premium', premiumEndsAt: '2026-07-01T00:00:00.000Z' };
  await openPaywall({ planState });
  expect(screen.getByText("You've used today's 30 explanations")).toBeTruthy();
  expect(screen.queryByText('Photo storage')).toBeNull();
});
