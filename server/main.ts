import type {PushChannel} from '@core/PushChannel';
import {parseConfig} from './config';
import {createServer} from './createServer';
import {prepareDatabase} from './database/prepareDatabase';
import {loadOperatorModule} from './loadOperatorModule';
import type {MessageSender} from './modules/texts/MessageSender';
import {runProcess} from './runProcess';

runProcess(async () => {
  const config = parseConfig(process.env);
  const messageSender = await loadOperatorModule<MessageSender>(
    config,
    'MESSAGE_SENDER_MODULE',
    'send',
  );
  const pushChannel = await loadOperatorModule<PushChannel>(
    config,
    'PUSH_CHANNEL_MODULE',
    'notify',
  );
  await prepareDatabase(config, 'production');

  const server = await createServer({
    config,
    clock: Date,
    messageSender,
    pushChannel,
  });
  await server.listen();
  server.startJobs();
  if (!config.SMTP_URL) {
    server.context.logger.warn(
      'SMTP_URL is not set: invites and password resets will be refused',
    );
  }
  return server.close;
});
