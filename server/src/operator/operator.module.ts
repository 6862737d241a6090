import { Module } from '@nestjs/common';
import { CoreModule } from '../core.module.js';
import { InvitationsModule } from '../invitations/invitations.module.js';
import { OperatorRepository } from './operator.repository.js';
import { OperatorService } from './operator.service.js';

/** The root module of the operator's command line. The API does not import it. */
@Module({
  imports: [CoreModule, InvitationsModule],
  providers: [OperatorRepository, OperatorService],
})
export class OperatorModule {}
