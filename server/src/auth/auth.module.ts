import { Module } from '@nestjs/common';
import { AuthController } from './auth.controller.js';
import { AuthService } from './auth.service.js';
import { SessionRepository } from './session.repository.js';

@Module({
  controllers: [AuthController],
  providers: [AuthService, SessionRepository],
  exports: [AuthService, SessionRepository],
})
export class AuthModule {}
