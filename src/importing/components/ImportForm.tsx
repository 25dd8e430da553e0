import type { PlayerInput } from "@copaviva/core/contract";
import {
  parseImport,
  type ImportedTeam,
  type ImportMode,
  type ImportProblem,
} from "@copaviva/core/importing";
import { sumBy } from "@copaviva/core/lib";
import { TERMS } from "@copaviva/core/messages";
import { useDeferredValue, type ReactElement } from "react";
import { reportError, type MutationState } from "@/api";
import {
  AppText,
  Badge,
  Button,
  Card,
  Crest,
  FormBody,
  FormCard,
  ListRow,
  RowGroup,
  Screen,
  Section,
  SubmitButton,
  TextField,
} from "@/components/ui";
import { useI18n } from "@/i18n";
import { pickTextFile } from "@/lib/files";

function ProblemList({ problems }: { problems: ImportProblem[] }): ReactElement {
  const { t } = useI18n();
  return (
    <Section title={t("importing.skipped")}>
      <Card>
        {problems.map(({ lineNumber, text, cause }, index) => (
          <AppText key={index}>
            {t("importing.line", { lineNumber, text })}{" "}
            <AppText color="action">{t(`importing.${cause}`)}</AppText>
          </AppText>
        ))}
      </Card>
    </Section>
  );
}

type Props = {
  mode: ImportMode;
  text: string;
  onChangeText: (text: string) => void;
  mutation: MutationState;
  onSave: (teams: ImportedTeam[]) => void;
  /** Whether the championship already has this team, or the roster this player. */
  isExisting: (entry: PlayerInput) => boolean;
};

function Preview({
  mode,
  teams,
  isExisting,
}: Pick<Props, "mode" | "isExisting"> & { teams: ImportedTeam[] }): ReactElement {
  const { t, language } = useI18n();
  const formatPlayer = ({ name, number, isGoalkeeper }: PlayerInput): string =>
    [number?.toString(), name, isGoalkeeper && `(${TERMS.goalkeeperShort[language]})`]
      .filter(Boolean)
      .join(" ");
  const renderStatus = (entry: PlayerInput): ReactElement | false =>
    isExisting(entry) && <Badge label={t("importing.existing")} />;
  return (
    <Section title={t("importing.preview")}>
      <RowGroup>
        {mode === "teams"
          ? teams.map((team) => (
              <ListRow
                key={team.name}
                title={team.name}
                subtitle={team.players.map(formatPlayer).join(", ")}
                leading={<Crest subject={team} />}
                trailing={renderStatus(team)}
              />
            ))
          : teams[0]?.players.map((player, index) => (
              <ListRow
                key={index}
                icon="person-outline"
                title={formatPlayer(player)}
                trailing={renderStatus(player)}
              />
            ))}
      </RowGroup>
    </Section>
  );
}

export function ImportForm({
  mode,
  text,
  onChangeText,
  mutation,
  onSave,
  isExisting,
}: Props): ReactElement {
  const { t } = useI18n();
  const parsedText = useDeferredValue(text);
  const { teams, problems } = parseImport(parsedText, mode);
  const hasNoNames = parsedText.trim() !== "" && teams.length === 0;
  const playerCount = sumBy(teams, (team) => team.players.length);
  const counts = [
    mode === "teams" && t("common.teamCount", { count: teams.length }),
    playerCount > 0 && t("common.playerCount", { count: playerCount }),
  ]
    .filter(Boolean)
    .join(", ");
  const openFile = (): void =>
    void pickTextFile().then((content) => content !== null && onChangeText(content), reportError);
  return (
    <Screen
      title={t(`importing.${mode}Title`)}
      footer={
        <SubmitButton
          mutation={mutation}
          disabled={teams.length === 0}
          label={teams.length > 0 ? t("importing.save", { counts }) : t("common.save")}
          onPress={() => onSave(teams)}
        />
      }
    >
      <FormBody>
        <FormCard>
          <TextField
            multiline
            autoCorrect={false}
            label={t(`importing.${mode}Label`)}
            hint={t(`importing.${mode}Hint`)}
            error={hasNoNames ? t("importing.noNames") : undefined}
            value={text}
            onChangeText={onChangeText}
          />
          <Button
            isCompact
            variant="dashed"
            icon="document-outline"
            label={t("importing.openFile")}
            onPress={openFile}
          />
        </FormCard>
        {problems.length > 0 && <ProblemList problems={problems} />}
        {teams.length > 0 && <Preview mode={mode} teams={teams} isExisting={isExisting} />}
      </FormBody>
    </Screen>
  );
}
