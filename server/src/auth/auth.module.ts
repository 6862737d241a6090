import { Module } from '@nestjs/common';
import { MailModule } from '../mail/mail.module.js';
import { AttemptThrottle } from './attempt-throttle.js';
import { AuthController } from './auth.controller.js';
import { AuthService } from './auth.service.js';
import { CredentialRepository } from './credential.repository.js';
import { PasswordService } from './password.service.js';
import { SessionRepository } from './session.repository.js';

@Module({
  imports: [MailModule],
  controllers: [AuthController],
  providers: [
    AttemptThrottle,
    AuthService,
    CredentialRepository,
    PasswordService,
    SessionRepository,
  ],
  exports: [AttemptThrottle, AuthService, SessionRepository],
})
export class AuthModule {}
