import { readThread } from "@fieldplan/replica";
import { useCallback, useState } from "react";
import useLiveQuery from "../store/useLiveQuery";

const PAGE = 40;
export const AFTER_TARGET = 20;

function windowAt(target, lastNumber, visit) {
  const isFarBack = target?.number && target.number + AFTER_TARGET < lastNumber;
  return { target, visit, limit: PAGE, before: isFarBack ? target.number + AFTER_TARGET : undefined };
}

/**
 * The stretch of a thread that is loaded: its newest messages, or those around a target `{ number, id? }`,
 * so that a jump far back reads one page. `shown.visit` changes with each jump.
 */
export default function useThreadWindow({ id, lastNumber }, firstTarget) {
  const [wanted, setWanted] = useState(() => windowAt(firstTarget, lastNumber, 0));
  const { data: shown } = useLiveQuery(
    ["message", "refusal"],
    async (replica) => ({ ...wanted, ...(await replica.read(readThread, id, wanted)) }),
    [id, wanted],
    { keepPrevious: true },
  );
  const jumpTo = useCallback(
    (target) => setWanted(({ visit }) => windowAt(target, lastNumber, visit + 1)),
    [lastNumber],
  );
  const loadOlder = () => {
    if (shown?.hasOlder && shown.limit === wanted.limit) setWanted({ ...wanted, limit: wanted.limit + PAGE });
  };
  return { shown, jumpTo, loadOlder };
}
