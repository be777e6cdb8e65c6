import { toInstant } from "@fieldplan/domain";
import { useEffect, useState } from "react";

const TICK_MS = 60_000;

/** The present instant, renewed every minute. */
export default function useNow() {
  const [now, setNow] = useState(() => toInstant(Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setNow(toInstant(Date.now())), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
