import { removeInvisibleCharacters, toNameKey } from "../lib";
import { DomainError, type ErrorCode } from "../messages";
import type { FormAnswers, FormField } from "../model";

type RawAnswer = string | number | null | undefined;

const PLAIN_NUMBER = /^[+-]?(\d+|\d*[.,]\d+)$/;
const GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?$/;
const PHONE_SEPARATORS = /[\s()./\u2010-\u2015-]/g;

function createAnswerError(code: ErrorCode, field: FormField, value: string): DomainError {
  return new DomainError(code, { label: field.label, value }, { field: `formAnswers.${field.id}` });
}

function parseNumber(field: FormField, text: string): number {
  const compactText = text.replace(/\s/g, "");
  const groupSeparator = GROUPED_NUMBER.exec(compactText)?.[1];
  const isPlain = PLAIN_NUMBER.test(compactText);
  if (isPlain && groupSeparator) throw createAnswerError("answer_ambiguous_number", field, text);
  const value = Number(
    (groupSeparator ? compactText.split(groupSeparator).join("") : compactText).replace(",", "."),
  );
  if (!(isPlain || groupSeparator) || !Number.isFinite(value))
    throw createAnswerError("answer_not_number", field, text);
  return value;
}

/** Returns the answer in its stored form, or null for a blank optional one. */
export function parseFormAnswer(field: FormField, answer: RawAnswer): string | number | null {
  const text = removeInvisibleCharacters(String(answer ?? "")).trim();
  if (text === "") {
    if (field.required) throw createAnswerError("answer_required", field, text);
    return null;
  }
  switch (field.type) {
    case "text":
      return text;
    case "number":
      return typeof answer === "number" ? answer : parseNumber(field, text);
    case "phone": {
      const phoneNumber = text.replace(PHONE_SEPARATORS, "");
      if (!/^\+?\d{8,15}$/.test(phoneNumber))
        throw createAnswerError("answer_not_phone", field, text);
      return phoneNumber;
    }
    case "choice": {
      const option = field.options.includes(text)
        ? text
        : field.options.find((candidate) => toNameKey(candidate) === toNameKey(text));
      if (option === undefined) throw createAnswerError("answer_not_option", field, text);
      return option;
    }
  }
}

export function parseFormAnswers(
  fields: readonly FormField[],
  rawAnswers: Record<string, RawAnswer>,
): FormAnswers {
  const answers: FormAnswers = {};
  for (const field of fields) {
    const answer = parseFormAnswer(field, rawAnswers[field.id]);
    if (answer !== null) answers[field.id] = answer;
  }
  return answers;
}
