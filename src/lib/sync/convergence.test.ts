import { commandSequence } from '@dev/testing/sync-simulation/commands';
import { runSimulation } from '@dev/testing/sync-simulation/simulation';
import fc from 'fast-check';

const runCount = Number(process.env.SYNC_SIMULATION_RUN_COUNT ?? 40);
const seed = Number(process.env.SYNC_SIMULATION_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 5000;

it('converges three devices with no lost edit, no orphan and no unexplained return', async () => {
  const property = fc.asyncProperty(commandSequence, async (commands) => {
    expect(await runSimulation(commands)).toEqual([]);
  });
  await fc.assert(property, { numRuns: runCount, seed });
}, runCount * TIMEOUT_PER_RUN_MS);
