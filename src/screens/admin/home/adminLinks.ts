import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { RootRoutes } from '../../../navigation/routeParams';

export interface AdminLink {
  title: string;
  subtitle: string;
  action: NavigationAction;
}

/** CommonActions.navigate with the route's name and parameters type-checked. */
export function createNavigateAction<Name extends keyof RootRoutes>(
  name: Name,
  params?: RootRoutes[Name],
): NavigationAction {
  return CommonActions.navigate(name, params);
}
