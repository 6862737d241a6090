import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import type { Actor } from '../common/actor.js';
import { Database } from '../database/database.js';
import type { Profile } from './auth.dto.js';

export interface VerifiedUser {
  userId: string;
  passwordHash: string;
}

export type MemberIdentity = Actor & { hasExpiredOrders: boolean };

export type Identity = MemberIdentity | { userId: string; role: null };

@Injectable()
export class SessionRepository {
  constructor(private readonly database: Database) {}

  /** Returns false if `passwordHash` is no longer the user's. */
  async createSession(
    tokenHash: Buffer,
    { userId, passwordHash }: VerifiedUser,
    now: string,
  ): Promise<boolean> {
    const { rows } = await sql<{ isCreated: boolean }>`
      select create_session(${tokenHash}, ${userId}, ${passwordHash}, ${now}) as is_created
    `.execute(this.database.query);
    return rows[0].isCreated;
  }

  async deleteSession(tokenHash: Buffer): Promise<void> {
    await sql`select delete_session(${tokenHash})`.execute(this.database.query);
  }

  async getProfile(tokenHash: Buffer): Promise<Profile> {
    const { rows } = await sql<{
      profile: Profile;
    }>`select get_session_profile(${tokenHash}) as profile`.execute(
      this.database.query,
    );
    return rows[0].profile;
  }

  async updateOwnDisplayName(displayName: string): Promise<void> {
    await sql`select change_own_display_name(${displayName})`.execute(
      this.database.query,
    );
  }

  /** Validates the session and membership, and binds the current transaction to them. */
  async authenticateTransaction(
    tokenHash: Buffer,
    membershipId: string | null,
    now: string,
  ): Promise<Identity | undefined> {
    const { rows } = await sql<Identity>`
      select identity.*,
        set_config('dawnrun.user_id', user_id::text, true),
        set_config('dawnrun.membership_id', coalesce(membership_id::text, ''), true),
        set_config('dawnrun.supplier_id', coalesce(supplier_id::text, ''), true),
        set_config('dawnrun.customer_id', coalesce(customer_id::text, ''), true),
        set_config('role', 'dawnrun_' || coalesce(role::text, 'anonymous'), true)
      from authenticate_request(${tokenHash}, ${membershipId}, ${now}) as identity`.execute(
      this.database.query,
    );
    return rows[0];
  }
}
