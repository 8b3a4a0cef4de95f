import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readOptions } from './options';

const PROGRESS_INTERVAL = 25;
const MAX_PRINTED_VIOLATION_COUNT = 3;

function printResult({ seed, violations, trace }) {
  for (const line of trace) console.log(line);
  for (const { rule, subject, detail } of violations.slice(0, MAX_PRINTED_VIOLATION_COUNT)) {
    console.log(`Seed ${seed} failed: ${rule} ${subject} ${detail}`);
  }
}

/** Prints one line for each group of counts. A count is named `group.name`. */
function printCounts(results) {
  const totalsByGroup = {};
  for (const [key, count] of results.flatMap((result) => Object.entries(result.counts))) {
    const [group, name] = key.split('.');
    const totals = (totalsByGroup[group] ??= {});
    totals[name] = (totals[name] ?? 0) + count;
  }
  for (const group of Object.keys(totalsByGroup).sort()) {
    const entries = Object.entries(totalsByGroup[group]).sort();
    const sum = entries.reduce((total, [, count]) => total + count, 0);
    console.log(`${group} (${sum}): ${entries.map((entry) => entry.join(' ')).join(', ')}`);
  }
}

async function runWorker(job, onResult) {
  const worker = fork('test/soak/worker.ts');
  worker.on('message', onResult);
  worker.send(job);
  await once(worker, 'close');
}

async function runSoak(options) {
  const startTime = performance.now();
  const seeds = Array.from({ length: options.seeds }, (_, index) => options['first-seed'] + index);
  const workerCount = Math.min(options.workers, seeds.length);
  const results = [];

  function addResult(result) {
    results.push(result);
    printResult(result);
    if (results.length % PROGRESS_INTERVAL === 0) console.log(`${results.length} of ${seeds.length} seeds done`);
  }

  const jobs = Array.from({ length: workerCount }, (_, workerIndex) => ({
    seeds: seeds.filter((_seed, index) => index % workerCount === workerIndex),
    actionCount: options.actions,
    mutationName: options.without,
    hasTrace: options.trace,
  }));
  await Promise.all(jobs.map((job) => runWorker(job, addResult)));

  printCounts(results);
  const passedCount = results.filter((result) => result.violations.length === 0).length;
  const elapsedSeconds = Math.round((performance.now() - startTime) / 1000);
  console.log(`${passedCount} of ${seeds.length} seeds of ${options.actions} actions passed in ${elapsedSeconds} s`);
  if (passedCount === seeds.length) return;
  console.log('To see every step of a seed, add: --seeds 1 --first-seed SEED --trace');
  process.exitCode = 1;
}

void runSoak(readOptions());
