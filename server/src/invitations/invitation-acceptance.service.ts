import { Injectable } from '@nestjs/common';
import { AttemptThrottle } from '../auth/attempt-throttle.js';
import {
  type LoginResponse,
  MIN_PASSWORD_LENGTH,
  type Profile,
} from '../auth/auth.dto.js';
import { AuthService } from '../auth/auth.service.js';
import { InvalidCodeError } from '../auth/invalid-code-error.js';
import { hashCode, hashPassword } from '../auth/secrets.js';
import type { Session } from '../common/actor.js';
import { ValidationError } from '../common/api-error.js';
import { Clock } from '../common/clock.js';
import {
  type CodeLookup,
  InvitationRepository,
  type NewUser,
} from './invitation.repository.js';
import type {
  AcceptInvitationRequest,
  AddMembershipRequest,
  InvitationPreview,
  PreviewInvitationRequest,
} from './invitations.dto.js';

/** The invited user's side of invitations. */
@Injectable()
export class InvitationAcceptanceService {
  constructor(
    private readonly invitations: InvitationRepository,
    private readonly auth: AuthService,
    private readonly throttle: AttemptThrottle,
    private readonly clock: Clock,
  ) {}

  previewInvitation(
    request: PreviewInvitationRequest,
    ipAddress: string,
  ): Promise<InvitationPreview> {
    return this.queryByCode(request, ipAddress, lookup =>
      this.invitations.findPreview(lookup),
    );
  }

  /** Accepts and signs in. A code alone never opens an existing account: that needs its password. */
  async acceptInvitation(
    request: AcceptInvitationRequest,
    ipAddress: string,
  ): Promise<LoginResponse> {
    const { hasAccount } = await this.previewInvitation(request, ipAddress);
    const newUser = hasAccount ? undefined : await prepareNewUser(request);
    const { passwordHash } =
      newUser ??
      (await this.auth.verifyCredentials(
        request,
        ipAddress,
        'PASSWORD_INCORRECT',
      ));
    const userId = await this.queryByCode(request, ipAddress, lookup =>
      this.invitations.acceptInvitation(lookup, newUser),
    );
    return this.auth.createSession({ userId, passwordHash });
  }

  /** Accepts an invitation to the signed-in user's email. */
  async addMembership(
    session: Session,
    { code }: AddMembershipRequest,
    ipAddress: string,
  ): Promise<Profile> {
    const { user } = await this.auth.getProfile(session);
    await this.queryByCode({ email: user.email, code }, ipAddress, lookup =>
      this.invitations.acceptInvitation(lookup),
    );
    return this.auth.getProfile(session);
  }

  /** Throttled. Throws InvalidCodeError when `runQuery` finds nothing. */
  private queryByCode<Result>(
    { email, code }: PreviewInvitationRequest,
    ipAddress: string,
    runQuery: (lookup: CodeLookup) => Promise<Result | undefined>,
  ): Promise<Result> {
    return this.throttle.limitFailures(
      { kind: 'code', email, ipAddress },
      async () => {
        const result = await runQuery({
          email,
          codeHash: hashCode(code),
          now: this.clock.getNow(),
        });
        if (result === undefined) {
          throw new InvalidCodeError();
        }
        return result;
      },
    );
  }
}

async function prepareNewUser({
  displayName,
  password,
}: AcceptInvitationRequest): Promise<NewUser> {
  if (!displayName) {
    throw ValidationError.forField('displayName', 'Required for a new user');
  }
  if (password.length < MIN_PASSWORD_LENGTH) {
    throw ValidationError.forField(
      'password',
      `Expected at least ${MIN_PASSWORD_LENGTH} characters`,
    );
  }
  return { displayName, passwordHash: await hashPassword(password) };
}
