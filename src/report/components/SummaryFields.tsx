import { MODALITY_RULES, SIDES, type EventType, type Side } from "@copaviva/core/model";
import { useState, type ReactElement } from "react";
import {
  listRosterInOrder,
  useChampionship,
  useChampionshipQuery,
  usePlayers,
} from "@/championship";
import { AppText, ChipGroup, Field, FormCard, ListRow, Sheet } from "@/components/ui";
import { useI18n } from "@/i18n";
import { triggerHaptic } from "@/lib/haptics";
import { AddPlayerButton } from "@/team";
import { addPoints, patchVersion, setEvents, type SectionProps } from "../draftEdits";
import { PlayerChoice } from "./EventEditor";
import { EventList } from "./EventList";
import { PlayerPad } from "./PlayerPad";

function GoalkeeperField({
  match,
  content,
  onChange,
  side,
}: SectionProps & { side: Side }): ReactElement {
  const { t } = useI18n();
  const players = usePlayers();
  const [isOpen, setIsOpen] = useState(false);
  const goalkeeperId = content.version[`${side}GoalkeeperId`];
  function handleChoice(playerId: string | null): void {
    onChange(patchVersion(content, { [`${side}GoalkeeperId`]: playerId }));
    setIsOpen(false);
  }
  return (
    <>
      <ListRow
        icon="hand-left-outline"
        title={t("team.goalkeeper")}
        subtitle={players.find(({ id }) => id === goalkeeperId)?.name ?? t("report.notListed")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={match.teams[side]?.name ?? ""} onClose={() => setIsOpen(false)}>
        <PlayerChoice
          label={t("team.goalkeeper")}
          emptyLabel={t("report.notListed")}
          players={listRosterInOrder(players, match.teams[side]?.id)}
          value={goalkeeperId}
          onChange={handleChoice}
        />
      </Sheet>
    </>
  );
}

/** With `confirmingSide`, only that side's goals and goalkeeper can be edited. */
export function SummaryFields({
  confirmingSide,
  ...props
}: SectionProps & { confirmingSide: Side | null }): ReactElement | null {
  const { match, content, onChange } = props;
  const { t } = useI18n();
  const rules = MODALITY_RULES[useChampionship().modality];
  const players = usePlayers();
  const suspensions = useChampionshipQuery("getSuspensions").data?.suspensions ?? [];
  const [side, setSide] = useState(match.ownSide ?? "home");
  const team = match.teams[side];
  if (rules.eventTypes.length === 0 || !team) return null;
  const { events } = content.version;

  function addEvent(playerId: string | null, type: EventType, count: number): void {
    triggerHaptic();
    const event = { type, side, playerId, count, assistPlayerId: null, minute: null };
    onChange(
      setEvents(
        content,
        rules.scoreUnit === "points" ? addPoints(events, event) : [...events, event],
      ),
    );
  }

  return (
    <FormCard>
      <Field label={t("report.summary")}>
        {!confirmingSide && (
          <ChipGroup
            label={t("report.summary")}
            options={SIDES}
            getLabel={(option) => match.teams[option]?.name ?? ""}
            value={side}
            onChange={setSide}
          />
        )}
        <AppText variant="caption" color="muted">
          {t(`report.${rules.scoreUnit}PadHint`)}
          {!confirmingSide &&
            rules.eventTypes.includes("own_goal") &&
            ` ${t("report.ownGoalHint")}`}
        </AppText>
        {[...listRosterInOrder(players, team.id), ...(rules.hasScorers ? [null] : [])].map(
          (player) => (
            <PlayerPad
              key={player?.id ?? side}
              player={player}
              events={events.filter((event) => event.side === side)}
              eventTypes={confirmingSide ? ["goal"] : rules.eventTypes}
              isSuspended={suspensions.some(
                ({ playerId, matchId }) => playerId === player?.id && matchId === match.id,
              )}
              onAdd={(type, count) => addEvent(player?.id ?? null, type, count)}
            />
          ),
        )}
        <AddPlayerButton teamId={team.id} />
        {rules.hasGoalkeepers && <GoalkeeperField {...props} side={side} />}
      </Field>
      <EventList
        {...props}
        isEditable={(event) =>
          !confirmingSide || (event.type === "goal" && event.side === confirmingSide)
        }
      />
    </FormCard>
  );
}
