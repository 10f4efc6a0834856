import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Contact } from '@/services/backend/transport';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    /** What NetInfo last said. */
    deviceConnected: true,
    /** Lost with the device's connection or the backend; only an answer brings it back. */
    online: true,
  },
  reducers: {
    deviceConnectionChanged(connection, { payload }: PayloadAction<boolean>) {
      if (connection.deviceConnected && !payload) connection.online = false;
      connection.deviceConnected = payload;
    },
    backendContacted(connection, { payload }: PayloadAction<Contact>) {
      connection.online = payload.reached;
    },
  },
});

export const { deviceConnectionChanged, backendContacted } =
  connectionSlice.actions;
