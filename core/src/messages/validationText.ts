import type { z } from "zod";
import type { Language } from "../model";
import { defineText, localizeText, type LocalizedText } from "./localize";

const TEXT = {
  required: defineText("This is required.", "Este campo é obrigatório."),
  invalid: defineText("This value isn't valid.", "Este valor não é válido."),
  wholeNumber: defineText("Enter a whole number.", "Informe um número inteiro."),
  minimumValue: defineText("The minimum is {{limit}}.", "O mínimo é {{limit}}."),
  maximumValue: defineText("The maximum is {{limit}}.", "O máximo é {{limit}}."),
  minimumItems: defineText("Add at least {{limit}}.", "Inclua pelo menos {{limit}}."),
  maximumLength: defineText(
    "Use at most {{limit}} characters.",
    "Use no máximo {{limit}} caracteres.",
  ),
};

const FORMAT_TEXT: Record<string, LocalizedText> = {
  email: defineText("Enter a valid email address.", "Informe um e-mail válido."),
  url: defineText(
    "Enter a web address, such as example.com.",
    "Informe um endereço da web, como exemplo.com.br.",
  ),
  datetime: defineText(
    "Use a date and time such as 2027-03-13T22:00:00-03:00.",
    "Use data e hora como 2027-03-13T22:00:00-03:00.",
  ),
};

/** One wording for schema violations, in forms and in API errors. */
export function describeIssue(
  issue: z.core.$ZodIssue | z.core.$ZodRawIssue,
  language: Language,
): string {
  switch (issue.code) {
    case "too_big":
      return localizeText(
        issue.origin === "string" ? TEXT.maximumLength : TEXT.maximumValue,
        language,
        { limit: Number(issue.maximum) },
      );
    case "too_small":
      if (issue.origin === "string") return TEXT.required[language];
      return localizeText(
        issue.origin === "array" ? TEXT.minimumItems : TEXT.minimumValue,
        language,
        { limit: Number(issue.minimum) },
      );
    case "invalid_type":
      if (issue.input === undefined) return TEXT.required[language];
      return (issue.expected === "int" ? TEXT.wholeNumber : TEXT.invalid)[language];
    case "invalid_format":
      return (FORMAT_TEXT[issue.format] ?? TEXT.invalid)[language];
    default:
      return TEXT.invalid[language];
  }
}
