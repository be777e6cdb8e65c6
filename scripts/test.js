import { ensureDependencies } from "./lib/dependencies.js";
import { announce, main, StepFailed } from "./lib/process.js";
import { STEPS } from "./lib/test-steps.js";

function chooseSteps(names) {
  const known = STEPS.map((step) => step.name);
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) throw new StepFailed(`There is no step "${unknown}". Choose from: ${known.join(", ")}.`);
  return STEPS.filter((step) => names.length === 0 || names.includes(step.name));
}

async function attempt(step) {
  announce(`${step.name}: ${step.title}`);
  const began = Date.now();
  let passed = true;
  let omission;
  try {
    omission = (await step.run())?.omission;
  } catch (error) {
    console.error(error instanceof StepFailed ? error.message : error);
    passed = false;
  }
  return { name: step.name, passed, omission, seconds: Math.round((Date.now() - began) / 1000) };
}

await main(async () => {
  const steps = chooseSteps(process.argv.slice(2));
  await ensureDependencies();

  const outcomes = [];
  for (const step of steps) outcomes.push(await attempt(step));

  announce("Summary");
  for (const { name, passed, omission, seconds } of outcomes)
    console.log(
      omission ? `– ${name} left out: ${omission}` : `${passed ? "✓" : "✗"} ${name} (${seconds} s)`,
    );
  const failed = outcomes.filter((outcome) => !outcome.passed).map((outcome) => outcome.name);
  if (failed.length > 0) throw new StepFailed(`Run what failed again with: npm test -- ${failed.join(" ")}`);
});
