import { ReportScreen } from '@/screens/report/ReportScreen';
import type { RouteTable } from '../routeTypes';

export type ReportParamList = { Report: undefined };

export const reportRoutes: RouteTable<ReportParamList> = {
  Report: { scope: 'baby', getComponent: () => ReportScreen },
};
