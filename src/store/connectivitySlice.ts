import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true, isLive: false },
  reducers: {
    connectivityChanged(connectivity, { payload }: PayloadAction<boolean>) {
      connectivity.isOnline = payload;
    },
    liveStatusChanged(connectivity, { payload }: PayloadAction<boolean>) {
      connectivity.isLive = payload;
    },
  },
  selectors: {
    selectIsOnline: connectivity => connectivity.isOnline,
    /** Whether the event socket is connected. */
    selectIsLive: connectivity => connectivity.isLive,
  },
});

export const { connectivityChanged, liveStatusChanged } =
  connectivitySlice.actions;
export const { selectIsLive, selectIsOnline } = connectivitySlice.selectors;
