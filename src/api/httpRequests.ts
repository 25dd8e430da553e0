import {
  API_PREFIX,
  ApiError,
  ConnectionError,
  getRoute,
  splitInput,
  type Api,
  type RouteOutput,
} from "@copaviva/core/contract";
import type { ErrorBody } from "@copaviva/core/messages";
import { AxiosError, create, isAxiosError } from "axios";

export const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;
const HEALTH_TIMEOUT_MS = 5000;

function toFormData(fields: Record<string, unknown>): FormData {
  const formData = new FormData();
  // React Native's FormData accepts a { uri, name, type } object where the DOM types expect a Blob.
  for (const [name, value] of Object.entries(fields)) formData.append(name, value as Blob);
  return formData;
}

/** An answer without the API's error body came from a proxy or a captive portal, not from the server. */
function toRequestError(error: unknown): unknown {
  if (error instanceof SyntaxError) return new ConnectionError("unreachable");
  if (
    !isAxiosError<{ error?: ErrorBody } | undefined>(error) ||
    error.code === AxiosError.ERR_CANCELED
  )
    return error;
  const { response } = error;
  if (response?.data?.error?.code) return new ApiError(response.status, response.data.error);
  return new ConnectionError(error.code === AxiosError.ETIMEDOUT ? "timeout" : "unreachable");
}

/** The request half of the HTTP client. It imports nothing from React Native, so tools can use it. */
export function createHttpRequests(baseUrl: string): Omit<Api, "subscribe"> {
  const http = create({
    baseURL: baseUrl,
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });
  return {
    baseUrl,

    async request(name, input, { token, language, signal, onUploadProgress }) {
      const { method, upload, contentType } = getRoute(name);
      const { path, fields } = splitInput(name, input);
      try {
        const response = await http.request<RouteOutput<typeof name>>({
          method,
          signal,
          url: API_PREFIX + path,
          ...(method === "GET"
            ? { params: fields }
            : { data: upload ? toFormData(fields) : fields }),
          headers: {
            "Accept-Language": language,
            ...(token && { Authorization: `Bearer ${token}` }),
            ...(upload && { "Content-Type": "multipart/form-data" }),
          },
          // A route that serves a file still answers errors in JSON.
          transformResponse: (text: string, _headers, status) =>
            status === 204 || (contentType && status === 200) ? text : JSON.parse(text),
          timeout: upload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
          onUploadProgress: onUploadProgress && (({ progress = 0 }) => onUploadProgress(progress)),
        });
        return response.data;
      } catch (error) {
        throw toRequestError(error);
      }
    },

    checkHealth() {
      return http.get("/healthz", { timeout: HEALTH_TIMEOUT_MS, responseType: "json" }).then(
        () => true,
        () => false,
      );
    },
  };
}
