import { createSlice } from '@reduxjs/toolkit';

import { backendContacted } from './connectionSlice';

/** A `Date` header is cut down to the second. */
const HEADER_LAG_MS = 1000;

export const clockSlice = createSlice({
  name: 'clock',
  /** What to add to the device's clock to get the server's. */
  initialState: { offsetMs: 0 },
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(backendContacted, (clock, { payload }) => {
      if (!payload.clock) return;
      // An answer gives only bounds. Moving no further than they demand leaves
      // a right clock alone, and a slow answer cannot make a countdown jump.
      const { sentAt, serverTime, receivedAt } = payload.clock;
      const least = serverTime - receivedAt;
      const most = serverTime + HEADER_LAG_MS - sentAt;
      clock.offsetMs = Math.min(Math.max(clock.offsetMs, least), most);
    }),
});
