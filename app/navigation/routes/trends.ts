import { MeasurementEditorScreen } from '@/screens/growth/MeasurementEditorScreen';
import { SoundsScreen } from '@/screens/sounds/SoundsScreen';
import type { RouteTable } from '../routeTypes';

export type TrendsParamList = {
  /** Edits `measurementId`, or adds a measurement. */
  MeasurementEditor: { measurementId?: string };
  Sounds: undefined;
};

export const trendsRoutes: RouteTable<TrendsParamList> = {
  MeasurementEditor: { scope: 'baby', getComponent: () => MeasurementEditorScreen },
  Sounds: { scope: 'account', getComponent: () => SoundsScreen },
};
