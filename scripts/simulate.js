import { parseArgs } from "node:util";
import { simulate } from "../testing/src/simulation/simulate.js";
import { main, StepFailed } from "./lib/process.js";

// Each seed is a new company. Many short lives find more than one long one, and replay sooner.
const OPERATIONS_PER_SEED = 1000;
const FINDINGS_SHOWN = 10;

await main(async () => {
  const { values } = parseArgs({
    options: { operations: { type: "string", default: "1000000" }, seed: { type: "string", default: "1" } },
  });
  const [total, firstSeed] = [Number(values.operations), Number(values.seed)];
  if (!Number.isSafeInteger(total) || total < 1 || !Number.isSafeInteger(firstSeed))
    throw new StepFailed("--operations and --seed take whole numbers.");

  const totals = {};
  for (let seed = firstSeed, done = 0; done < total; seed++) {
    const operations = Math.min(OPERATIONS_PER_SEED, total - done);
    const { findings, counts } = await simulate({ seed, operations });
    for (const { kind, detail } of findings.slice(0, FINDINGS_SHOWN)) console.error(`${kind}: ${detail}`);
    if (findings.length > 0)
      throw new StepFailed(`Replay it with: npm run simulate -- --seed ${seed} --operations ${operations}`);
    for (const [what, count] of Object.entries(counts)) totals[what] = (totals[what] ?? 0) + count;
    done += operations;
    console.log(`Seed ${seed} held, ${done} of ${total} operations`);
  }
  console.table(totals);
});
