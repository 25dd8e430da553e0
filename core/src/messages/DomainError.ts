import type { z } from "zod";
import type { Language } from "../model";
import { ERROR_CATALOG, type ErrorCode } from "./errorCatalog";
import { localizeText, type MessageParams } from "./localize";
import { describeIssue } from "./validationText";

export type ErrorDetails = {
  /** The path of the input field at fault. */
  field?: string;
  /** The matches that a correction would reset. */
  matches?: { id: string; name: string }[];
};

export type ErrorBody = ErrorDetails & { code: ErrorCode; message: string };

/** A refusal by the rules. The message is rendered later, in the caller's language. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly params: MessageParams;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, params: MessageParams = {}, details: ErrorDetails = {}) {
    super(code);
    this.code = code;
    this.status = ERROR_CATALOG[code].status;
    this.params = params;
    this.details = details;
  }

  toBody(language: Language): ErrorBody {
    const message = localizeText(ERROR_CATALOG[this.code].text, language, this.params);
    return { code: this.code, message, ...this.details };
  }
}

export class ValidationError extends DomainError {
  private readonly issue: z.core.$ZodIssue;

  constructor(issue: z.core.$ZodIssue) {
    const field = issue.path.join(".") || "body";
    super("invalid_input", { field }, { field });
    this.issue = issue;
  }

  override toBody(language: Language): ErrorBody {
    const body = super.toBody(language);
    return { ...body, message: `${body.message} ${describeIssue(this.issue, language)}` };
  }
}

/** Returns the refusal that `check` throws, so that a form can show it before submitting. */
export function captureDomainError(check: () => unknown): DomainError | null {
  try {
    check();
    return null;
  } catch (error) {
    if (error instanceof DomainError) return error;
    throw error;
  }
}
