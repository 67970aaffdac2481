import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {closeSession} from './session.slice';

interface ConnectionState {
  /** The result of the latest request; null before the first one. */
  isServerReachable: boolean | null;
}

const initialState: ConnectionState = {isServerReachable: null};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    setServerReachable: (state, action: PayloadAction<boolean>) => {
      state.isServerReachable = action.payload;
    },
  },
  extraReducers: builder => builder.addCase(closeSession, () => initialState),
  selectors: {selectIsServerReachable: state => state.isServerReachable},
});

export const {setServerReachable} = connectionSlice.actions;
export const {selectIsServerReachable} = connectionSlice.selectors;
