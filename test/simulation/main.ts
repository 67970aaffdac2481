import {fork} from 'node:child_process';
import {once} from 'node:events';
import {parseArgs} from 'node:util';
import {startSimulation} from './simulation';

const {values} = parseArgs({
  options: {
    schedules: {type: 'string', default: '1000'},
    seed: {type: 'string', default: '1'},
    workers: {type: 'string', default: '2'},
  },
});

function readPositiveInteger(name) {
  if (!/^[1-9]\d*$/.test(values[name])) {
    throw new Error(
      `--${name} must be a positive integer, received ${values[name]}`,
    );
  }
  return Number(values[name]);
}

async function runWorker() {
  const [parameters] = await once(process, 'message');
  const simulation = await startSimulation();
  const result = await simulation.checkSchedules(parameters).then(
    totals => ({totals}),
    error => ({failure: error.message}),
  );
  await simulation.closeSimulation();
  process.send(result, () => process.exit());
}

/** Each worker has its own server and database, and the seed plus its index. */
async function runPrimary() {
  const [scheduleCount, seed, workerCount] = [
    'schedules',
    'seed',
    'workers',
  ].map(readPositiveInteger);
  // Stays 1 if a worker dies without a result.
  process.exitCode = 1;
  const results = await Promise.all(
    Array.from({length: workerCount}, async (_, index) => {
      const numRuns = Math.floor((scheduleCount + index) / workerCount);
      const worker = fork(__filename);
      worker.send({numRuns, seed: seed + index});
      const [result] = await once(worker, 'message');
      console.log(
        result.failure ?? `Seed ${seed + index}: ${numRuns} schedules passed`,
      );
      return result;
    }),
  );
  const totals = {};
  for (const [name, count] of results
    .flatMap(result => Object.entries(result.totals ?? {}))
    .sort()) {
    totals[name] = (totals[name] ?? 0) + count;
  }
  console.table(totals);
  process.exitCode = Number(results.some(({failure}) => failure));
}

void (process.send ? runWorker() : runPrimary());
