import type { Exchange } from '@aydede/core/guidance';
import { AssistantScreen } from '@/screens/guidance/AssistantScreen';
import { ExplainerScreen } from '@/screens/guidance/ExplainerScreen';
import { ExplanationScreen } from '@/screens/guidance/ExplanationScreen';
import { UrgentSignsScreen } from '@/screens/safety/UrgentSignsScreen';
import type { RouteTable } from '../routeTypes';

export type GuidanceParamList = {
  Explainer: undefined;
  Explanation: { exchange: Exchange<'explainer'> };
  Assistant: undefined;
  UrgentSigns: undefined;
};

export const guidanceRoutes: RouteTable<GuidanceParamList> = {
  Explainer: { scope: 'baby', getComponent: () => ExplainerScreen },
  Explanation: { scope: 'baby', getComponent: () => ExplanationScreen },
  Assistant: { scope: 'baby', getComponent: () => AssistantScreen },
  UrgentSigns: { scope: 'account', getComponent: () => UrgentSignsScreen },
};
