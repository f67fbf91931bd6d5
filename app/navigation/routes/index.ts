import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RouteDefinition } from '../routeTypes';
import type { TabParamList } from '../TabNavigator';
import { accountRoutes, type AccountParamList } from './account';
import { babiesRoutes, type BabiesParamList } from './babies';
import { briefingRoutes, type BriefingParamList } from './briefing';
import { careRoutes, type CareParamList } from './care';
import { communityRoutes, type CommunityParamList } from './community';
import { foodsRoutes, type FoodsParamList } from './foods';
import { guidanceRoutes, type GuidanceParamList } from './guidance';
import { healthRoutes, type HealthParamList } from './health';
import { importingRoutes, type ImportingParamList } from './importing';
import { marketRoutes, type MarketParamList } from './market';
import { photosRoutes, type PhotosParamList } from './photos';
import { reportRoutes, type ReportParamList } from './report';
import { trendsRoutes, type TrendsParamList } from './trends';

export type RootStackParamList = {
  Main: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  BabiesParamList &
  BriefingParamList &
  CareParamList &
  CommunityParamList &
  FoodsParamList &
  GuidanceParamList &
  HealthParamList &
  ImportingParamList &
  MarketParamList &
  PhotosParamList &
  ReportParamList &
  TrendsParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

export const ROUTES: Record<string, RouteDefinition> = {
  ...accountRoutes,
  ...babiesRoutes,
  ...briefingRoutes,
  ...careRoutes,
  ...communityRoutes,
  ...foodsRoutes,
  ...guidanceRoutes,
  ...healthRoutes,
  ...importingRoutes,
  ...marketRoutes,
  ...photosRoutes,
  ...reportRoutes,
  ...trendsRoutes,
};
