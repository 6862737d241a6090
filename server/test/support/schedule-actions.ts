import type { TestTenant } from './tenant-factories.js';
import { getSuccessBody } from './test-client.js';

/** Opens `date` with its cut-off at `cutoffTime` on the day before. */
export function openDate(
  { staff }: TestTenant,
  date: string,
  cutoffTime: string,
) {
  return staff.post(`/delivery-schedule/dates/${date}/open`, {
    cutoffTime,
    cutoffDaysBefore: 1,
  });
}

export function closeDate({ staff }: TestTenant, date: string) {
  return staff.post(`/delivery-schedule/dates/${date}/close`);
}

export async function findScheduledDay({ staff }: TestTenant, date: string) {
  const { days } = await getSuccessBody(staff.get('/delivery-schedule'));
  return days.find(day => day.date === date);
}
