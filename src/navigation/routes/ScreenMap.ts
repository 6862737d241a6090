import type { FunctionComponent } from 'react';

/** The component of each route. A screen reads its parameters from its `route` prop. */
export type ScreenMap<Routes> = {
  [Name in keyof Routes]: FunctionComponent<{
    route: { params: Routes[Name] };
  }>;
};
