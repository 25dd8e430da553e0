import { useEffect, type ReactElement } from "react";
import { settleDeferredAction, SignInScreen } from "@/auth";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function SignInPage(): ReactElement {
  useEffect(() => settleDeferredAction, []);
  return <SignInScreen />;
}
