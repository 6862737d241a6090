import { useSmtpInbox } from './smtp-inbox.js';
import type { TestClient } from './test-client.js';
import { useTestServer } from './test-server.js';

/** Matches the confirmation of a tenant's first order. */
export const CONFIRMATION = {
  subject: 'Order 1001 confirmed for Tue 12 Jan 2027',
};

/** Runs a server that sends its email to an inbox, for the current test file. */
export function useNoticeServer() {
  const inbox = useSmtpInbox();
  const server = useTestServer(() => ({ SMTP_URL: inbox.url }));

  /** Runs the queued jobs, and returns every email that `client` has received. */
  async function receiveNotices(client: TestClient) {
    await server.executeQueuedJobs('prepare-order-notice');
    await server.executeQueuedJobs('send-notice');
    return inbox.listEmails(client.user.email);
  }

  return { server, inbox, receiveNotices };
}
