import {
  requireAdminReader,
  requirePlayerViewer,
  requireStaff,
  requireTeamViewer,
  requireViewer,
} from "../access";
import { computeBracket } from "../bracket";
import {
  getChampionship,
  getInvite,
  listModerators,
  requirePublishedInvite,
} from "../championship";
import { listAnnouncements, listPhotos } from "../content";
import type { ParsedInput, RouteName, RouteOutput } from "../contract";
import { exportMatches, exportRegistrations, exportScorers, exportStandings } from "../csv";
import type { AccessContext, ChampionshipState, MediaContext, ViewContext } from "../model";
import { getMatch, listMatches } from "../results";
import { proposeSchedule } from "../schedule";
import { computeStandings } from "../standings";
import { computeStats, computeSuspensions, getPlayerDetail, listPlayers } from "../stats";
import { getLinkView, getTeamWithRoster, listTeams, requireLinkHolder } from "../teams";

export type Guard<Name extends RouteName> = (
  state: ChampionshipState,
  context: AccessContext,
  input: ParsedInput<Name>,
) => unknown;

type SharedView<Name extends RouteName> = (
  state: ChampionshipState,
  context: MediaContext,
) => RouteOutput<Name>;

type PersonalView<Name extends RouteName> = {
  authorize: Guard<Name>;
  render: (
    state: ChampionshipState,
    context: ViewContext,
    input: ParsedInput<Name>,
  ) => RouteOutput<Name>;
};

const sharedDefinitions = {
  getStandings: computeStandings,
  getBracket: computeBracket,
  getStats: computeStats,
  getSuspensions: computeSuspensions,
  listMatches,
  listPlayers,
  listAnnouncements,
  listPhotos,
};

const personalDefinitions = {
  getChampionship: { authorize: requireViewer, render: getChampionship },
  getInvite: { authorize: requirePublishedInvite, render: getInvite },
  getLink: {
    authorize: requireLinkHolder,
    render: (state, _, { linkId }) => getLinkView(state, linkId),
  },
  listModerators: { authorize: requireAdminReader, render: listModerators },
  listTeams: { authorize: requireViewer, render: listTeams },
  getTeam: { authorize: requireTeamViewer, render: getTeamWithRoster },
  getPlayer: {
    authorize: requirePlayerViewer,
    render: (state, _, { playerId }) => getPlayerDetail(state, playerId),
  },
  getMatch: { authorize: requireViewer, render: getMatch },
  proposeSchedule: {
    authorize: requireStaff,
    render: (state, _, options) => ({
      items: proposeSchedule(state.matches, state.championship.timeZone, options),
    }),
  },
  exportStandings: { authorize: requireViewer, render: exportStandings },
  exportMatches: { authorize: requireViewer, render: exportMatches },
  exportScorers: { authorize: requireViewer, render: exportScorers },
  exportRegistrations: { authorize: requireAdminReader, render: exportRegistrations },
} satisfies { [Name in RouteName]?: PersonalView<Name> };

export type SharedViewName = keyof typeof sharedDefinitions;
export type PersonalViewName = keyof typeof personalDefinitions;

/** Identical for everyone who may see the championship, so cacheable by its version. */
export const sharedViews: { [Name in SharedViewName]: SharedView<Name> } = sharedDefinitions;

const personalViews: { [Name in PersonalViewName]: PersonalView<Name> } = personalDefinitions;

export function isSharedView(name: RouteName): name is SharedViewName {
  return name in sharedViews;
}

export function isPersonalView(name: RouteName): name is PersonalViewName {
  return name in personalViews;
}

export function renderPersonalView<Name extends PersonalViewName>(
  name: Name,
  state: ChampionshipState,
  context: ViewContext,
  input: ParsedInput<Name>,
): RouteOutput<Name> {
  const view = personalViews[name];
  view.authorize(state, context, input);
  return view.render(state, context, input);
}
