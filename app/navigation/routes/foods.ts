import { FoodCheckScreen } from '@/screens/foods/FoodCheckScreen';
import { FoodGuideScreen } from '@/screens/foods/FoodGuideScreen';
import { FoodScreen } from '@/screens/foods/FoodScreen';
import { FoodTrialScreen } from '@/screens/foods/FoodTrialScreen';
import { RecipeScreen } from '@/screens/foods/RecipeScreen';
import type { RouteTable } from '../routeTypes';

export type FoodsParamList = {
  FoodGuide: undefined;
  Food: { foodCode: string };
  FoodTrial: { foodCode: string };
  Recipe: { recipeCode: string };
  FoodCheck: undefined;
};

export const foodsRoutes: RouteTable<FoodsParamList> = {
  FoodGuide: { scope: 'baby', getComponent: () => FoodGuideScreen },
  Food: { scope: 'baby', getComponent: () => FoodScreen },
  FoodTrial: { scope: 'baby', getComponent: () => FoodTrialScreen },
  Recipe: { scope: 'baby', getComponent: () => RecipeScreen },
  FoodCheck: { scope: 'baby', getComponent: () => FoodCheckScreen },
};
