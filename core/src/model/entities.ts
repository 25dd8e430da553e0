import type {
  ChampionshipStatus,
  EventType,
  Format,
  FormFieldType,
  Language,
  LinkKind,
  MatchStatus,
  Modality,
  Outcome,
  Plan,
  RegistrationMode,
  ReportKind,
  ReportSide,
  Side,
  Stage,
  TeamStatus,
  TieBreaker,
  WithdrawalPolicy,
} from "./enums";

// Every timestamp is an ISO 8601 string in UTC, so string order is time order.

export type User = {
  id: string;
  email: string;
  displayName: string;
  city: string | null;
  lat: number | null;
  lng: number | null;
  language: Language;
  emailReminders: boolean;
  verified: boolean;
  verificationRequestedAt: string | null;
  plan: Plan;
  planExpiresAt: string | null;
};

export type StoredImage = {
  path: string;
  thumbnailPath: string;
  width: number;
  height: number;
  uploadedBy: string;
};

export type FormField = {
  id: string;
  label: string;
  type: FormFieldType;
  options: string[];
  required: boolean;
};

export type FormAnswers = Record<string, string | number>;

export type FormatSettings = {
  format: Format;
  homeAway: boolean;
  groupCount: number | null;
  advancePerGroup: number | null;
  bestNextPlaced: number;
  thirdPlace: boolean;
};

export type Championship = FormatSettings & {
  id: string;
  ownerId: string;
  name: string;
  modality: Modality;
  city: string;
  lat: number;
  lng: number;
  timeZone: string;
  pointsWin: number;
  pointsDraw: number;
  pointsLoss: number;
  tieBreakers: TieBreaker[];
  walkoverScore: number;
  suspensionsEnabled: boolean;
  yellowCardLimit: number;
  matchMinutes: number;
  registration: RegistrationMode;
  membersOnly: boolean;
  formFields: FormField[];
  inviteCode: string;
  status: ChampionshipStatus;
  championTeamId: string | null;
  logo: StoredImage | null;
  lotSeed: string;
  /** Incremented by every write. Caches and live events are keyed on it. */
  version: number;
  createdAt: string;
};

type ChildRow = { id: string; championshipId: string; createdAt: string };

export type Team = ChildRow & {
  name: string;
  captainId: string | null;
  status: TeamStatus;
  groupLabel: string | null;
  /** 1-based, in the knockout format only. */
  seed: number | null;
  formAnswers: FormAnswers;
  /** The author of `formAnswers`, who may no longer be the captain. */
  registeredBy: string | null;
  logo: StoredImage | null;
  /** "bracket" means the team left after reaching the bracket, so its group results stand. */
  withdrawal: WithdrawalPolicy | "bracket" | null;
};

export type Player = ChildRow & {
  teamId: string;
  name: string;
  userId: string | null;
  number: number | null;
  isGoalkeeper: boolean;
  removedAt: string | null;
};

export type Score = {
  homeScore: number | null;
  awayScore: number | null;
  penaltiesHome: number | null;
  penaltiesAway: number | null;
  /** Null for a match that was played. */
  outcome: Outcome | null;
};

export type Match = ChildRow &
  Score & {
    stage: Stage;
    round: number;
    /** 0-based order within the round. In a bracket, byes occupy an index too. */
    indexInRound: number;
    groupLabel: string | null;
    homeTeamId: string | null;
    awayTeamId: string | null;
    nextMatchId: string | null;
    scheduledAt: string | null;
    venue: string | null;
    status: MatchStatus;
    revision: number;
    /** Incremented when the date or venue changes, for calendar clients. */
    scheduleRevision: number;
    acceptedReportId: string | null;
    firstReportedAt: string | null;
  };

export type MatchEvent = {
  type: EventType;
  /** The side of the player's own team, also for an own goal. */
  side: Side;
  playerId: string | null;
  assistPlayerId: string | null;
  minute: number | null;
  count: number;
};

export type SetScore = Record<Side, number>;

/** One party's account of a match. */
export type ResultVersion = Score & {
  events: MatchEvent[];
  sets: SetScore[];
  homeGoalkeeperId: string | null;
  awayGoalkeeperId: string | null;
};

export type Report = ChildRow &
  ResultVersion & {
    matchId: string;
    /** The match revision that this entry produced. */
    revision: number;
    kind: ReportKind;
    side: ReportSide;
    byUserId: string | null;
    note: string | null;
    /** The teams at the time, which a correction can replace on the match. */
    homeTeamId: string | null;
    awayTeamId: string | null;
    isOwnTeamRuling: boolean;
    isAutomatic: boolean;
    isVoid: boolean;
  };

export type Adjustment = ChildRow & { teamId: string; points: number; reason: string };

export type Announcement = ChildRow & { title: string; body: string; editedAt: string | null };

export type Photo = ChildRow & { image: StoredImage };

export type Sponsor = ChildRow & { name: string; url: string | null; logo: StoredImage | null };

export type Moderator = ChildRow & { userId: string };

/** The id is the secret: whoever presents it first receives the role. */
export type SingleUseLink = ChildRow & {
  kind: LinkKind;
  targetId: string | null;
  createdBy: string;
  usedBy: string | null;
};
