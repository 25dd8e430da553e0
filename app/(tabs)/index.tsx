import type { ReactElement } from "react";
import { MyChampionshipsScreen } from "@/home";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function MyChampionshipsPage(): ReactElement {
  return <MyChampionshipsScreen />;
}
