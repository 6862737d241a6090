import { Injectable } from '@nestjs/common';
import { sql, type Updateable } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { Database } from '../database/database.js';
import type {
  Invitations,
  MembershipRole,
} from '../database/tables.generated.js';
import type {
  InvitationPreview,
  InvitationRequest,
} from './invitations.dto.js';

export interface InvitationDetails {
  email: string;
  role: MembershipRole;
  customerName: string | null;
  supplier: { name: string; contactEmail: string };
}

export interface CodeLookup {
  email: string;
  codeHash: Buffer;
  now: string;
}

export interface NewUser {
  displayName: string;
  passwordHash: string;
}

@Injectable()
export class InvitationRepository {
  constructor(private readonly database: Database) {}

  async hasMembership(
    supplierId: string,
    { email, role, customerId }: InvitationRequest,
  ): Promise<boolean> {
    const membership = await this.database.query
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .select('memberships.id')
      .where(eb => eb.and({ supplierId, email, role, customerId }))
      .executeTakeFirst();
    return membership !== undefined;
  }

  /** Returns the id of the new invitation, or of an identical pending one. */
  async upsertInvitation(
    supplierId: string,
    request: InvitationRequest,
    createdAt: string,
  ): Promise<string> {
    const { id } = await this.database.query
      .insertInto('invitations')
      .values({ supplierId, ...request, createdAt })
      .onConflict(conflict =>
        conflict
          .constraint('invitations_one_pending')
          .doUpdateSet({ isSent: false }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  }

  /** Returns false if the invitation does not exist. */
  async updateInvitation(
    supplierId: string,
    id: string,
    changes: Updateable<Invitations>,
  ): Promise<boolean> {
    const { numUpdatedRows } = await this.database.query
      .updateTable('invitations')
      .set(changes)
      .where(eb => eb.and({ supplierId, id }))
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  }

  /** Returns false if the invitation does not exist. */
  async deleteInvitation(supplierId: string, id: string): Promise<boolean> {
    const { numDeletedRows } = await this.database.query
      .deleteFrom('invitations')
      .where(eb => eb.and({ supplierId, id }))
      .executeTakeFirstOrThrow();
    return numDeletedRows > 0;
  }

  findUnsentInvitation(
    supplierId: string,
    id: string,
  ): Promise<InvitationDetails | undefined> {
    return this.database.query
      .selectFrom('invitations')
      .innerJoin('suppliers', 'suppliers.id', 'invitations.supplierId')
      .leftJoin('customers', 'customers.id', 'invitations.customerId')
      .select(eb => [
        'email',
        'role',
        'customers.name as customerName',
        jsonBuildObject({
          name: eb.ref('suppliers.name'),
          contactEmail: eb.ref('suppliers.contactEmail'),
        }).as('supplier'),
      ])
      .where('invitations.supplierId', '=', supplierId)
      .where('invitations.id', '=', id)
      .where('isSent', '=', false)
      .executeTakeFirst();
  }

  async findPreview({
    email,
    codeHash,
    now,
  }: CodeLookup): Promise<InvitationPreview | undefined> {
    const { rows } = await sql<InvitationPreview>`
      select * from find_invitation(${email}, ${codeHash}, ${now})
    `.execute(this.database.query);
    return rows[0];
  }

  /** Replaces the invitation with a membership. Returns the user's id, or undefined for an invalid code. */
  async acceptInvitation(
    { email, codeHash, now }: CodeLookup,
    newUser?: NewUser,
  ): Promise<string | undefined> {
    const { rows } = await sql<{ userId: string | null }>`
      select accept_invitation(
        ${email}, ${codeHash}, ${now}, ${newUser?.displayName}, ${newUser?.passwordHash}
      ) as user_id`.execute(this.database.query);
    return rows[0].userId ?? undefined;
  }
}
