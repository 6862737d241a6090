export function createSiteInput(overrides: object = {}) {
  return {
    name: 'Clifton kitchen',
    addressLines: ['12 Regent Street', 'Bristol'],
    postcode: 'BS8 4HG',
    ...overrides,
  };
}

/** Returns a body for POST /customers. PUT /customers/:id ignores its `site`. */
export function createCustomerInput(
  { priceListId }: { priceListId: string },
  overrides: object = {},
) {
  return {
    name: 'Café Lumière',
    priceListId,
    site: createSiteInput(),
    ...overrides,
  };
}
