import type { MatchEvent } from "@copaviva/core/model";
import { useState, type ReactElement } from "react";
import { listRosterInOrder, usePlayers } from "@/championship";
import { Field, IconButton, ListRow, Sheet } from "@/components/ui";
import { useI18n } from "@/i18n";
import { EventIcon, useEventDescriber } from "@/match";
import { setEvents, type SectionProps } from "../draftEdits";
import { EventEditor } from "./EventEditor";

export function EventList({
  match,
  content,
  onChange,
  isEditable,
}: SectionProps & { isEditable: (event: MatchEvent) => boolean }): ReactElement | null {
  const { t } = useI18n();
  const players = usePlayers();
  const describeEvent = useEventDescriber();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { events } = content.version;
  const editedEvent = editedIndex === null ? undefined : events[editedIndex];
  const closeEditor = (): void => setEditedIndex(null);
  if (events.length === 0) return null;

  return (
    <Field label={t("report.events")} hint={t("report.eventsHint")}>
      {events.map((event, index) => {
        const { title, detail } = describeEvent(event);
        return (
          <ListRow
            key={index}
            leading={<EventIcon type={event.type} />}
            title={title}
            onPress={isEditable(event) ? () => setEditedIndex(index) : undefined}
            subtitle={[
              match.teams[event.side]?.name,
              event.minute !== null && `${event.minute}′`,
              detail,
            ]
              .filter(Boolean)
              .join(" · ")}
            accessory={
              isEditable(event) && (
                <IconButton
                  icon="close"
                  color="muted"
                  label={t("common.removeItem", { name: title })}
                  onPress={() =>
                    onChange(
                      setEvents(
                        content,
                        events.filter((other) => other !== event),
                      ),
                    )
                  }
                />
              )
            }
          />
        );
      })}
      <Sheet
        isOpen={editedEvent !== undefined}
        title={editedEvent ? describeEvent(editedEvent).title : ""}
        onClose={closeEditor}
      >
        {editedEvent && (
          <EventEditor
            event={editedEvent}
            roster={listRosterInOrder(players, match.teams[editedEvent.side]?.id)}
            onDone={closeEditor}
            onChange={(changed) =>
              onChange(
                setEvents(
                  content,
                  events.map((event) => (event === editedEvent ? changed : event)),
                ),
              )
            }
          />
        )}
      </Sheet>
    </Field>
  );
}
