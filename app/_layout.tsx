import type { ReactElement } from "react";
import { RootNavigator } from "@/shell";

export default function RootLayout(): ReactElement {
  return <RootNavigator />;
}
