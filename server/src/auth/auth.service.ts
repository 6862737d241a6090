import { Injectable } from '@nestjs/common';
import type { Session } from '../common/actor.js';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import type { LoginRequest, LoginResponse, Profile } from './auth.dto.js';
import { generateToken, hashToken, verifyPassword } from './secrets.js';
import { SessionRepository } from './session.repository.js';

@Injectable()
export class AuthService {
  constructor(
    private readonly sessions: SessionRepository,
    private readonly clock: Clock,
  ) {}

  async logIn({ email, password }: LoginRequest): Promise<LoginResponse> {
    const credentials = await this.sessions.findCredentials(email);
    const isPasswordCorrect = await verifyPassword(
      password,
      credentials?.passwordHash,
    );
    if (!credentials || !isPasswordCorrect) {
      throw new ApiError('INVALID_CREDENTIALS', 'Invalid email or password');
    }
    if (!credentials.canSignIn) {
      throw new ApiError(
        'ACCOUNT_DISABLED',
        'User is inactive or has no active membership',
      );
    }
    return this.createSession(credentials.userId);
  }

  async createSession(userId: string): Promise<LoginResponse> {
    const token = generateToken();
    const tokenHash = hashToken(token);
    await this.sessions.createSession(tokenHash, userId, this.clock.getNow());
    return { token, ...(await this.sessions.getProfile(tokenHash)) };
  }

  logOut(session: Session): Promise<void> {
    return this.sessions.deleteSession(session.tokenHash);
  }

  getProfile(session: Session): Promise<Profile> {
    return this.sessions.getProfile(session.tokenHash);
  }
}
