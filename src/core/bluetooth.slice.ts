import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {closeSession} from './session.slice';
import {storeVestStatus} from './vest.slice';

export interface DiscoveredVest {
  deviceId: string;
  model: string;
  serial: string;
}

type ScanStatus = 'idle' | 'scanning' | 'finished' | 'failed';

interface BluetoothState {
  /** Null until the app first uses Bluetooth. */
  isPoweredOn: boolean | null;
  isVestConnected: boolean;
  scanStatus: ScanStatus;
  discoveredVests: DiscoveredVest[];
}

const initialState: BluetoothState = {
  isPoweredOn: null,
  isVestConnected: false,
  scanStatus: 'idle',
  discoveredVests: [],
};

export const bluetoothSlice = createSlice({
  name: 'bluetooth',
  initialState,
  reducers: {
    setBluetoothPower: (state, action: PayloadAction<boolean>) => {
      state.isPoweredOn = action.payload;
    },
    markVestDisconnected: state => {
      state.isVestConnected = false;
    },
    setScanStatus: (state, action: PayloadAction<ScanStatus>) => {
      state.scanStatus = action.payload;
      if (action.payload === 'scanning') {
        state.discoveredVests = [];
      }
    },
    addDiscoveredVest: (state, {payload}: PayloadAction<DiscoveredVest>) => {
      if (
        !state.discoveredVests.some(vest => vest.deviceId === payload.deviceId)
      ) {
        state.discoveredVests.push(payload);
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(closeSession, () => initialState)
      // A decoded status frame is the only evidence of a working connection.
      .addCase(storeVestStatus, state => {
        state.isVestConnected = true;
      }),
  selectors: {selectBluetooth: state => state},
});

export const {
  setBluetoothPower,
  markVestDisconnected,
  setScanStatus,
  addDiscoveredVest,
} = bluetoothSlice.actions;
export const {selectBluetooth} = bluetoothSlice.selectors;
