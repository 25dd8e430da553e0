import type { Coordinates } from "@copaviva/core/discovery";
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { useEffect, useState } from "react";

const POSITION_TIMEOUT_MS = 10_000;

/** About 100 m, which is all that a search by kilometres needs to reveal. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(3));
}

async function requestPosition(): Promise<Coordinates | null> {
  if (!(await requestForegroundPermissionsAsync()).granted) return null;
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
  return { lat: roundCoordinate(coords.latitude), lng: roundCoordinate(coords.longitude) };
}

/** `position` is undefined while locating, and null if permission is denied or no position arrives. */
export function useDevicePosition(): {
  position: Coordinates | null | undefined;
  locateAgain: () => void;
} {
  const [position, setPosition] = useState<Coordinates | null>();
  const [attemptCount, setAttemptCount] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setPosition((current) => current ?? null), POSITION_TIMEOUT_MS);
    requestPosition().then(setPosition, () => setPosition(null));
    return () => clearTimeout(timer);
  }, [attemptCount]);
  return {
    position,
    locateAgain() {
      setPosition(undefined);
      setAttemptCount(attemptCount + 1);
    },
  };
}
