import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {VestState} from '../../domain/vest';
import type {VestReading} from '../../domain/vestEvents';

export interface PairedVest extends Omit<VestState, 'connection'>, VestReading {
  deviceId: string;
  /** The UUIDv5 namespace of this pairing's event ids. */
  pairingId: string;
}

interface VestSliceState {
  pairedVest: PairedVest | null;
  /** True until the server has deleted the vest that the wearer forgot. */
  isDeletionPending: boolean;
}

const initialState: VestSliceState = {
  pairedVest: null,
  isDeletionPending: false,
};

export const vestSlice = createSlice({
  name: 'vest',
  initialState,
  reducers: {
    storeVestStatus: (_state, {payload}: PayloadAction<PairedVest>) => ({
      pairedVest: payload,
      isDeletionPending: false,
    }),
    removePairedVest: () => ({pairedVest: null, isDeletionPending: true}),
    confirmVestDeletion: state => {
      state.isDeletionPending = false;
    },
  },
  selectors: {selectPairedVest: state => state.pairedVest},
});

export const {storeVestStatus, removePairedVest, confirmVestDeletion} =
  vestSlice.actions;
export const {selectPairedVest} = vestSlice.selectors;
