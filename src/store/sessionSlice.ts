import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `expired` is signed out because the server refused the tokens. The tokens are in the keystore. */
type SessionStatus = 'restoring' | 'signed_in' | 'signed_out' | 'expired';

export interface SessionState {
  status: SessionStatus;
  userId: string | null;
  /** The session began with a sign-in, and was not restored at start. */
  isNew?: boolean;
}

const initialState: SessionState = { status: 'restoring', userId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (_, { payload }: PayloadAction<SessionState>) => payload,
  },
  selectors: {
    selectSessionStatus: session => session.status,
    selectUserId: session => session.userId,
    selectIsNewSession: session => session.isNew === true,
  },
});

export const { sessionChanged } = sessionSlice.actions;
export const { selectIsNewSession, selectSessionStatus, selectUserId } =
  sessionSlice.selectors;
