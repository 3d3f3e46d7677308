import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    isDeviceOnline: true,
    isServerReachable: true,
    isSocketConnected: false,
  },
  reducers: {
    setDeviceOnline(state, {payload}: PayloadAction<boolean>): void {
      state.isDeviceOnline = payload;
    },
    setServerReachable(state, {payload}: PayloadAction<boolean>): void {
      state.isServerReachable = payload;
    },
    setSocketConnected(state, {payload}: PayloadAction<boolean>): void {
      state.isSocketConnected = payload;
    },
  },
  selectors: {
    selectIsOffline: state => !state.isDeviceOnline || !state.isServerReachable,
    selectIsSocketConnected: state => state.isSocketConnected,
  },
});

export const {setDeviceOnline, setServerReachable, setSocketConnected} =
  connectionSlice.actions;
export const {selectIsOffline, selectIsSocketConnected} =
  connectionSlice.selectors;
