import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { MailModule } from '../mail/mail.module.js';
import { InvitationAcceptanceService } from './invitation-acceptance.service.js';
import { InvitationRepository } from './invitation.repository.js';
import { InvitationService } from './invitation.service.js';
import { InvitationsController } from './invitations.controller.js';

@Module({
  imports: [AuthModule, MailModule],
  controllers: [InvitationsController],
  providers: [
    InvitationAcceptanceService,
    InvitationRepository,
    InvitationService,
  ],
  exports: [InvitationService],
})
export class InvitationsModule {}
