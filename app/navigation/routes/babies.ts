import { AddBabyScreen } from '@/screens/babies/AddBabyScreen';
import { EditBabyScreen } from '@/screens/babies/EditBabyScreen';
import { JoinScreen } from '@/screens/sharing/JoinScreen';
import { SharingScreen } from '@/screens/sharing/SharingScreen';
import type { RouteTable } from '../routeTypes';

export type BabiesParamList = {
  AddBaby: undefined;
  EditBaby: undefined;
  Sharing: undefined;
  Join: { code?: string };
};

export const babiesRoutes: RouteTable<BabiesParamList> = {
  AddBaby: { scope: 'account', getComponent: () => AddBabyScreen },
  EditBaby: { scope: 'baby', getComponent: () => EditBabyScreen },
  Sharing: { scope: 'baby', getComponent: () => SharingScreen },
  Join: { scope: 'account', getComponent: () => JoinScreen },
};
