import type {RouteRequest} from '@core/api/routeTable';
import type {CaseAction, CaseActionType} from '@core/rules/journey/types';
import {toInstant} from '@core/rules/spans';
import useServices from '@hooks/useServices';
import {nanoid} from '@reduxjs/toolkit';
import {useDispatch} from 'react-redux';
import {enqueueAction} from '../State/queueSlice';

type ActionFields<Type extends CaseActionType> = Omit<
  RouteRequest<Type>['body'],
  'actionId' | 'at'
>;
type EnqueueCaseAction = <Type extends CaseActionType>(
  type: Type,
  params: RouteRequest<Type>['params'],
  fields: ActionFields<Type>,
) => void;

/** Every case action goes through the queue, online too, so that it shows at once and survives a lost connection. */
export default function useEnqueueCaseAction(): EnqueueCaseAction {
  const dispatch = useDispatch();
  const {clock} = useServices();
  return (type, params, fields) => {
    const action: unknown = {
      type,
      params,
      body: {...fields, actionId: nanoid(), at: toInstant(clock.now())},
    };
    dispatch(enqueueAction(action as CaseAction));
  };
}
