import type {
  ChampionshipStatus,
  Format,
  MatchStatus,
  Modality,
  ScoreUnit,
  Stage,
  TeamStatus,
} from "../model";
import { defineText, type LocalizedText } from "./localize";

// Terms shared by the screens, the exported files and the server-rendered page.

export const MODALITY_NAMES: Record<Modality, LocalizedText> = {
  soccer: defineText("Soccer", "Futebol"),
  field_soccer: defineText("Field soccer", "Futebol de campo"),
  seven_a_side: defineText("7-a-side", "Society"),
  futsal: defineText("Futsal", "Futsal"),
  beach_soccer: defineText("Beach soccer", "Futebol de areia"),
  footvolley: defineText("Footvolley", "Futevôlei"),
  volleyball: defineText("Volleyball", "Vôlei"),
  basketball: defineText("Basketball", "Basquete"),
  handball: defineText("Handball", "Handebol"),
  truco: defineText("Truco", "Truco"),
  esports: defineText("E-sports", "E-sports"),
};

export const FORMAT_NAMES: Record<Format, LocalizedText> = {
  round_robin: defineText("Round-robin", "Pontos corridos"),
  knockout: defineText("Knockout", "Mata-mata"),
  groups_knockout: defineText("Groups + knockout", "Grupos + mata-mata"),
};

export const CHAMPIONSHIP_STATUS_NAMES: Record<ChampionshipStatus, LocalizedText> = {
  draft: defineText("Draft", "Rascunho"),
  registration: defineText("Registration open", "Inscrições abertas"),
  in_progress: defineText("In progress", "Em andamento"),
  finished: defineText("Finished", "Encerrado"),
};

export const MATCH_STATUS_NAMES: Record<MatchStatus, LocalizedText> = {
  scheduled: defineText("Scheduled", "A jogar"),
  reported: defineText("Awaiting confirmation", "Aguardando confirmação"),
  disputed: defineText("Disputed", "Contestado"),
  validated: defineText("Validated", "Validado"),
};

export const TEAM_STATUS_NAMES: Record<TeamStatus, LocalizedText> = {
  pending: defineText("Pending", "Pendente"),
  approved: defineText("Approved", "Aprovado"),
  rejected: defineText("Rejected", "Recusado"),
};

export const STAGE_NAMES: Record<Stage, LocalizedText> = {
  league: defineText("Round {{round}}", "Rodada {{round}}"),
  group: defineText("Round {{round}}", "Rodada {{round}}"),
  r256: defineText("Round of 256", "128 avos de final"),
  r128: defineText("Round of 128", "64 avos de final"),
  r64: defineText("Round of 64", "32 avos de final"),
  r32: defineText("Round of 32", "16 avos de final"),
  r16: defineText("Round of 16", "Oitavas de final"),
  qf: defineText("Quarter-finals", "Quartas de final"),
  sf: defineText("Semi-finals", "Semifinais"),
  third: defineText("Third place", "Terceiro lugar"),
  final: defineText("Final", "Final"),
};

export type ScoreTerm =
  | "unit"
  | "scored"
  | "conceded"
  | "difference"
  | "scoredShort"
  | "concededShort"
  | "differenceShort"
  | "topScorers"
  | "shootout";

export const SCORE_TERMS: Record<ScoreUnit, Record<ScoreTerm, LocalizedText>> = {
  goals: {
    unit: defineText("Goals", "Gols"),
    scored: defineText("Goals scored", "Gols marcados"),
    conceded: defineText("Goals conceded", "Gols sofridos"),
    difference: defineText("Goal difference", "Saldo de gols"),
    scoredShort: defineText("GF", "GP"),
    concededShort: defineText("GA", "GC"),
    differenceShort: defineText("GD", "SG"),
    topScorers: defineText("Top scorers", "Artilharia"),
    shootout: defineText("Penalties", "Pênaltis"),
  },
  points: {
    unit: defineText("Points", "Pontos"),
    scored: defineText("Points scored", "Pontos marcados"),
    conceded: defineText("Points conceded", "Pontos sofridos"),
    difference: defineText("Point difference", "Saldo de pontos"),
    scoredShort: defineText("PF", "PP"),
    concededShort: defineText("PA", "PC"),
    differenceShort: defineText("PD", "SP"),
    topScorers: defineText("Top scorers", "Cestinhas"),
    shootout: defineText("Tie-break", "Desempate"),
  },
  sets: {
    unit: defineText("Sets", "Sets"),
    scored: defineText("Sets won", "Sets vencidos"),
    conceded: defineText("Sets lost", "Sets perdidos"),
    difference: defineText("Set difference", "Saldo de sets"),
    scoredShort: defineText("SW", "SV"),
    concededShort: defineText("SL", "SP"),
    differenceShort: defineText("SD", "SS"),
    topScorers: defineText("Top scorers", "Pontuadores"),
    shootout: defineText("Tie-break", "Desempate"),
  },
};

export const TERMS = {
  table: defineText("Table", "Tabela"),
  group: defineText("Group", "Grupo"),
  position: defineText("Position", "Posição"),
  team: defineText("Team", "Time"),
  player: defineText("Player", "Jogador"),
  captain: defineText("Captain", "Capitão"),
  referee: defineText("Referee", "Árbitro"),
  points: defineText("Points", "Pontos"),
  played: defineText("Played", "Jogos"),
  won: defineText("Wins", "Vitórias"),
  drawn: defineText("Draws", "Empates"),
  lost: defineText("Losses", "Derrotas"),
  pointsShort: defineText("Pts", "Pts"),
  playedShort: defineText("P", "J"),
  wonShort: defineText("W", "V"),
  drawnShort: defineText("D", "E"),
  lostShort: defineText("L", "D"),
  numberShort: defineText("No.", "Nº"),
  goalkeeperShort: defineText("GK", "GOL"),
  yellowCards: defineText("Yellow cards", "Cartões amarelos"),
  redCards: defineText("Red cards", "Cartões vermelhos"),
  suspended: defineText("Suspended", "Suspenso"),
  round: defineText("Round", "Rodada"),
  date: defineText("Date", "Data"),
  time: defineText("Time", "Horário"),
  venue: defineText("Venue", "Local"),
  status: defineText("Status", "Situação"),
  home: defineText("Home", "Mandante"),
  away: defineText("Away", "Visitante"),
  homeScore: defineText("Home score", "Placar do mandante"),
  awayScore: defineText("Away score", "Placar do visitante"),
  notes: defineText("Notes", "Observações"),
  matchSheet: defineText("Match sheet", "Súmula"),
  nextMatches: defineText("Next matches", "Próximos jogos"),
  results: defineText("Results", "Resultados"),
  champion: defineText("Champion", "Campeão"),
  bye: defineText("Bye", "Folga"),
  undecided: defineText("To be decided", "A definir"),
  vacant: defineText("No opponent", "Sem adversário"),
  noDate: defineText("Date to be set", "Data a definir"),
  walkover: defineText("Walkover", "W.O."),
  doubleWalkover: defineText("Both absent", "W.O. duplo"),
  void: defineText("Void", "Anulado"),
  headToHead: defineText("Head-to-head", "Confronto direto"),
  headToHeadPair: defineText("Head-to-head (two teams only)", "Confronto direto (só entre dois)"),
  fewest: defineText("Fewest {{term}}", "Menos {{term}}"),
  fewestCards: defineText("Fewest cards", "Menos cartões"),
  lot: defineText("Drawing of lots", "Sorteio"),
};
