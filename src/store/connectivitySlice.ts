import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true },
  reducers: {
    connectivityChanged(connectivity, { payload }: PayloadAction<boolean>) {
      connectivity.isOnline = payload;
    },
  },
  selectors: { selectIsOnline: connectivity => connectivity.isOnline },
});

export const { connectivityChanged } = connectivitySlice.actions;
export const { selectIsOnline } = connectivitySlice.selectors;
