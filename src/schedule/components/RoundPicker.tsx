import { formatRound } from "@copaviva/core/messages";
import type { Round } from "@copaviva/core/schedule";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Chip, ChipGroup, IconButton, Sheet } from "@/components/ui";
import { useI18n } from "@/i18n";

type Props = { rounds: Round[]; round: Round; onChange: (roundKey: string) => void };

export function RoundPicker({ rounds, round, onChange }: Props): ReactElement {
  const { t, language } = useI18n();
  const [isOpen, setIsOpen] = useState(false);
  const index = rounds.indexOf(round);

  function selectRound(selected: Round | undefined): void {
    setIsOpen(false);
    if (selected) onChange(selected.key);
  }

  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        variant="filled"
        icon="chevron-back"
        label={t("schedule.previousRound")}
        disabled={index === 0}
        onPress={() => selectRound(rounds[index - 1])}
      />
      <View className="flex-1">
        <Chip
          icon="chevron-down"
          label={formatRound(round, language)}
          onPress={() => setIsOpen(true)}
        />
      </View>
      <IconButton
        variant="filled"
        icon="chevron-forward"
        label={t("schedule.nextRound")}
        disabled={index === rounds.length - 1}
        onPress={() => selectRound(rounds[index + 1])}
      />
      <Sheet isOpen={isOpen} title={t("schedule.chooseRound")} onClose={() => setIsOpen(false)}>
        <ChipGroup
          label={t("schedule.chooseRound")}
          options={rounds}
          getLabel={(option) => formatRound(option, language)}
          value={round}
          onChange={selectRound}
        />
      </Sheet>
    </View>
  );
}
