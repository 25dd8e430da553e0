import {
  ApiError,
  type PlayerView,
  type RouteInput,
  type RouteName,
  type RouteOutput,
  type UploadFile,
} from "@copaviva/core/contract";
import type { SharedViewName } from "@copaviva/core/operations";
import type { UseQueryResult } from "@tanstack/react-query";
import {
  reportError,
  useApiMutation,
  useApiQuery,
  type ApiMutation,
  type MutationOptions,
} from "@/api";
import { requestConfirmation, type MenuItem } from "@/components/ui";
import { i18n, useI18n } from "@/i18n";
import { pickLogo } from "@/lib/images";
import { useChampionship } from "./context";

type ListName = SharedViewName | "listTeams" | "listModerators";

/** Reads one of the current championship's lists, and keeps it for offline use. */
export function useChampionshipQuery<Name extends ListName>(
  name: Name,
): UseQueryResult<RouteOutput<Name>> {
  const { id } = useChampionship();
  return useApiQuery(name, { championshipId: id } as RouteInput<Name>, { scope: id });
}

const NO_PLAYERS: PlayerView[] = [];

/** Empty until loaded. Includes removed players, whom old reports may name. */
export function usePlayers(): PlayerView[] {
  return useChampionshipQuery("listPlayers").data?.items ?? NO_PLAYERS;
}

function listResetMatches(error: Error | null): { name: string }[] | undefined {
  return error instanceof ApiError ? error.body.matches : undefined;
}

type CorrectionName = Extract<
  RouteName,
  "submitReport" | "addAdjustment" | "removeAdjustment" | "withdrawTeam" | "updateChampionship"
>;

/** For writes that can change who advances: shows the matches that would be reset, then resends. */
export function useCorrectionMutation<Name extends CorrectionName>(
  name: Name,
  onSuccess?: MutationOptions<Name>["onSuccess"],
): ApiMutation<Name> {
  const { t } = useI18n();
  const mutation = useApiMutation(name, {
    onSuccess,
    onError(error, resubmit) {
      const matches = listResetMatches(error);
      if (!matches) return;
      requestConfirmation({
        title: t("championship.correctionTitle"),
        message: [
          t("championship.correctionMessage"),
          ...matches.map((match) => `• ${match.name}`),
        ].join("\n"),
        confirmLabel: t("championship.correctionConfirm"),
        onConfirm: () => resubmit({ resetLater: true }),
      });
    },
  });
  return { ...mutation, error: listResetMatches(mutation.error) ? null : mutation.error };
}

/** Returns a function that runs an action, first saying what is lost if it would redraw the fixtures. */
export function useRedrawConfirmation(): (action: () => void) => void {
  const { t } = useI18n();
  const { hasFixtures, hasStarted } = useChampionship();
  return (onConfirm) => {
    if (!hasFixtures || hasStarted) onConfirm();
    else
      requestConfirmation({
        title: t("championship.redrawTitle"),
        message: t("championship.redrawMessage"),
        confirmLabel: t("championship.redrawConfirm"),
        onConfirm,
      });
  };
}

export function createLogoMenuItems(
  logoUrl: string | null,
  setLogo: (file: UploadFile) => void,
  removeLogo?: () => void,
): (MenuItem | false)[] {
  const chooseLogo = (): void => void pickLogo().then((file) => file && setLogo(file), reportError);
  return [
    {
      icon: "image-outline",
      title: i18n.t(logoUrl ? "common.changeLogo" : "common.addLogo"),
      needsConnection: true,
      onPress: chooseLogo,
    },
    logoUrl !== null &&
      removeLogo !== undefined && {
        icon: "close-circle-outline",
        title: i18n.t("common.removeLogo"),
        needsConnection: true,
        onPress: removeLogo,
      },
  ];
}
