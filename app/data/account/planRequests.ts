import type { PlanState } from '@aydede/core/plans';
import type { AxiosInstance } from 'axios';

export async function getPlan(api: AxiosInstance): Promise<PlanState> {
  return (await api.get<PlanState>('/billing/plan')).data;
}

export async function startTrial(api: AxiosInstance): Promise<void> {
  await api.post('/billing/trial', {});
}

export async function cancelTrial(api: AxiosInstance): Promise<void> {
  await api.delete('/billing/trial');
}
