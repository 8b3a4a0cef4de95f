import { MUTATIONS } from './mutations';
import { SoakServer } from './server';
import { runSeed } from './simulation';

async function runSeeds({ seeds, actionCount, mutationName, hasTrace }) {
  // After an interruption the current seed still ends, so that the database is dropped.
  let isInterrupted = false;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (isInterrupted = true));

  const server = await SoakServer.start();
  try {
    for (const seed of seeds) {
      if (isInterrupted || !process.connected) break;
      const result = await runSeed(server, { seed, actionCount, mutation: MUTATIONS[mutationName] });
      await new Promise((resolve) => process.send({ ...result, trace: hasTrace ? result.trace : [] }, resolve));
    }
  } finally {
    await server.stop();
  }
}

process.once('message', (job) => void runSeeds(job));
