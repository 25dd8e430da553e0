import { getBracketSize, getGroupLabel } from "@copaviva/core/bracket";
import type { ChampionshipView } from "@copaviva/core/contract";
import {
  countMatches,
  createRandomDraw,
  validateTeamCount,
  type Draw,
} from "@copaviva/core/fixtures";
import { compareText, groupBy } from "@copaviva/core/lib";
import { captureDomainError, formatGroup, TERMS } from "@copaviva/core/messages";
import { useState, type ReactElement } from "react";
import { getErrorMessage, useApiMutation } from "@/api";
import {
  findTeam,
  getAdminHref,
  useChampionship,
  useChampionshipNavigation,
  useRedrawConfirmation,
} from "@/championship";
import {
  AppText,
  Badge,
  Button,
  Crest,
  EmptyMessage,
  Icon,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  SubmitButton,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { goBack } from "@/lib/navigation";
import { describeFormat } from "@/wizard";

function drawTeams(championship: ChampionshipView): Draw {
  return createRandomDraw(
    championship,
    championship.teams.map(({ id }) => id),
    Math.random,
  );
}

/** The draw behind the existing fixtures, so that one swap does not disturb the rest. */
function getCurrentDraw({ teams }: ChampionshipView): Draw {
  const sortedTeams = [...teams].sort(
    (left, right) =>
      compareText(left.groupLabel ?? "", right.groupLabel ?? "") ||
      (left.seed ?? 0) - (right.seed ?? 0),
  );
  return [...groupBy(sortedTeams, (team) => team.groupLabel).values()].map((group) =>
    group.map(({ id }) => id),
  );
}

function DrawEditor({
  draw,
  onChange,
}: {
  draw: Draw;
  onChange: (draw: Draw) => void;
}): ReactElement[] {
  const { t, language } = useI18n();
  const championship = useChampionship();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  function handlePress(teamId: string): void {
    setSelectedId(selectedId === null ? teamId : null);
    if (selectedId === null) return;
    const replacements = { [teamId]: selectedId, [selectedId]: teamId };
    onChange(draw.map((group) => group.map((id) => replacements[id] ?? id)));
  }

  function describeOpponent(seeds: string[], seedIndex: number): string {
    const opponent = findTeam(championship, seeds[getBracketSize(seeds.length) - 1 - seedIndex]);
    return opponent ? `× ${opponent.name}` : TERMS.bye[language];
  }

  const isKnockout = championship.format === "knockout";
  const listTitle = t(isKnockout ? "admin.seeds" : "admin.teams");
  return draw.map((teamIds, groupIndex) => (
    <Section
      key={groupIndex}
      title={
        championship.format === "groups_knockout"
          ? formatGroup(getGroupLabel(groupIndex), language)
          : listTitle
      }
    >
      <RowGroup>
        {teamIds.map((teamId, index) => {
          const team = findTeam(championship, teamId);
          return (
            <ListRow
              key={teamId}
              title={team?.name ?? ""}
              subtitle={isKnockout ? describeOpponent(teamIds, index) : null}
              onPress={() => handlePress(teamId)}
              leading={
                <>
                  {isKnockout && (
                    <AppText variant="tag" color="muted" className="min-w-4">
                      {index + 1}
                    </AppText>
                  )}
                  <Crest subject={team} />
                </>
              }
              trailing={
                teamId === selectedId ? (
                  <Badge tint="action" label={t("admin.swapWith")} />
                ) : (
                  <Icon name="swap-vertical" color="muted" />
                )
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  ));
}

function DrawForm(): ReactElement {
  const { t, language } = useI18n();
  const championship = useChampionship();
  const { id: championshipId, teams, hasFixtures } = championship;
  const confirmRedraw = useRedrawConfirmation();
  const [draw, setDraw] = useState(() =>
    hasFixtures ? getCurrentDraw(championship) : drawTeams(championship),
  );
  const generation = useApiMutation("generateFixtures", {
    onSuccess: () => goBack(getAdminHref(championshipId)),
  });
  const totals = `${t("common.teamCount", { count: teams.length })}, ${t("common.matchCount", { count: countMatches(championship, teams.length) })}`;
  return (
    <Screen
      title={t("admin.draw")}
      footer={
        <SubmitButton
          mutation={generation}
          label={t("admin.generate")}
          onPress={() => confirmRedraw(() => generation.submit({ championshipId, groups: draw }))}
        />
      }
    >
      <ScrollBody>
        <Notice
          message={`${describeFormat(championship, t, language)}. ${totals}. ${t("admin.swapHint")}`}
        >
          <Button
            isCompact
            variant="secondary"
            icon="shuffle"
            label={t("admin.drawAgain")}
            onPress={() => setDraw(drawTeams(championship))}
          />
        </Notice>
        <DrawEditor draw={draw} onChange={setDraw} />
      </ScrollBody>
    </Screen>
  );
}

export function DrawScreen(): ReactElement {
  const { t } = useI18n();
  const championship = useChampionship();
  const { openAdmin } = useChampionshipNavigation();
  const { teams, hasStarted } = championship;
  const error = captureDomainError(() => validateTeamCount(championship, teams.length));
  // Keyed by the teams, because a draw is void once they change.
  if (!error && !hasStarted) return <DrawForm key={teams.map(({ id }) => id).join()} />;
  return (
    <Screen title={t("admin.draw")}>
      <EmptyMessage
        icon="shuffle"
        title={t("admin.cannotDraw")}
        message={error ? getErrorMessage(error) : t("admin.teamsLocked")}
        action={{ label: t("admin.teams"), onPress: () => openAdmin("teams") }}
      />
    </Screen>
  );
}
