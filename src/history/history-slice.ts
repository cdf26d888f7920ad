import { createSlice } from '@reduxjs/toolkit';

export const historyReducer = createSlice({
  name: 'history',
  initialState: {},
  reducers: {},
}).reducer;
