import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { Database } from '../database/database.js';

export interface Credentials {
  userId: string;
  passwordHash: string;
  canSignIn: boolean;
}

@Injectable()
export class CredentialRepository {
  constructor(private readonly database: Database) {}

  async findCredentials(email: string): Promise<Credentials | undefined> {
    const { rows } = await sql<Credentials>`
      select * from find_credentials(${email})`.execute(this.database.query);
    return rows[0];
  }

  /** Returns the user's email, or null if the user is inactive. */
  async createPasswordReset(
    userId: string,
    codeHash: Buffer,
    expiresAt: string,
  ): Promise<string | null> {
    const { rows } = await sql<{ email: string | null }>`
      select create_password_reset(${userId}, ${codeHash}, ${expiresAt}) as email
    `.execute(this.database.query);
    return rows[0].email;
  }

  /** Consumes the code and ends the user's sessions. Returns false for an invalid code. */
  async resetPassword(
    email: string,
    codeHash: Buffer,
    passwordHash: string,
    now: string,
  ): Promise<boolean> {
    const { rows } = await sql<{ isReset: boolean }>`
      select reset_password(${email}, ${codeHash}, ${now}, ${passwordHash}) as is_reset
    `.execute(this.database.query);
    return rows[0].isReset;
  }

  /** Ends each session of the current user except that of `keptTokenHash`. */
  async updateOwnPassword(
    passwordHash: string,
    keptTokenHash: Buffer,
  ): Promise<void> {
    await sql`select change_own_password(${passwordHash}, ${keptTokenHash})`.execute(
      this.database.query,
    );
  }

  /** Deletes expired sessions, one-time codes and attempt counters. */
  async deleteExpiredCredentials(now: string): Promise<void> {
    await sql`select delete_expired_credentials(${now})`.execute(
      this.database.query,
    );
  }
}
