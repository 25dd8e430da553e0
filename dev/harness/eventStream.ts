import { get } from "node:http";
import { API_PREFIX, splitInput } from "@copaviva/core/contract";

/** Resolves after the first event, to the function that closes the stream. */
export function openEventStream(
  baseUrl: string,
  championshipId: string,
  onVersion: (version: number) => void,
): Promise<() => void> {
  return new Promise((resolve, reject) => {
    const request = get(
      baseUrl + API_PREFIX + splitInput("streamEvents", { championshipId }).path,
      { agent: false },
      (response) => {
        response.on("data", (chunk: Buffer) => {
          for (const [, version] of chunk.toString().matchAll(/"version":(\d+)/g)) {
            onVersion(Number(version));
            resolve(() => request.destroy());
          }
        });
      },
    );
    request.on("error", reject);
  });
}
