import type { DashboardEntry } from "@copaviva/core/contract";
import { router, type Href } from "expo-router";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import { getAdminHref, getMatchHref } from "@/championship";
import { ListRow, RowGroup, Section, type IconName } from "@/components/ui";
import { useI18n } from "@/i18n";

type Task = { icon: IconName; title: string; subtitle: string; href: Href };

function listTasks(entry: DashboardEntry, t: TFunction): Task[] {
  const confirmations = entry.matchesToConfirm.map((match): Task => ({
    icon: "help-circle",
    title: t("home.confirmResult"),
    subtitle: `${match.homeTeam?.name} × ${match.awayTeam?.name}`,
    href: getMatchHref(entry.id, match.id),
  }));
  const staffQueues = [
    { icon: "flag", key: "home.disputes", count: entry.disputeCount, href: getAdminHref(entry.id) },
    {
      icon: "person-add",
      key: "home.requests",
      count: entry.pendingRequestCount,
      href: getAdminHref(entry.id, "teams"),
    },
    {
      icon: "hourglass",
      key: "home.unconfirmed",
      count: entry.unconfirmedCount,
      href: getAdminHref(entry.id),
    },
  ] as const;
  return [
    ...confirmations,
    ...staffQueues
      .filter(({ count }) => count > 0)
      .map(({ icon, key, count, href }) => ({
        icon,
        href,
        title: t(key, { count }),
        subtitle: entry.name,
      })),
  ];
}

export function TaskSection({ entries }: { entries: DashboardEntry[] }): ReactElement | null {
  const { t } = useI18n();
  const tasks = entries.flatMap((entry) => listTasks(entry, t));
  if (tasks.length === 0) return null;
  return (
    <Section title={t("home.needsYou")}>
      <RowGroup>
        {tasks.map(({ href, ...row }, index) => (
          <ListRow key={index} {...row} onPress={() => router.push(href)} />
        ))}
      </RowGroup>
    </Section>
  );
}
