import { createBusinessDetailsInput } from '../../support/supplier-inputs.js';
import type { RouteCases } from '../route-case.js';

export const cases: RouteCases = {
  getBusinessDetails: {
    access: ['staff'],
    target: 'collection',
    createRequest: () => ({ url: '/supplier' }),
  },
  updateBusinessDetails: {
    access: ['staff'],
    target: 'collection',
    createRequest: () => ({
      method: 'PUT',
      url: '/supplier',
      body: createBusinessDetailsInput(),
    }),
  },
  getSetupStatus: {
    access: ['staff'],
    target: 'collection',
    createRequest: () => ({ url: '/supplier/setup' }),
  },
};
