import type {Backend} from '@core/api/Backend';
import type {Clock} from '@core/Clock';
import type {PushChannel} from '@core/PushChannel';
import type {DeviceServices} from '@device/DeviceServices';
import {createContext} from 'react';
import useRequiredContext from './useRequiredContext';

/** Everything that an entry point provides to `<App>`. */
export type AppServices = {
  backend: Backend;
  clock: Clock;
  device: DeviceServices;
  pushChannel?: Pick<PushChannel, 'register'>;
};

export const ServicesContext = createContext<AppServices | null>(null);

export default function useServices(): AppServices {
  return useRequiredContext(ServicesContext);
}
