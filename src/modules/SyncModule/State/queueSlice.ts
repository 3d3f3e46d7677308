import type {CaseAction} from '@core/rules/journey/types';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type QueueState = {
  /** The signed-in member's unsent actions, in replay order. */
  actions: CaseAction[];
  /** Why the server refused actions that the member has not been told about yet. */
  refusals: string[];
};

const initialState: QueueState = {actions: [], refusals: []};

export const queueSlice = createSlice({
  name: 'queue',
  initialState,
  reducers: {
    loadQueue: (_state, {payload}: PayloadAction<CaseAction[]>) => ({
      actions: payload,
      refusals: [],
    }),
    enqueueAction(state, {payload: action}: PayloadAction<CaseAction>): void {
      if (action.type === 'setTextsPaused' && action.body.paused) {
        // A pause replays first. It replaces an earlier queued resume, which would otherwise undo it.
        const otherActions = state.actions.filter(
          ({type, params}) =>
            type !== action.type || params.caseId !== action.params.caseId,
        );
        state.actions = [action, ...otherActions];
      } else {
        state.actions.push(action);
      }
    },
    dequeueAction(
      state,
      {payload}: PayloadAction<{actionId: string; refusal?: string}>,
    ): void {
      state.actions = state.actions.filter(
        ({body}) => body.actionId !== payload.actionId,
      );
      if (payload.refusal) {
        state.refusals.push(payload.refusal);
      }
    },
    clearRefusals(state): void {
      state.refusals = [];
    },
  },
  selectors: {
    selectQueuedActions: state => state.actions,
    selectRefusals: state => state.refusals,
  },
});

export const {loadQueue, enqueueAction, dequeueAction, clearRefusals} =
  queueSlice.actions;
export const {selectQueuedActions, selectRefusals} = queueSlice.selectors;
