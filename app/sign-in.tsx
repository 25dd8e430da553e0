import type { ReactElement } from "react";
import { SignInScreen } from "@/auth";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function SignInPage(): ReactElement {
  return <SignInScreen />;
}
