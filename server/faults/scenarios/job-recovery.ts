import { waitUntil } from '../../dev/wait-until.js';
import { fetchSuccessBody } from '../api-client.js';
import type { Deployment } from '../deployment.js';
import type { SupplierFixture } from '../supplier-fixture.js';

const INVITED_EMAIL = 'invited@faults.example';

/** Run after both instances have lost their connections, and before either is restarted. */
export async function testJobRecovery(
  { instances, emailRecipients }: Deployment,
  { staff }: SupplierFixture,
): Promise<void> {
  console.log('Jobs after faults');
  const startTime = Date.now();

  await fetchSuccessBody(instances[0], {
    method: 'POST',
    path: '/invitations',
    member: staff,
    body: { email: INVITED_EMAIL, role: 'driver' },
  });

  await waitUntil('the invitation is received', () =>
    emailRecipients.has(INVITED_EMAIL),
  );
  console.log(`  Invitation emailed after ${Date.now() - startTime} ms`);
}
