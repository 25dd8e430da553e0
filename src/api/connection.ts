import type { Api } from "@copaviva/core/contract";
import { addEventListener, configure } from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { create } from "zustand";

type Connection = { isDeviceOnline: boolean; isServerReachable: boolean };

type ConnectionStatus = "online" | "offline" | "unreachable";

const RECOVERY_POLL_INTERVAL_MS = 3000;

const useConnection = create<Connection>(() => ({ isDeviceOnline: true, isServerReachable: true }));

function getStatus({ isDeviceOnline, isServerReachable }: Connection): ConnectionStatus {
  if (!isDeviceOnline) return "offline";
  return isServerReachable ? "online" : "unreachable";
}

export function useConnectionStatus(): ConnectionStatus {
  return useConnection(getStatus);
}

export function recordServerAnswer(): void {
  useConnection.setState({ isDeviceOnline: true, isServerReachable: true });
}

/** One failed request does not prove an outage, so the health check decides. */
export async function probeServer(api: Api): Promise<void> {
  if (await api.checkHealth()) recordServerAnswer();
  else useConnection.setState({ isServerReachable: false });
}

/** Returns the function that stops monitoring. */
export function monitorConnection(api: Api): () => void {
  // By default NetInfo probes a third-party host. Reachability is decided by probeServer instead.
  configure({ reachabilityUrl: `${api.baseUrl}/healthz`, reachabilityShouldRun: () => false });
  const stopNetInfo = addEventListener(({ isConnected }) =>
    useConnection.setState({ isDeviceOnline: isConnected !== false }),
  );
  const stopSync = useConnection.subscribe((connection) =>
    onlineManager.setOnline(getStatus(connection) === "online"),
  );
  const appState = AppState.addEventListener("change", (status) =>
    focusManager.setFocused(status !== "background"),
  );
  const recoveryTimer = setInterval(() => {
    if (getStatus(useConnection.getState()) !== "online" && focusManager.isFocused())
      void probeServer(api);
  }, RECOVERY_POLL_INTERVAL_MS);
  return () => {
    stopNetInfo();
    stopSync();
    appState.remove();
    clearInterval(recoveryTimer);
  };
}
