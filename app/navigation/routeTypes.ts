import type { ComponentType } from 'react';

export interface RouteDefinition {
  /** A `baby` route exists only while a baby is selected, and closes when the selection changes. */
  scope: 'account' | 'baby';
  /** A getter, so that the screen's module loads when the route is first opened. */
  getComponent(): ComponentType<never>;
}

export type RouteTable<ParamList> = Record<keyof ParamList, RouteDefinition>;
