export type Coordinates = { lat: number; lng: number };

const EARTH_RADIUS_KM = 6371.0088;

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const computeHaversine = (degrees: number): number =>
    Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const latitudeFactor =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine =
    computeHaversine(to.lat - from.lat) + latitudeFactor * computeHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export type BoundingBox = { south: number; north: number; west: number; east: number };

/** Boxes that cover the circle: two where it crosses the antimeridian, all longitudes at a pole. */
export function listBoundingBoxes({ lat, lng }: Coordinates, radiusKm: number): BoundingBox[] {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const south = lat - angle / RADIANS_PER_DEGREE;
  const north = lat + angle / RADIANS_PER_DEGREE;
  if (south <= -90 || north >= 90) return [{ south, north, west: -180, east: 180 }];
  const halfWidth =
    Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return [-360, 0, 360]
    .map((offset) => ({
      south,
      north,
      west: lng - halfWidth + offset,
      east: lng + halfWidth + offset,
    }))
    .filter(({ west, east }) => east >= -180 && west <= 180);
}
