import { getRoute, ROUTE_NAMES, splitInput } from "@copaviva/core/contract";
import fc from "fast-check";
import { fetchApi, setUpLocalServer } from "../support/api";
import { createRouteFixture, type RouteFixture } from "../support/routeFixture";

const server = setUpLocalServer();

const AWKWARD_VALUES = [
  null,
  "",
  " ",
  "\0",
  "a\0b",
  "\ud800",
  "'; --",
  "%",
  "__proto__",
  "x".repeat(2000),
  -1,
  0,
  1.5,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  1e-320,
  true,
  [],
  [null],
  [[]],
  [{}],
  {},
  "0000-01-01",
  "2199-12-31",
  "9999-12-31T23:59:59-23:00",
  "00000000-0000-0000-0000-000000000000",
];

let sharedFixture: RouteFixture;
beforeAll(async () => {
  sharedFixture = await createRouteFixture(server);
});

test.each(ROUTE_NAMES.filter((name) => name !== "streamEvents"))(
  "%s never answers 500 to a malformed field",
  async (name) => {
    const { method } = getRoute(name);
    const fixture = method === "GET" ? sharedFixture : await createRouteFixture(server);
    const { token } = fixture.accounts[name === "submitReport" ? "homeCaptain" : "owner"];
    const validInput = await fixture.createInput(name);
    const fieldName = fc.constantFrom(...Object.keys(validInput), "unknownField");

    await fc.assert(
      fc.asyncProperty(
        fieldName,
        fc.oneof(
          { weight: 3, arbitrary: fc.constantFrom<unknown>(...AWKWARD_VALUES) },
          fc.jsonValue({ maxDepth: 2 }),
        ),
        async (field, value) => {
          const isPathParam = getRoute(name).path.includes(`:${field}`);
          const { path, fields } = splitInput(name, {
            ...validInput,
            id: crypto.randomUUID(),
            [field]: isPathParam ? JSON.stringify(value) : value,
          });
          const query = new URLSearchParams(
            Object.entries(fields).map(([key, text]) => [
              key,
              typeof text === "string" ? text : (JSON.stringify(text) ?? ""),
            ]),
          );
          const response = await fetchApi(server, method === "GET" ? `${path}?${query}` : path, {
            method,
            token,
            body: method === "GET" ? undefined : JSON.stringify(fields),
          });
          await response.arrayBuffer();
          expect(response.status).toBeLessThan(500);
        },
      ),
      { numRuns: 12 * (Object.keys(validInput).length + 1) },
    );
  },
);

test.each(["{", "null", "[]", '"text"', "\0"])(
  "the body %j is refused on every route that reads one",
  async (body) => {
    for (const name of ROUTE_NAMES.filter(
      (candidate) => getRoute(candidate).method !== "GET" && getRoute(candidate).input,
    )) {
      const { path } = splitInput(name, await sharedFixture.createInput(name));
      const response = await fetchApi(server, path, {
        method: getRoute(name).method,
        token: sharedFixture.accounts.owner.token,
        body,
      });
      expect([name, response.status]).toEqual([name, 422]);
    }
  },
);

test.each([
  "/championships/%ZZ/events",
  "/championships/1/events",
  "/invites/%00",
  "/no-such-route",
])("the path %s is a 404", async (path) => {
  expect((await fetchApi(server, path)).status).toBe(404);
});
