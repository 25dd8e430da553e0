/** "teams" reads teams, with or without players; "roster" reads the players of one team. */
export type ImportMode = "teams" | "roster";

/** `lineNumber` is 1-based, in the original text. */
export type SourceLine = { lineNumber: number; text: string };

export type SourceRow = SourceLine & { cells: string[] };

/** What one line says, before validation. */
export type ImportRecord = SourceLine & {
  teamName?: string;
  playerName?: string;
  number?: string;
  isGoalkeeper?: boolean;
};

export type ImportProblem = SourceLine & {
  cause:
    | "title"
    | "total"
    | "duplicate"
    | "missing_name"
    | "missing_team"
    | "invalid_name"
    | "invalid_number"
    | "encoding"
    | "unknown_columns";
};

export type ParsedLine = ImportRecord | ImportProblem;
