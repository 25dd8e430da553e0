import type { ReactElement } from "react";
import { HomeTabs } from "@/shell";

export default function HomeLayout(): ReactElement {
  return <HomeTabs />;
}
