import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Role} from '../../domain/user';

export interface Account {
  userId: string;
  role: Role;
}

/** `expired`: the server answered 401. */
export type SignOutReason = 'requested' | 'expired' | 'deleted';

type SessionState =
  | {status: 'loading'}
  | {status: 'signedOut'; reason: SignOutReason | null}
  | ({status: 'signedIn'; isNewAccount: boolean} & Account);

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({status: 'loading'}),
  reducers: {
    openSession: (
      _state,
      {payload}: PayloadAction<Account & {isNewAccount: boolean}>,
    ): SessionState => ({status: 'signedIn', ...payload}),
    closeSession: (
      _state,
      {payload: reason}: PayloadAction<SignOutReason | null>,
    ): SessionState => ({status: 'signedOut', reason}),
  },
  selectors: {selectSession: state => state},
});

/** Discards the previous account's state unless the user id is the same. */
export const setStateOwner = createAction<string | null>('setStateOwner');

export const {openSession, closeSession} = sessionSlice.actions;
export const {selectSession} = sessionSlice.selectors;
