import { Body, Controller, Get, Put } from '@nestjs/common';
import type { Actor } from '../common/actor.js';
import { CurrentActor, Endpoint, IdParam } from '../common/decorators.js';
import {
  type MembershipRequest,
  membershipRequestSchema,
  type SupplierUserList,
  supplierUserListSchema,
} from './users.dto.js';
import { UsersService } from './users.service.js';

@Controller()
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get('users')
  @Endpoint({ access: ['staff'], response: supplierUserListSchema })
  listUsers(@CurrentActor() actor: Actor): Promise<SupplierUserList> {
    return this.users.listUsers(actor);
  }

  @Put('memberships/:id')
  @Endpoint({ access: ['staff'] })
  updateMembership(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
    @Body({ schema: membershipRequestSchema }) request: MembershipRequest,
  ): Promise<void> {
    return this.users.updateMembership(actor, id, request);
  }
}
