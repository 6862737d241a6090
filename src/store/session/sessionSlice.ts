import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import {
  generatedApi,
  type LoginResponse,
  type Membership,
  type Profile,
  type User,
} from '../../api/api.generated';
import {
  membershipRejected,
  queryCacheRestored,
  sessionRejected,
} from '../../api/apiActions';

export interface SessionState {
  /** 'locked' waits for biometric unlock. The three after it show the sign-in screen. */
  status:
    | 'starting'
    | 'locked'
    | 'unlockFailed'
    | 'expired'
    | 'signedOut'
    | 'signedIn';
  /** Persisted only in the keychain. */
  token: string | null;
  /** Decides how the next token is saved. The keychain's access control enforces the lock. */
  isBiometricEnabled: boolean;
  user: User | null;
  memberships: Membership[];
  membershipId: string | null;
  siteId: string | null;
  /** The membership whose data the query cache holds. */
  cacheMembershipId: string | null;
}

export const PERSISTED_SESSION_KEYS: (keyof SessionState)[] = [
  'isBiometricEnabled',
  'user',
  'memberships',
  'membershipId',
  'siteId',
];

const initialState: SessionState = {
  status: 'starting',
  token: null,
  isBiometricEnabled: false,
  user: null,
  memberships: [],
  membershipId: null,
  siteId: null,
  cacheMembershipId: null,
};

/** Keeps the chosen membership and site while they exist, and chooses an only membership. */
function setMemberships(state: SessionState, memberships: Membership[]): void {
  const membership =
    memberships.length === 1
      ? memberships[0]
      : memberships.find(({ id }) => id === state.membershipId);
  const site =
    membership?.sites.find(({ id }) => id === state.siteId) ??
    membership?.sites[0];
  state.memberships = memberships;
  state.membershipId = membership?.id ?? null;
  state.siteId = site?.id ?? null;
}

function setProfile(state: SessionState, { user, memberships }: Profile): void {
  state.user = user;
  setMemberships(state, memberships);
}

const isProfileResponse = isAnyOf(
  generatedApi.endpoints.getProfile.matchFulfilled,
  generatedApi.endpoints.updateProfile.matchFulfilled,
  generatedApi.endpoints.addMembership.matchFulfilled,
);

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload }: PayloadAction<LoginResponse>) {
      state.status = 'signedIn';
      state.token = payload.token;
      setProfile(state, payload);
    },
    tokenRestored(state, { payload: token }: PayloadAction<string | null>) {
      state.token = token;
      state.status = token ? 'signedIn' : 'signedOut';
    },
    unlockRequired(state) {
      state.status = 'locked';
      state.isBiometricEnabled = true;
    },
    unlockFailed(state) {
      state.status = 'unlockFailed';
    },
    unlockSkipped(state) {
      state.status = 'signedOut';
    },
    biometricSettingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isBiometricEnabled = payload;
    },
    contextChosen(
      state,
      {
        payload,
      }: PayloadAction<{ membershipId: string; siteId: string | null }>,
    ) {
      state.membershipId = payload.membershipId;
      state.siteId = payload.siteId;
    },
    signedOut: (): SessionState => ({ ...initialState, status: 'signedOut' }),
  },
  extraReducers: builder =>
    builder
      .addCase(sessionRejected, state => {
        state.status = 'expired';
        state.token = null;
      })
      .addCase(membershipRejected, (state, { payload }) => {
        setMemberships(
          state,
          state.memberships.filter(({ id }) => id !== payload.membershipId),
        );
      })
      .addCase(queryCacheRestored, (state, { payload }) => {
        state.cacheMembershipId = payload.membershipId;
      })
      .addMatcher(generatedApi.util.resetApiState.match, state => {
        state.cacheMembershipId = null;
      })
      .addMatcher(isProfileResponse, (state, { payload }) => {
        if (payload.user.id === state.user?.id) {
          setProfile(state, payload);
        }
      }),
  selectors: {
    selectMembership: (state): Membership | undefined =>
      state.memberships.find(({ id }) => id === state.membershipId),
  },
});

export const {
  biometricSettingChanged,
  contextChosen,
  signedIn,
  signedOut,
  tokenRestored,
  unlockFailed,
  unlockRequired,
  unlockSkipped,
} = sessionSlice.actions;
export const { selectMembership } = sessionSlice.selectors;
