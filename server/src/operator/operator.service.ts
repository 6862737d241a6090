import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import { Database } from '../database/database.js';
import { InvitationService } from '../invitations/invitation.service.js';
import { OperatorError } from './operator-error.js';
import { OperatorRepository } from './operator.repository.js';

/** Each method resolves with the text to print. */
@Injectable()
export class OperatorService {
  constructor(
    private readonly repository: OperatorRepository,
    private readonly invitations: InvitationService,
    private readonly database: Database,
  ) {}

  async createSupplier({
    name,
    timezone,
    email,
  }: Record<'name' | 'timezone' | 'email', string>): Promise<string> {
    const id = randomUUID();
    await this.database.runAsSystem(id, async () => {
      await this.repository.insertSupplier({ id, name, timezone });
      await this.invitations.createInvitation(id, { email, role: 'staff' });
    });
    return `Created supplier ${name}: id=${id}\n${describeInvitation(email)}`;
  }

  async listSuppliers(): Promise<string> {
    const suppliers = await this.repository.findSuppliers();
    return suppliers.map(({ id, name }) => `${id}  ${name}`).join('\n');
  }

  async inviteStaff(supplierId: string, email: string): Promise<string> {
    const suppliers = await this.repository.findSuppliers();
    if (!suppliers.some(({ id }) => id === supplierId)) {
      throw new OperatorError(`Supplier not found: id=${supplierId}`);
    }
    await this.database
      .runAsSystem(supplierId, () =>
        this.invitations.createInvitation(supplierId, { email, role: 'staff' }),
      )
      .catch((error: unknown) => {
        throw error instanceof ApiError
          ? new OperatorError(error.message)
          : error;
      });
    return describeInvitation(email);
  }

  async eraseUser({
    email,
    force,
  }: {
    email: string;
    force: boolean;
  }): Promise<string> {
    const userId = await this.repository.findUserId(email);
    if (userId && !force) {
      await this.assertNotLastStaffUser(userId);
    }
    const invitationCount = await this.repository.deleteInvitations(email);
    if (userId) {
      await this.repository.anonymizeUser(userId);
      return `Erased user ${email}: id=${userId}`;
    }
    if (invitationCount === 0) {
      throw new OperatorError(`No user or invitation found: email=${email}`);
    }
    return `Deleted the invitations to ${email}, which has no user.`;
  }

  private async assertNotLastStaffUser(userId: string): Promise<void> {
    const suppliers =
      await this.repository.findSuppliersWithOnlyStaffUser(userId);
    if (suppliers.length > 0) {
      const names = suppliers.map(({ name }) => name).join(', ');
      throw new OperatorError(
        `User is the last staff user of ${names}. Add another with invite-staff, or pass --force.`,
      );
    }
  }
}

function describeInvitation(email: string): string {
  return `Queued a staff invitation to ${email}. The running server sends it.`;
}
