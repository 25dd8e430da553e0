import type { ReactElement } from "react";
import { UnknownPageScreen } from "@/shell";

export default function UnknownPage(): ReactElement {
  return <UnknownPageScreen />;
}
