import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { ApiError, NotFoundError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import { UserRepository } from './user.repository.js';
import type { MembershipRequest, SupplierUserList } from './users.dto.js';

@Injectable()
export class UsersService {
  constructor(
    private readonly users: UserRepository,
    private readonly clock: Clock,
  ) {}

  async listUsers({ supplierId }: Actor): Promise<SupplierUserList> {
    return {
      items: await this.users.findUsers(supplierId, this.clock.getNow()),
    };
  }

  async updateMembership(
    { supplierId }: Actor,
    membershipId: string,
    { active }: MembershipRequest,
  ): Promise<void> {
    // The lock stops two staff users from disabling each other concurrently.
    const staff = await this.users.lockActiveStaffMemberships(supplierId);
    if (!active && staff.every(({ id }) => id === membershipId)) {
      throw new ApiError(
        'LAST_STAFF_MEMBERSHIP',
        `Cannot disable the last active staff membership: id=${membershipId}`,
      );
    }
    if (
      !(await this.users.updateMembership(supplierId, membershipId, active))
    ) {
      throw new NotFoundError('Membership', membershipId);
    }
  }
}
