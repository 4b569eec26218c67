import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from './settings';

const POLL_INTERVAL_MILLISECONDS = 50;

/** The path of a program in the server's virtual environment. */
export function getServerProgram(name) {
  // Kept in the environment, so that child processes need not ask Poetry again.
  process.env.PURSER_PYTHON ??= execFileSync('poetry', ['-P', 'server', 'env', 'info', '--executable'], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  }).trim();
  return path.join(path.dirname(process.env.PURSER_PYTHON), name);
}

/** Runs a program of the server's environment to its end, and resolves to its standard output. */
export async function runServerProgram(name, args, env) {
  const options = { cwd: ROOT_DIRECTORY, env: { ...process.env, ...env }, maxBuffer: 2 ** 28 };
  const { stdout } = await promisify(execFile)(getServerProgram(name), args, options);
  return stdout;
}

/** Starts a long-running process, whose output lines go to `log`. */
export function startProcess(command, args, { env, log }) {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'exit');
  for (const stream of [child.stdout, child.stderr]) {
    createInterface({ input: stream }).on('line', log);
  }
  return {
    pid: child.pid,
    exited,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}

/** Resolves to the first truthy result of `getResult`. */
export async function waitUntil(getResult, description, timeoutMilliseconds = 60_000) {
  const deadline = Date.now() + timeoutMilliseconds;
  while (Date.now() < deadline) {
    const result = await getResult();
    if (result) return result;
    await sleep(POLL_INTERVAL_MILLISECONDS);
  }
  throw new Error(`Timed out after ${timeoutMilliseconds} ms waiting for ${description}`);
}
