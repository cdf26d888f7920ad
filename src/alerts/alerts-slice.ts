import { createSlice } from '@reduxjs/toolkit';

export const alertsReducer = createSlice({
  name: 'alerts',
  initialState: {},
  reducers: {},
}).reducer;
