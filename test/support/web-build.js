import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream, mkdtempSync, rmSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';

const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css' };

/**
 * Exports the dev entry for the browser and serves it on loopback. With HOLDFAST_APP_URL set to a
 * running `npm run dev`, that server is used instead.
 */
export async function serveDevEntry() {
  if (process.env.HOLDFAST_APP_URL) return { appUrl: process.env.HOLDFAST_APP_URL, close() {} };

  const outputDirectory = mkdtempSync(join(tmpdir(), 'holdfast-web-'));
  execFileSync('npm', ['run', 'build:engine']);
  execFileSync(
    'npx',
    ['expo', 'export', 'dev', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );

  const server = createServer((request, response) => {
    const requestedPath = join(outputDirectory, new URL(request.url, 'http://localhost').pathname);
    const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    const filePath = isFile ? requestedPath : join(outputDirectory, 'index.html');
    const contentType = CONTENT_TYPES[extname(filePath)] ?? 'application/octet-stream';
    createReadStream(filePath).pipe(response.writeHead(200, { 'content-type': contentType }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    appUrl: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      rmSync(outputDirectory, { recursive: true });
    },
  };
}
