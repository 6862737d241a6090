import { Body, Controller, Delete, Ip, Post } from '@nestjs/common';
import {
  type LoginResponse,
  loginResponseSchema,
  type Profile,
  profileSchema,
} from '../auth/auth.dto.js';
import type { Actor, Session } from '../common/actor.js';
import {
  CurrentActor,
  CurrentSession,
  Endpoint,
  IdParam,
} from '../common/decorators.js';
import { InvitationAcceptanceService } from './invitation-acceptance.service.js';
import { InvitationService } from './invitation.service.js';
import {
  type AcceptInvitationRequest,
  acceptInvitationRequestSchema,
  type AddMembershipRequest,
  addMembershipRequestSchema,
  type InvitationPreview,
  invitationPreviewSchema,
  type InvitationRequest,
  invitationRequestSchema,
  type PreviewInvitationRequest,
  previewInvitationRequestSchema,
} from './invitations.dto.js';

@Controller()
export class InvitationsController {
  constructor(
    private readonly invitations: InvitationService,
    private readonly acceptance: InvitationAcceptanceService,
  ) {}

  @Post('invitations')
  @Endpoint({ access: ['staff'] })
  createInvitation(
    @CurrentActor() actor: Actor,
    @Body({ schema: invitationRequestSchema }) request: InvitationRequest,
  ): Promise<void> {
    return this.invitations.createInvitation(actor.supplierId, request);
  }

  @Post('invitations/:id/resend')
  @Endpoint({ access: ['staff'] })
  resendInvitation(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<void> {
    return this.invitations.resendInvitation(actor.supplierId, id);
  }

  @Delete('invitations/:id')
  @Endpoint({ access: ['staff'] })
  revokeInvitation(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<void> {
    return this.invitations.revokeInvitation(actor.supplierId, id);
  }

  @Post('auth/preview-invitation')
  @Endpoint({ access: 'public', response: invitationPreviewSchema })
  previewInvitation(
    @Body({ schema: previewInvitationRequestSchema })
    request: PreviewInvitationRequest,
    @Ip() ipAddress: string,
  ): Promise<InvitationPreview> {
    return this.acceptance.previewInvitation(request, ipAddress);
  }

  @Post('auth/accept-invitation')
  @Endpoint({ access: 'public', response: loginResponseSchema })
  acceptInvitation(
    @Body({ schema: acceptInvitationRequestSchema })
    request: AcceptInvitationRequest,
    @Ip() ipAddress: string,
  ): Promise<LoginResponse> {
    return this.acceptance.acceptInvitation(request, ipAddress);
  }

  @Post('me/memberships')
  @Endpoint({ access: 'session', response: profileSchema })
  addMembership(
    @CurrentSession() session: Session,
    @Body({ schema: addMembershipRequestSchema }) request: AddMembershipRequest,
    @Ip() ipAddress: string,
  ): Promise<Profile> {
    return this.acceptance.addMembership(session, request, ipAddress);
  }
}
