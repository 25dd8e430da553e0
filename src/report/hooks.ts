import { captureDomainError } from "@copaviva/core/messages";
import { MODALITY_RULES, type ResultVersion, type Side } from "@copaviva/core/model";
import { validateVersion, type SideRoster } from "@copaviva/core/results";
import { getErrorMessage } from "@/api";
import { useChampionship, usePlayers } from "@/championship";
import { useI18n } from "@/i18n";
import type { LoadedMatch } from "@/match";

/** `isDeferred` marks a problem that an untouched form already has, so it waits for a send. */
type VersionProblem = { message: string; isDeferred: boolean };

/** Applies the server's own checks, so that a mismatch shows before sending. */
export function useVersionProblem(
  match: LoadedMatch,
  version: ResultVersion,
): VersionProblem | null {
  const { t } = useI18n();
  const { modality } = useChampionship();
  const players = usePlayers();
  const getRoster = (side: Side): SideRoster => ({
    teamName: match.teams[side]?.name ?? "",
    playerIds: new Set(
      players.filter(({ teamId }) => teamId === match.teams[side]?.id).map(({ id }) => id),
    ),
  });
  const error = captureDomainError(() =>
    validateVersion(version, {
      modality,
      stage: match.stage,
      rosters: { home: getRoster("home"), away: getRoster("away") },
    }),
  );
  if (!error) return null;
  const lacksShootout = error.code === "shootout_required";
  const isTieBreak = lacksShootout && MODALITY_RULES[modality].scoreUnit !== "goals";
  return {
    message: isTieBreak ? t("report.tieBreakRequired") : getErrorMessage(error),
    isDeferred: lacksShootout,
  };
}
