import { generatedApi } from './api.generated';
import { createPagedQueryHook } from './pagedQuery';

export const usePagedOrders = createPagedQueryHook(
  generatedApi.endpoints.listOrders,
);
