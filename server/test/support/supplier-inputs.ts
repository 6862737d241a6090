export function createBusinessDetailsInput(overrides: object = {}) {
  return {
    name: 'Harbour Foods',
    addressLines: ['1 Dock Road', 'Bristol'],
    postcode: 'BS1 6XN',
    contactEmail: 'office@harbour.example',
    contactPhone: '0117 496 0100',
    vatNumber: 'GB123456789',
    paymentDetails: 'Sort code 00-00-00, account 12345678',
    defaultPaymentTermsDays: 14,
    timezone: 'Europe/London',
    invoicePrefix: 'HF-',
    ...overrides,
  };
}

/** Returns a pattern whose cut-off is `cutoffTime` on the day before each of `weekdays`. */
export function createPatternInput(weekdays: number[], cutoffTime = '22:00') {
  return {
    defaultCutoffTime: cutoffTime,
    weekdays: weekdays.map(weekday => ({
      weekday,
      cutoffTime,
      cutoffDaysBefore: 1,
    })),
  };
}
