import { generatedApi } from './api.generated';
import { createPagedQueryHook } from './pagedQuery';

export const usePagedDocuments = createPagedQueryHook(
  generatedApi.endpoints.listDocuments,
);
