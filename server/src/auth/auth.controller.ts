import { Body, Controller, Get, Ip, Post, Put } from '@nestjs/common';
import type { Session } from '../common/actor.js';
import { CurrentSession, Endpoint } from '../common/decorators.js';
import {
  type ChangePasswordRequest,
  changePasswordRequestSchema,
  type LoginRequest,
  loginRequestSchema,
  type LoginResponse,
  loginResponseSchema,
  type Profile,
  type ProfileRequest,
  profileRequestSchema,
  profileSchema,
  type ResetCodeRequest,
  resetCodeRequestSchema,
  type ResetPasswordRequest,
  resetPasswordRequestSchema,
} from './auth.dto.js';
import { AuthService } from './auth.service.js';
import { PasswordService } from './password.service.js';

@Controller()
export class AuthController {
  constructor(
    private readonly auth: AuthService,
    private readonly passwords: PasswordService,
  ) {}

  @Post('auth/login')
  @Endpoint({ access: 'public', response: loginResponseSchema })
  logIn(
    @Body({ schema: loginRequestSchema }) request: LoginRequest,
    @Ip() ipAddress: string,
  ): Promise<LoginResponse> {
    return this.auth.logIn(request, ipAddress);
  }

  @Post('auth/logout')
  @Endpoint({ access: 'session' })
  logOut(@CurrentSession() session: Session): Promise<void> {
    return this.auth.logOut(session);
  }

  @Post('auth/reset-code')
  @Endpoint({ access: 'public' })
  requestResetCode(
    @Body({ schema: resetCodeRequestSchema }) request: ResetCodeRequest,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.passwords.requestResetCode(request, ipAddress);
  }

  @Post('auth/reset-password')
  @Endpoint({ access: 'public' })
  resetPassword(
    @Body({ schema: resetPasswordRequestSchema }) request: ResetPasswordRequest,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.passwords.resetPassword(request, ipAddress);
  }

  @Get('me')
  @Endpoint({ access: 'session', response: profileSchema })
  getProfile(@CurrentSession() session: Session): Promise<Profile> {
    return this.auth.getProfile(session);
  }

  @Put('me')
  @Endpoint({ access: 'session', response: profileSchema })
  updateProfile(
    @CurrentSession() session: Session,
    @Body({ schema: profileRequestSchema }) request: ProfileRequest,
  ): Promise<Profile> {
    return this.auth.updateProfile(session, request);
  }

  @Put('me/password')
  @Endpoint({ access: 'session' })
  changePassword(
    @CurrentSession() session: Session,
    @Body({ schema: changePasswordRequestSchema })
    request: ChangePasswordRequest,
    @Ip() ipAddress: string,
  ): Promise<void> {
    return this.passwords.changePassword(session, request, ipAddress);
  }
}
