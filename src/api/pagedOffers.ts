import { generatedApi } from './api.generated';
import { createPagedQueryHook } from './pagedQuery';

export const usePagedOffers = createPagedQueryHook(
  generatedApi.endpoints.listOffers,
);
