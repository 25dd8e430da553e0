import {
  ApiError,
  ConnectionError,
  type Api,
  type RequestOptions,
  type RouteInput,
  type RouteName,
  type RouteOutput,
} from "@copaviva/core/contract";
import { getLanguage } from "@/i18n";
import { probeServer, recordServerAnswer } from "./connection";
import { endSession, getSession } from "./session";

/** Every call of the app goes through here, with the current session and language. */
export async function sendRequest<Name extends RouteName>(
  api: Api,
  name: Name,
  input: RouteInput<Name>,
  options: Pick<RequestOptions, "signal" | "onUploadProgress"> = {},
): Promise<RouteOutput<Name>> {
  const token = getSession()?.token ?? null;
  try {
    const output = await api.request(name, input, { ...options, token, language: getLanguage() });
    recordServerAnswer();
    return output;
  } catch (error) {
    const status = error instanceof ApiError ? error.status : null;
    if (error instanceof ConnectionError || status === 503) void probeServer(api);
    // A late 401 for an earlier session must not end the current one.
    if (status === 401 && token === getSession()?.token) await endSession("expired");
    throw error;
  }
}
