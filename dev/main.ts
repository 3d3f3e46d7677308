import {runProcess} from '@server/runProcess';
import {DEMO_LOGINS, DEMO_PASSWORD} from './demo/demoLogins';
import {startDevServer} from './startDevServer';

runProcess(async () => {
  const devServer = await startDevServer({
    environment: process.env,
    clock: Date,
  });
  // Imported on demand, so that `dev:server` does not load the bundler.
  const preview = process.argv.includes('--preview')
    ? await (await import('./preview/startPreview')).startPreview(devServer.url)
    : undefined;
  console.log(
    [
      '',
      preview && `App preview  ${preview.url}`,
      `Dev page     ${preview?.url ?? devServer.url}/dev`,
      `API          ${devServer.url}`,
      '',
      `Test logins, all with the password ${DEMO_PASSWORD}`,
      ...DEMO_LOGINS.map(
        ({email, description}) => `  ${email.padEnd(30)}${description}`,
      ),
      '',
    ]
      .filter(line => line !== undefined)
      .join('\n'),
  );
  return () => Promise.all([preview?.close(), devServer.close()]);
});
