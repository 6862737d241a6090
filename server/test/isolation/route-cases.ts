import type { MemberRouteCase, RouteCases } from './route-case.js';

const caseModules = import.meta.glob<RouteCases>('./cases/*.ts', {
  eager: true,
  import: 'cases',
});

export const routeCases: RouteCases = Object.assign(
  {},
  ...Object.values(caseModules),
);

export const memberRouteCases = Object.entries(routeCases).filter(
  (entry): entry is [string, MemberRouteCase] => Array.isArray(entry[1].access),
);
