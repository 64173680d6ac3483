/** Runs the server's dev entry on a free port, with a database of its own. */
import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

const DROP_DATABASE_SCRIPT = `
from app.config import DatabaseSettings
from dev.databases import drop_database

drop_database(DatabaseSettings().database_url)
`;

export interface TestServer {
  url: string;
  /** Resolves once the server listens, and rejects with its log if it exits first. */
  ready: Promise<void>;
  runOperatorCommand(...commandArguments: string[]): Promise<void>;
  /** Also drops the database. */
  stop(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Names a new database on the PostgreSQL server of `DATABASE_URL`, or else on the local one. */
function createDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || 'postgresql:///');
  url.pathname = `/underfoot_e2e_${randomBytes(4).toString('hex')}`;
  return url.href;
}

export async function startServer(smtpPort: number): Promise<TestServer> {
  const port = await findFreePort();
  const env = {
    ...process.env,
    DATABASE_URL: createDatabaseUrl(),
    HOST: '127.0.0.1',
    PORT: String(port),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtpPort),
    SMTP_SECURITY: 'none',
    SMTP_FROM: 'Underfoot <hello@example.com>',
    SMTP_USERNAME: '',
    SMTP_PASSWORD: '',
  };
  const options = { cwd: SERVER_DIRECTORY, env };
  const child = spawn(PYTHON_PATH, ['-m', 'dev'], { ...options, stdio: 'pipe' });
  const closed = once(child, 'close');
  child.stdout.resume();

  async function runPython(...pythonArguments: string[]): Promise<void> {
    await promisify(execFile)(PYTHON_PATH, pythonArguments, options);
  }

  return {
    url: `http://127.0.0.1:${port}`,
    ready: new Promise((resolve, reject) => {
      let log = '';
      child.stderr.on('data', (chunk) => {
        log += chunk;
        if (log.includes('Uvicorn running')) resolve();
      });
      closed.then(() => reject(new Error(`server exited before listening:\n${log}`)), reject);
    }),
    runOperatorCommand: (...commandArguments) => runPython('-m', 'app.cli', ...commandArguments),
    async stop() {
      child.kill();
      await closed;
      await runPython('-c', DROP_DATABASE_SCRIPT);
    },
  };
}
