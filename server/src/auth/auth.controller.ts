import { Body, Controller, Get, Post } from '@nestjs/common';
import type { Session } from '../common/actor.js';
import { CurrentSession, Endpoint } from '../common/decorators.js';
import {
  type LoginRequest,
  loginRequestSchema,
  type LoginResponse,
  loginResponseSchema,
  type Profile,
  profileSchema,
} from './auth.dto.js';
import { AuthService } from './auth.service.js';

@Controller()
export class AuthController {
  constructor(private readonly auth: AuthService) {}

  @Post('auth/login')
  @Endpoint({ access: 'public', response: loginResponseSchema })
  logIn(
    @Body({ schema: loginRequestSchema }) request: LoginRequest,
  ): Promise<LoginResponse> {
    return this.auth.logIn(request);
  }

  @Post('auth/logout')
  @Endpoint({ access: 'session' })
  logOut(@CurrentSession() session: Session): Promise<void> {
    return this.auth.logOut(session);
  }

  @Get('me')
  @Endpoint({ access: 'session', response: profileSchema })
  getProfile(@CurrentSession() session: Session): Promise<Profile> {
    return this.auth.getProfile(session);
  }
}
