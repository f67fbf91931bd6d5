import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import packageJson from '../../package.json' with { type: 'json' };

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const START_ARGUMENTS = packageJson.scripts.start.split(' ').slice(1);

export function buildReleaseServer() {
  execSync('npm run -s build:server', { cwd: ROOT_DIRECTORY });
}

/** Runs the built release entry in a child process. Rejects with its stderr if it exits during startup. */
export async function startReleaseServer(environment) {
  const child = spawn(process.execPath, START_ARGUMENTS, {
    cwd: ROOT_DIRECTORY,
    env: { PATH: process.env.PATH, ...environment, LOG_LEVEL: 'info' },
  });
  const exited = once(child, 'close');
  const logLines = [];
  let stderr = '';
  child.stderr.on('data', (chunk) => (stderr += chunk));
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const listeningUrl = line.match(/listening at (http:[^"]+)/)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    });
    void exited.then(() => reject(new Error(stderr)));
  });
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    await exited;
  }
  return { url, pid: child.pid, logLines, stop };
}
