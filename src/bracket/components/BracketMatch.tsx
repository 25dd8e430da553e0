import type { BracketNode } from "@copaviva/core/contract";
import { SIDES } from "@copaviva/core/model";
import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useChampionship, useChampionshipNavigation } from "@/championship";
import { AppText, Crest } from "@/components/ui";
import { useI18n } from "@/i18n";
import { describeSlot } from "../describeSlot";

export function BracketMatch({ node }: { node: BracketNode }): ReactElement {
  const translation = useI18n();
  const championship = useChampionship();
  const { openMatch, openTeam } = useChampionshipNavigation();

  function handlePress(): void {
    if (node.match) openMatch(node.match.id);
    else if (node.home.type === "team") openTeam(node.home.teamId);
  }

  return (
    <Pressable
      testID="bracket-node"
      role="button"
      onPress={handlePress}
      className="rounded-2xl border border-line bg-card active:opacity-70"
    >
      {SIDES.map((side) => {
        const { team, name, score, isDimmed } = describeSlot(championship, node, side, translation);
        return (
          <View
            key={side}
            className={clsx(
              "h-11 flex-row items-center gap-2 px-2.5",
              side === "away" && "border-t border-line",
            )}
          >
            <Crest subject={team} size={22} />
            <AppText
              variant={isDimmed ? "caption" : "tag"}
              color={isDimmed ? "muted" : "ink"}
              numberOfLines={2}
              allowFontScaling={false}
              className="flex-1"
            >
              {name}
            </AppText>
            <AppText
              variant="strong"
              color={isDimmed ? "muted" : "action"}
              maxFontSizeMultiplier={1.2}
            >
              {score}
            </AppText>
          </View>
        );
      })}
    </Pressable>
  );
}
