import { createContext, useContext } from "react";

export const ReplicaContext = createContext(null);

export default function useReplica() {
  return useContext(ReplicaContext);
}
