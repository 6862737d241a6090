import type { ImportKind } from '../../api/api.generated';
import { ImportScreen } from '../../screens/admin/import/ImportScreen';
import type { ScreenMap } from './ScreenMap';

export type ImportRoutes = {
  Import: { kind: ImportKind; priceListName?: string };
};

export const importScreens: ScreenMap<ImportRoutes> = {
  Import: ImportScreen,
};
