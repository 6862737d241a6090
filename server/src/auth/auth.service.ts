import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Session } from '../common/actor.js';
import { ApiError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import type { ErrorCode } from '../common/error-codes.js';
import { JobQueue } from '../jobs/job-queue.js';
import { AttemptThrottle } from './attempt-throttle.js';
import type {
  LoginRequest,
  LoginResponse,
  Profile,
  ProfileRequest,
} from './auth.dto.js';
import {
  CredentialRepository,
  type Credentials,
} from './credential.repository.js';
import { generateToken, hashToken, verifyPassword } from './secrets.js';
import { SessionRepository, type VerifiedUser } from './session.repository.js';

@Injectable()
export class AuthService implements OnModuleInit {
  constructor(
    private readonly sessions: SessionRepository,
    private readonly credentials: CredentialRepository,
    private readonly throttle: AttemptThrottle,
    private readonly jobs: JobQueue,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob({
      name: 'delete-expired-credentials',
      schedule: '30 * * * *',
      execute: () =>
        this.credentials.deleteExpiredCredentials(this.clock.getNow()),
    });
  }

  async logIn(
    request: LoginRequest,
    ipAddress: string,
  ): Promise<LoginResponse> {
    const credentials = await this.verifyCredentials(request, ipAddress);
    if (!credentials.canSignIn) {
      throw new ApiError(
        'ACCOUNT_DISABLED',
        'User is inactive or has no active membership',
      );
    }
    return this.createSession(credentials);
  }

  /** Throttled. An unknown email and a wrong password both throw `errorCode`. */
  verifyCredentials(
    { email, password }: LoginRequest,
    ipAddress: string,
    errorCode: ErrorCode = 'INVALID_CREDENTIALS',
  ): Promise<Credentials> {
    return this.throttle.limitFailures(
      { kind: 'password', email, ipAddress },
      async () => {
        const credentials = await this.credentials.findCredentials(email);
        const isPasswordCorrect = await verifyPassword(
          password,
          credentials?.passwordHash,
        );
        if (!credentials || !isPasswordCorrect) {
          throw new ApiError(errorCode, 'Invalid email or password');
        }
        return credentials;
      },
    );
  }

  async createSession(user: VerifiedUser): Promise<LoginResponse> {
    const token = generateToken();
    const tokenHash = hashToken(token);
    const now = this.clock.getNow();
    if (!(await this.sessions.createSession(tokenHash, user, now))) {
      throw new ApiError(
        'INVALID_CREDENTIALS',
        'Password changed during sign-in',
      );
    }
    return { token, ...(await this.sessions.getProfile(tokenHash)) };
  }

  logOut(session: Session): Promise<void> {
    return this.sessions.deleteSession(session.tokenHash);
  }

  getProfile(session: Session): Promise<Profile> {
    return this.sessions.getProfile(session.tokenHash);
  }

  async updateProfile(
    session: Session,
    { displayName }: ProfileRequest,
  ): Promise<Profile> {
    await this.sessions.updateOwnDisplayName(displayName);
    return this.getProfile(session);
  }
}
