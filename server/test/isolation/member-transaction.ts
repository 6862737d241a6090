import { hashToken } from '../../src/auth/secrets.js';
import { SessionRepository } from '../../src/auth/session.repository.js';
import { Database } from '../../src/database/database.js';
import type { TestClient } from '../support/test-client.js';
import type { TestServer } from '../support/test-server.js';

/** Runs `callback` in a transaction with the role and settings of a request from `client`. */
export function runAsMember<Result>(
  { application, clock }: TestServer,
  { token, membershipId }: TestClient,
  callback: () => Promise<Result>,
) {
  return application.get(Database).runInTransaction(async () => {
    await application
      .get(SessionRepository)
      .authenticateTransaction(hashToken(token), membershipId, clock.getNow());
    return callback();
  });
}
