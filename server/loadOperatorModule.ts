import {pathToFileURL} from 'node:url';
import {StartupError, type ServerConfig} from './config';

/** Imports the default export of the file that `setting` names, and checks that it has `methodName`. */
export async function loadOperatorModule<Service>(
  config: ServerConfig,
  setting: 'MESSAGE_SENDER_MODULE' | 'PUSH_CHANNEL_MODULE',
  methodName: keyof Service & string,
): Promise<Service | undefined> {
  const modulePath = config[setting];
  if (!modulePath) {
    return undefined;
  }
  const {default: service} = (await import(
    pathToFileURL(modulePath).href
  ).catch((error: Error) => {
    throw new StartupError(`${setting} could not be loaded: ${error.message}`);
  })) as {default?: Service};
  if (typeof service?.[methodName] !== 'function') {
    throw new StartupError(
      `${setting} must default-export an object with a ${methodName}() method`,
    );
  }
  return service;
}
