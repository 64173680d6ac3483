/** `npm run dev`: starts the server's dev entry and Expo, which receives any extra arguments. */
import { type ChildProcess, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt';

let isStopping = false;

function warnServerUnavailable(reason: string): void {
  console.warn(`\n${reason}\nThe app still runs, without sign-in, purchase and restore.\n`);
}

function startServer(): ChildProcess | null {
  if (!existsSync(PYTHON_PATH)) {
    warnServerUnavailable(`server/.venv is missing. To create it, run:\n  ${INSTALL_COMMAND}`);
    return null;
  }
  const server = spawn(PYTHON_PATH, ['-m', 'dev'], {
    cwd: SERVER_DIRECTORY,
    // Listening on every interface lets a phone on the same network connect.
    env: { HOST: '0.0.0.0', ...process.env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  server.on('exit', (exitCode) => {
    if (!isStopping) warnServerUnavailable(`The server exited with code ${exitCode}; see above.`);
  });
  return server;
}

/** Expo owns the terminal, which its keyboard commands and QR code need. */
function startExpo(): ChildProcess {
  const expoArguments = ['start', 'dev', '--dev-client', ...process.argv.slice(2)];
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: ROOT_DIRECTORY,
    // Expo hands only variables with this prefix to the app.
    env: { ...process.env, EXPO_PUBLIC_SERVER_PORT: process.env.PORT },
    stdio: 'inherit',
  });
}

const server = startServer();
const expo = startExpo();

function stopProcesses(): void {
  if (isStopping) return;
  isStopping = true;
  server?.kill();
  expo.kill();
}

// Expo reads Ctrl-C as a key in raw mode, so its exit can be the only sign of one.
expo.on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 0;
  stopProcesses();
});
process.on('SIGINT', stopProcesses);
process.on('SIGTERM', stopProcesses);
