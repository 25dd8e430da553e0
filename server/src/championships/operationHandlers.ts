import { randomUUID } from "node:crypto";
import { canViewChampionship, requireViewer } from "@copaviva/core/access";
import {
  getRoute,
  ROUTE_NAMES,
  type CommandInput,
  type ParsedInput,
  type RouteOutput,
} from "@copaviva/core/contract";
import { DomainError } from "@copaviva/core/messages";
import { listMediaPaths, type StoredImage } from "@copaviva/core/model";
import {
  commands,
  getScope,
  isCommand,
  isPersonalView,
  isSharedView,
  renderPersonalView,
  runCommand,
  sharedViews,
  type CommandName,
  type PersonalViewName,
  type SharedViewName,
} from "@copaviva/core/operations";
import { ResponseBody, type RequestContext, type RouteHandlers, type Session } from "../http";
import type { MediaStore } from "../media";
import { createStateCache, toChampionshipScope, type ChampionshipStore } from "./ChampionshipStore";
import { lockUserName, toCommandContext, toViewContext } from "./contexts";

type Dependencies = { store: ChampionshipStore; media: MediaStore };

type OperationName = CommandName | PersonalViewName | SharedViewName;

/** Serves every route that core defines as a view or a command of one championship. */
export function createOperationHandlers({
  store,
  media,
}: Dependencies): RouteHandlers<OperationName> {
  function createSharedViewHandler(
    name: SharedViewName,
  ): (input: { championshipId: string }, context: RequestContext) => Promise<ResponseBody> {
    const getBody = createStateCache<ResponseBody>();
    return async ({ championshipId }, context) => {
      const { state, benefits } = await store.read(toChampionshipScope(championshipId));
      requireViewer(state, toViewContext(context, benefits));
      return getBody(
        state,
        () =>
          new ResponseBody(JSON.stringify(sharedViews[name](state, context)), {
            isPublic: canViewChampionship(state, null),
          }),
      );
    };
  }

  async function handlePersonalView<Name extends PersonalViewName>(
    name: Name,
    input: ParsedInput<Name>,
    context: RequestContext,
  ): Promise<RouteOutput<Name>> {
    const { state, benefits } = await store.read(getScope(name, input));
    return renderPersonalView(name, state, toViewContext(context, benefits), input);
  }

  /** Decoding is costly, so it happens after a permission check and outside the championship's lock. */
  async function saveUpload<Name extends CommandName>(
    name: Name,
    input: ParsedInput<Name>,
    context: RequestContext<Session>,
  ): Promise<StoredImage | undefined> {
    const kind = getRoute(name).upload;
    if (!kind) return undefined;
    const { state, benefits } = await store.read(getScope(name, input));
    commands[name].authorize(state, toViewContext(context, benefits), input);
    if (!context.request.file) throw new DomainError("invalid_image");
    return media.saveImage(context.request.file.buffer, {
      kind,
      championshipId: state.championship.id,
      uploadedBy: context.session.user.id,
    });
  }

  async function handleCommand<Name extends CommandName>(
    name: Name,
    input: ParsedInput<Name>,
    context: RequestContext<Session>,
  ): Promise<RouteOutput<Name>> {
    const userId = context.session.user.id;
    const file = await saveUpload(name, input, context);
    const commandInput = { id: randomUUID(), ...input, file } as CommandInput<Name>;
    try {
      const { state, output } = await store.write(
        getScope(name, input),
        userId,
        async (snapshot, transaction) => {
          const userName =
            snapshot.state.participantNames[userId] ?? (await lockUserName(transaction, userId));
          return runCommand(
            name,
            snapshot.state,
            { ...toCommandContext(context, snapshot.benefits), userName },
            commandInput,
          );
        },
      );
      if (file && !listMediaPaths(state).includes(file.path))
        await media.deletePaths([file.path, file.thumbnailPath]);
      return output;
    } catch (error) {
      // After any other failure the commit may have gone through, so the file must stay.
      if (file && error instanceof DomainError)
        await media.deletePaths([file.path, file.thumbnailPath]);
      throw error;
    }
  }

  return Object.fromEntries([
    ...ROUTE_NAMES.filter(isSharedView).map((name) => [name, createSharedViewHandler(name)]),
    ...ROUTE_NAMES.filter(isPersonalView).map((name) => [
      name,
      handlePersonalView.bind(null, name),
    ]),
    ...ROUTE_NAMES.filter(isCommand).map((name) => [name, handleCommand.bind(null, name)]),
  ]) as RouteHandlers<OperationName>;
}
