import type { CareEventType } from '@aydede/core/records';
import { HistoryScreen } from '@/screens/care/HistoryScreen';
import { LogEditorScreen } from '@/screens/care/LogEditorScreen';
import type { RouteTable } from '../routeTypes';

export type CareParamList = {
  /** Edits `eventId`, or adds an event of `type` on `date`. */
  LogEditor: { eventId?: string; type?: CareEventType; date?: string };
  History: undefined;
};

export const careRoutes: RouteTable<CareParamList> = {
  LogEditor: { scope: 'baby', getComponent: () => LogEditorScreen },
  History: { scope: 'baby', getComponent: () => HistoryScreen },
};
