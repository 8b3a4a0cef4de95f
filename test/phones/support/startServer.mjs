import { fork } from 'node:child_process';

/** The server has its own process, because the presets replace Node's globals with React Native's. */
export default async function startServer() {
  globalThis.serverProcess = fork('test/phones/support/serverProcess.ts', { execArgv: ['--import', 'tsx'] });
  const environment = await new Promise((resolve, reject) => {
    globalThis.serverProcess.once('message', resolve);
    globalThis.serverProcess.once('exit', (code) => reject(new Error(`The test server exited with code ${code}`)));
  });
  Object.assign(process.env, environment);
}
