import {build, createServer as createViteServer, preview} from 'vite';
import {createViteConfig} from './viteConfig';

type Preview = {url: string; close(): Promise<void>};

function toPreview(server: {
  resolvedUrls: {local: string[]} | null;
  close(): Promise<void>;
}): Preview {
  return {
    url: new URL(server.resolvedUrls?.local[0] ?? '').origin,
    close: () => server.close(),
  };
}

/** Serves the app from its source, reloading on changes. */
export async function startPreview(serverUrl: string): Promise<Preview> {
  const server = await createViteServer(
    createViteConfig('development', serverUrl),
  );
  return toPreview(await server.listen());
}

export async function buildPreview(): Promise<void> {
  await build(createViteConfig('production'));
}

/** Serves the output of `buildPreview` on a free port, for tests, benchmarks and screenshots. */
export async function serveBuiltPreview(serverUrl: string): Promise<Preview> {
  return toPreview(
    await preview({
      ...createViteConfig('production', serverUrl),
      preview: {port: 0},
    }),
  );
}
