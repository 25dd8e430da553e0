import { hashText } from "../random";
import { formatInstant, toInstant, toLocalDateTime } from "../time";

test("22:00 on Saturday in São Paulo is shown on Saturday", () => {
  expect(formatInstant("2027-03-14T01:00:00Z", "America/Sao_Paulo", "en")).toBe(
    "Sat, Mar 13 · 22:00",
  );
});

test("midnight is 00:00", () => {
  expect(toLocalDateTime("2027-03-14T03:00:00Z", "America/Sao_Paulo")).toEqual({
    date: "2027-03-14",
    time: "00:00",
  });
});

test.each([
  ["skipped", "2027-03-28", "2027-03-28T01:30:00.000Z"],
  ["repeated", "2027-10-31", "2027-10-31T00:30:00.000Z"],
])("a %s 01:30 in Lisbon resolves to one instant", (_, date, expected) => {
  expect(toInstant({ date, time: "01:30" }, "Europe/Lisbon")).toBe(expected);
});

test("the lot's hash is stable, since stored tables depend on it", () => {
  expect(hashText("copaviva")).toBe(2539386447);
});
