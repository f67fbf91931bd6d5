import { BriefingScreen } from '@/screens/briefing/BriefingScreen';
import { PersonaliseScreen } from '@/screens/briefing/PersonaliseScreen';
import type { RouteTable } from '../routeTypes';

export type BriefingParamList = {
  Briefing: undefined;
  PersonaliseBriefing: undefined;
};

export const briefingRoutes: RouteTable<BriefingParamList> = {
  Briefing: { scope: 'baby', getComponent: () => BriefingScreen },
  PersonaliseBriefing: { scope: 'baby', getComponent: () => PersonaliseScreen },
};
