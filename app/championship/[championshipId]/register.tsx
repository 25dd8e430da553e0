import type { ReactElement } from "react";
import { SignInGate } from "@/auth";
import { ChampionshipScope } from "@/championship";
import { OpenRegistrationScreen } from "@/registration";

export { CrashScreen as ErrorBoundary } from "@/shell";

export default function OpenRegistrationPage(): ReactElement {
  return (
    <SignInGate>
      <ChampionshipScope>
        <OpenRegistrationScreen />
      </ChampionshipScope>
    </SignInGate>
  );
}
