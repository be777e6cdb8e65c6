import axios from "axios";
import { io } from "socket.io-client";
import { ReplicaError } from "../replicaError.js";

const REQUEST_TIMEOUT_MS = 45_000;

/** Only an answer in our own format counts. A hotel's Wi-Fi page, whatever its status, is being offline. */
function errorOf({ code, response }) {
  const { code: ourCode, message, field } = response?.data?.error ?? {};
  const { status } = response ?? {};
  if (typeof ourCode === "string" && typeof message === "string")
    return new ReplicaError(ourCode, message, { status, field, body: response.data });
  return new ReplicaError("offline", "The server cannot be reached.", {
    status,
    timedOut: code === "ECONNABORTED" || code === "ETIMEDOUT",
  });
}

/** The link to one server. `httpOptions` and `openSocket` let tests reach one without a network. */
export function createTransport(serverUrl, { httpOptions, openSocket = io } = {}) {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { "Cache-Control": "no-store" },
    ...httpOptions,
  });
  return {
    /** Takes axios's options, a `token`, and `isValid(body)` to tell our server's success from a stranger's. */
    async request({ token, headers, isValid, ...options }) {
      const response = await http
        .request({ ...options, headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) } })
        .catch((error) => Promise.reject(errorOf(error)));
      const isPage = /html/.test(response.headers["content-type"] ?? "");
      if (isPage || (isValid && !isValid(response.data))) throw errorOf({});
      return response.data;
    },

    connect: (token) =>
      openSocket(serverUrl, {
        transports: ["websocket"],
        auth: { token },
        forceNew: true,
        reconnectionDelay: 1000,
        reconnectionDelayMax: 8000,
      }),
  };
}
