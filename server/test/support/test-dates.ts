/** Monday evening, one hour before the cut-off for Tuesday's delivery. */
export const NOW = '2027-01-11T21:00:00.000Z';
export const TODAY = '2027-01-11';
export const CUTOFF = '2027-01-11T22:00:00.000Z';
export const AFTER_CUTOFF = '2027-01-11T22:00:01.000Z';
export const DELIVERY_DATE = '2027-01-12';
export const DELIVERY_MORNING = '2027-01-12T06:00:00.000Z';
