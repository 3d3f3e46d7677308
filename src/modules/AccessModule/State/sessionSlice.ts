import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type SessionState = {memberId: string | null};

const initialState: SessionState = {memberId: null};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setSignedInMember: (_state, {payload}: PayloadAction<string | null>) => ({
      memberId: payload,
    }),
  },
  selectors: {selectSignedInMemberId: state => state.memberId},
});

export const {setSignedInMember} = sessionSlice.actions;
export const {selectSignedInMemberId} = sessionSlice.selectors;
