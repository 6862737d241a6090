import { Injectable } from '@nestjs/common';
import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { Database } from '../database/database.js';
import type { Email } from '../mail/email.model.js';
import type {
  NoticeKind,
  NoticePreferenceRequest,
  NoticePreferences,
} from './notices.dto.js';

@Injectable()
export class NoticeRepository {
  constructor(private readonly database: Database) {}

  getPreferences(membershipId: string): Promise<NoticePreferences> {
    return this.database.query
      .selectFrom('memberships')
      .select('disabledNoticeKinds as disabledKinds')
      .where('id', '=', membershipId)
      .$narrowType<NoticePreferences>()
      .executeTakeFirstOrThrow();
  }

  async updatePreference(
    membershipId: string,
    { kind, isEnabled }: NoticePreferenceRequest,
  ): Promise<void> {
    const addedKinds = isEnabled ? [] : [kind];
    await this.database.query
      .updateTable('memberships')
      .set({
        disabledNoticeKinds: sql`array_remove(disabled_notice_kinds, ${kind}) || ${addedKinds}::text[]`,
      })
      .where('id', '=', membershipId)
      .execute();
  }

  findSubscribers(
    supplierId: string,
    customerId: string,
    kind: NoticeKind,
  ): Promise<{ membershipId: string }[]> {
    return this.database.query
      .selectFrom('memberships')
      .select('id as membershipId')
      .where(eb => eb.and({ supplierId, customerId, active: true }))
      .where(sql<boolean>`${kind} <> all(disabled_notice_kinds)`)
      .orderBy('createdAt')
      .execute();
  }

  /** Returns undefined for a disabled membership. */
  findAddressing(
    supplierId: string,
    membershipId: string,
  ): Promise<Pick<Email, 'to' | 'supplier'> | undefined> {
    return this.database.query
      .selectFrom('memberships')
      .innerJoin('users', 'users.id', 'memberships.userId')
      .innerJoin('suppliers', 'suppliers.id', 'memberships.supplierId')
      .select(eb => [
        'users.email as to',
        jsonBuildObject({
          name: eb.ref('suppliers.name'),
          contactEmail: eb.ref('suppliers.contactEmail'),
        }).as('supplier'),
      ])
      .where('memberships.supplierId', '=', supplierId)
      .where('memberships.id', '=', membershipId)
      .where('memberships.active', '=', true)
      .executeTakeFirst();
  }
}
