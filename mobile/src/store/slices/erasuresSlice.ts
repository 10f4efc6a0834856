import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Former install ids whose feedback the server has yet to confirm as erased. */
const initialState: string[] = [];

export const erasuresSlice = createSlice({
  name: 'erasures',
  initialState,
  reducers: {
    erasureConfirmed: (pending, { payload }: PayloadAction<string>) =>
      pending.filter((installId) => installId !== payload),
  },
});

export const { erasureConfirmed } = erasuresSlice.actions;
