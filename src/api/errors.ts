import { ApiError, ConnectionError } from "@copaviva/core/contract";
import { DomainError } from "@copaviva/core/messages";
import { getLanguage, i18n } from "@/i18n";
import { showToast } from "@/lib/toast";

export function isNotFound(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

/** False for a refusal, which would only be repeated. */
export function isRetryable(error: unknown): boolean {
  return (
    error instanceof ConnectionError ||
    (error instanceof ApiError && (error.status >= 500 || error.status === 429))
  );
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof DomainError) return error.toBody(getLanguage()).message;
  return i18n.t(
    error instanceof ConnectionError ? `connection.${error.reason}Error` : "common.unexpectedError",
  );
}

export function reportError(error: unknown, retry?: () => void): void {
  const action =
    retry && isRetryable(error) ? { label: i18n.t("common.retry"), onPress: retry } : undefined;
  showToast(getErrorMessage(error), { isError: true, action });
}
