import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Selection {
  eventId: string;
  standId: string;
}

interface SessionState {
  /** Null means the address that the build was made with. */
  serverUrl: string | null;
  userId: string | null;
  /** The account whose session ended without the user signing out. */
  expiredEmail: string | null;
  /** The email of the signed-in account or, before that, the one typed on the sign-in screen. */
  email: string | null;
  selectionsByUserId: Record<string, Selection>;
}

const initialState: SessionState = {
  serverUrl: null,
  userId: null,
  expiredEmail: null,
  email: null,
  selectionsByUserId: {},
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    changeServer(state, { payload }: PayloadAction<string>) {
      state.serverUrl = payload;
      state.expiredEmail = null;
    },
    rememberEmail(state, { payload }: PayloadAction<string>) {
      state.email = payload;
    },
    /** `serverUrl` undoes a change of server during the request, so a token only goes to the server that issued it. */
    startSession(state, { payload }: PayloadAction<{ serverUrl: string | null; userId: string; email: string }>) {
      return { ...state, ...payload, expiredEmail: null };
    },
    endSession(state, { payload }: PayloadAction<{ isExpired: boolean }>) {
      return { ...state, userId: null, email: null, expiredEmail: payload.isExpired ? state.email : null };
    },
    selectStand(state, { payload }: PayloadAction<Selection>) {
      if (state.userId !== null) state.selectionsByUserId[state.userId] = payload;
    },
  },
});

export const { changeServer, rememberEmail, startSession, endSession, selectStand } = sessionSlice.actions;
