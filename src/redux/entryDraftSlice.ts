import { createSlice } from '@reduxjs/toolkit';

export const entryDraftSlice = createSlice({ name: 'entryDraft', initialState: {}, reducers: {} });
