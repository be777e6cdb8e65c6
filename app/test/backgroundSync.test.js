import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { scheduleBackgroundSync } from "../src/libs/backgroundSync";
import { getReplica } from "../src/libs/replica";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1, Failed: 2 },
}));

const [[name, runTask]] = defineTask.mock.calls;

test("the task that is registered is the one defined on load", async () => {
  await scheduleBackgroundSync();
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
});

test.each([
  [true, BackgroundTaskResult.Success],
  [false, BackgroundTaskResult.Failed],
])("it runs the app's own sync loop and reports online: %s", async (online, result) => {
  const replica = {
    media: { transfer: jest.fn() },
    status: { online: null },
    sync: async () => (replica.status = { online }),
  };
  getReplica.mockResolvedValue(replica);
  expect(await runTask()).toBe(result);
  expect(replica.media.transfer).toHaveBeenCalled();
});
