import type {journeyRoutes} from '../../api/routes/journey';
import type {RouteRequest} from '../../api/routeTable';
import type {CaseDetail, Milestone} from '../../api/schemas/cases';
import type {HistoryEvent} from '../../api/schemas/history';
import type {Member} from '../../api/schemas/members';

export type CaseActionType = keyof typeof journeyRoutes;

/** A request to one of the journey routes. The offline queue stores these unchanged. */
export type CaseAction<Type extends CaseActionType = CaseActionType> = {
  [Name in Type]: {type: Name} & RouteRequest<Name>;
}[Type];

/** The part of a case that actions read or change. */
export type CaseProgress = Pick<
  CaseDetail,
  | 'state'
  | 'checkedInAt'
  | 'inRoomAt'
  | 'procedureStartedAt'
  | 'incisionAt'
  | 'closeAt'
  | 'outRoomAt'
  | 'destination'
  | 'estimatedEndAt'
  | 'textsPaused'
  | 'textPrompt'
  | 'textDecidedAt'
  | 'setupComplete'
  | 'steps'
  | 'stepEvents'
  | 'setupItems'
  | 'setupChecks'
>;

export type TextEffect =
  /** `isHeld` delays the text until the Undo window has passed. */
  | {
      type: 'queue';
      kind: Milestone | 'general_update' | 'correction';
      isHeld: boolean;
    }
  | {type: 'retract'; milestone: Milestone}
  | {type: 'releaseHeld'}
  | {type: 'declineHeld'};

/** One action's working copy. The rule functions replace fields of `progress` and append effects. */
export type Transition<Progress extends CaseProgress = CaseProgress> = {
  readonly progress: Progress;
  readonly at: string;
  readonly actor: Pick<Member, 'id' | 'displayName'>;
  readonly historyEvents: HistoryEvent[];
  readonly textEffects: TextEffect[];
};
