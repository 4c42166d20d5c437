import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs the production entry with only these variables. It rejects if the server will not start. */
export async function startServer(
  env: Record<string, string>,
  [program, ...parameters] = [process.execPath, 'apps/server/src/main.ts'],
) {
  // CI names a folder that holds only what a deployment installs.
  const child = spawn(program, parameters, { env, cwd: process.env.SERVER_INSTALL });
  const ended = once(child, 'close').then(([exitCode]) => exitCode);
  const listening = Promise.withResolvers<string>();
  let output = '';

  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      output += text;
      const [, url] = /listening at (http[^"]+)"/.exec(output) ?? [];
      if (url) listening.resolve(url);
    });
  }
  void ended.then(() => listening.reject(new Error(output)));

  return {
    url: await listening.promise,
    output: () => output,
    /** Gives the exit code. */
    stop() {
      child.kill('SIGTERM');
      return ended;
    },
  };
}
