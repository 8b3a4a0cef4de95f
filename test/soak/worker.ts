import { MUTATIONS } from './mutations';
import { SoakServer } from './server';
import { runSeed } from './simulation';

/** A seed spends much of its time waiting for PostgreSQL, so several run at once, each on its own database. */
const CONCURRENT_SEED_COUNT = 3;

async function runPendingSeeds(pendingSeeds, { actionCount, mutationName, hasTrace }) {
  const server = await SoakServer.start();
  try {
    while (pendingSeeds.length > 0 && process.connected) {
      const result = await runSeed(server, {
        seed: pendingSeeds.shift(),
        actionCount,
        mutation: MUTATIONS[mutationName],
      });
      await new Promise((resolve) => process.send({ ...result, trace: hasTrace ? result.trace : [] }, resolve));
    }
  } finally {
    await server.stop();
  }
}

process.once('message', ({ seeds, ...options }) => {
  // After an interruption the current seeds still end, so that the databases are dropped.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => seeds.splice(0));
  const serverCount = Math.min(CONCURRENT_SEED_COUNT, seeds.length);
  for (let index = 0; index < serverCount; index++) void runPendingSeeds(seeds, options);
});
