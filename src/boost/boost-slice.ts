import { createSlice } from '@reduxjs/toolkit';

export const boostReducer = createSlice({
  name: 'boost',
  initialState: {},
  reducers: {},
}).reducer;
