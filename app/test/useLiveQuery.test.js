import { NavigationContext } from "@react-navigation/native";
import { act, renderHook } from "@testing-library/react-native";
import useLiveQuery from "../src/hooks/store/useLiveQuery";
import useRecords from "../src/hooks/store/useRecords";
import { ReplicaContext } from "../src/hooks/store/useReplica";

function emitter() {
  const listeners = new Set();
  const on = (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  return { on, emit: (value) => listeners.forEach((listener) => listener(value)) };
}

/** Renders a hook on a screen, over a replica whose reads the test answers by hand. */
function setUp(useHook, initialProps) {
  const [changes, focuses] = [emitter(), emitter()];
  const reads = [];
  const list = () => new Promise((resolve) => reads.push(resolve));
  const replica = { list, onChange: changes.on, onStatus: emitter().on };
  let focused = true;
  const screen = { isFocused: () => focused, addListener: (_type, listener) => focuses.on(listener) };
  const wrapper = ({ children }) => (
    <ReplicaContext value={replica}>
      <NavigationContext value={screen}>{children}</NavigationContext>
    </ReplicaContext>
  );
  return {
    ...renderHook(useHook, { wrapper, initialProps }),
    reads,
    answer: (index, data) => act(async () => reads[index](data)),
    change: (entity) => act(() => changes.emit(new Set([entity]))),
    setFocused(value) {
      focused = value;
      if (value) act(() => focuses.emit());
    },
  };
}

const useEvents = ({ day, ...options } = {}) =>
  useLiveQuery(["event"], (replica) => replica.list(day), [day], options);

test("a burst of changes costs one more read, and the last answer stays on show", async () => {
  const { result, reads, answer, change } = setUp(useEvents);
  await answer(0, "first");
  change("message");
  expect(reads).toHaveLength(1);

  for (let count = 0; count < 5; count++) change("event");
  expect(result.current).toEqual({ data: "first", loading: false, error: null });
  await answer(1, "second");
  await answer(2, "third");

  expect(reads).toHaveLength(3);
  expect(result.current.data).toBe("third");
});

test("a late answer for other deps is dropped", async () => {
  const { result, rerender, answer } = setUp(useEvents, { day: "Monday" });
  rerender({ day: "Tuesday" });
  await answer(1, "Tuesday's");
  await answer(0, "Monday's");
  expect(result.current.data).toBe("Tuesday's");
});

test.each([
  [false, undefined],
  [true, "Monday's"],
])("with keepPrevious %s, new deps load behind %s", async (keepPrevious, data) => {
  const { result, rerender, answer } = setUp(useEvents, { day: "Monday", keepPrevious });
  await answer(0, "Monday's");
  rerender({ day: "Tuesday", keepPrevious });
  expect(result.current).toEqual({ data, loading: true, error: null });
});

test("a screen out of focus reads nothing, and catches up when it returns", async () => {
  const { result, reads, answer, change, setFocused } = setUp(useEvents);
  await answer(0, "before");
  setFocused(false);
  change("event");
  expect(reads).toHaveLength(1);

  setFocused(true);
  await answer(1, "after");
  expect(result.current.data).toBe("after");
});

test("everyone who asks for an entity shares one read", async () => {
  const { result, reads, answer } = setUp(() => [useRecords("team"), useRecords("team")]);
  await answer(0, [{ id: "north", name: "North" }]);

  expect(reads).toHaveLength(1);
  expect(result.current[1].byId.get("north").name).toBe("North");
});
