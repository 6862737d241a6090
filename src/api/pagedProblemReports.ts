import { generatedApi } from './api.generated';
import { createPagedQueryHook } from './pagedQuery';

export const usePagedProblemReports = createPagedQueryHook(
  generatedApi.endpoints.listProblemReports,
);
