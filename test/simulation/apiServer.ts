import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Starts the development server on a free loopback port, with a database of its own. */
export async function startApiServer() {
  const child = spawn('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev', '--temporary'], {
    env: { ...process.env, API_PORT: '0' },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(child, 'exit');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stderr.on('data', (chunk) => {
      output += chunk;
      const match = /running on (http:\/\/127\.0\.0\.1:\d+)\s/.exec(output);
      if (match) resolve(match[1]);
    });
    exit.then(
      ([code]) => reject(new Error(`the server exited with code ${code}:\n${output}`)),
      reject,
    );
  });

  async function stopServer() {
    child.kill('SIGTERM');
    await exit;
  }

  return { url, stopServer };
}
