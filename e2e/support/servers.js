const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { readFile } = require('node:fs/promises');
const http = require('node:http');
const path = require('node:path');
const readline = require('node:readline');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');
const CONTENT_TYPES = { '.html': 'text/html', '.css': 'text/css', '.js': 'text/javascript' };

/** Starts the API, the sandbox and a Celery worker on a temporary database. */
async function startBackend() {
  const child = spawn('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev.serve_temporary'], {
    cwd: ROOT_DIRECTORY,
  });
  const backend = {
    log: '',
    async stop() {
      child.stdin.end();
      await once(child, 'exit');
    },
  };
  child.stderr.on('data', (chunk) => (backend.log += chunk));

  for await (const line of readline.createInterface({ input: child.stdout })) {
    const url = line.match(/http:\S+/)?.[0].replace('localhost', '127.0.0.1');
    if (line.startsWith('API:')) backend.apiUrl = url;
    if (line.startsWith('Sandbox:')) return Object.assign(backend, { sandboxUrl: url });
  }
  throw new Error(`dev.serve_temporary exited before it printed its addresses:\n${backend.log}`);
}

/** Serves the output of `npm run build:preview`. */
async function startPreviewServer() {
  const server = http.createServer(async (request, response) => {
    const { pathname } = new URL(request.url, 'http://127.0.0.1');
    const filePath = path.join(PREVIEW_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    const content = await readFile(filePath).catch(() => null);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    response.writeHead(content ? 200 : 404, { 'Content-Type': contentType }).end(content);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}

module.exports = { startBackend, startPreviewServer };
