import fc from "fast-check";
import { computeDistanceKm, listBoundingBoxes } from "../distance";

test.each([
  ["one degree of latitude", { lat: 0, lng: 0 }, { lat: 1, lng: 0 }, 111.2],
  ["across the antimeridian", { lat: 0, lng: 179.9 }, { lat: 0, lng: -179.9 }, 22.2],
  ["across the pole", { lat: 89.9, lng: 0 }, { lat: 89.9, lng: 180 }, 22.2],
])("distance %s", (_, from, to, expectedKm) => {
  expect(computeDistanceKm(from, to)).toBeCloseTo(expectedKm, 1);
});

test("the bounding boxes contain every point within the radius", () => {
  const generateDegrees = (limit: number) =>
    fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000);
  fc.assert(
    fc.property(
      generateDegrees(90),
      generateDegrees(180),
      generateDegrees(1),
      generateDegrees(20),
      (lat, lng, latOffset, lngOffset) => {
        const point = {
          lat: Math.max(-90, Math.min(90, lat + latOffset)),
          lng: ((lng + lngOffset + 540) % 360) - 180,
        };
        const boxes = listBoundingBoxes(
          { lat, lng },
          computeDistanceKm({ lat, lng }, point) + 0.001,
        );
        expect(
          boxes.some(
            (box) =>
              point.lat >= box.south &&
              point.lat <= box.north &&
              point.lng >= box.west &&
              point.lng <= box.east,
          ),
        ).toBe(true);
      },
    ),
    { numRuns: 1000 },
  );
});
