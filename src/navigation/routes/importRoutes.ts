import { ImportScreen } from '../../screens/admin/import/ImportScreen';
import type { ScreenMap } from './ScreenMap';

export type ImportRoutes = {
  Import: { kind: 'products' | 'customers' };
};

export const importScreens: ScreenMap<ImportRoutes> = {
  Import: ImportScreen,
};
