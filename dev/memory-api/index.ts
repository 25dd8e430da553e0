import { requireViewer } from "@copaviva/core/access";
import {
  ApiError,
  getRoute,
  parseInput,
  type Api,
  type CommandInput,
  type ParsedInput,
  type RouteName,
  type RouteOutput,
  type UploadFile,
} from "@copaviva/core/contract";
import { requireDefined } from "@copaviva/core/lib";
import { DomainError } from "@copaviva/core/messages";
import { LIMITS, type StoredImage } from "@copaviva/core/model";
import {
  getScope,
  isCommand,
  isPersonalView,
  isSharedView,
  renderPersonalView,
  runCommand,
  sharedViews,
  type CommandName,
  type HostRouteName,
  type RouteSession,
} from "@copaviva/core/operations";
import { createId } from "../createId";
import { localPurchaseVerifier } from "../stand-ins/purchases";
import { createAccountHandlers } from "./accountHandlers";
import { createChampionshipHandlers } from "./championshipHandlers";
import { createDiscoveryHandlers } from "./discoveryHandlers";
import { MemoryStorage, type MemoryRequest, type MemorySession } from "./MemoryStorage";
import type { MemoryHandlers, MemoryServices } from "./types";

type RawInput = Record<string, unknown> & { file?: UploadFile };

function toStoredImage(file: UploadFile, uploadedBy: string): StoredImage {
  const path = "uri" in file ? file.uri : URL.createObjectURL(file);
  return {
    path,
    thumbnailPath: path,
    width: LIMITS.photoEdgePixels,
    height: LIMITS.photoEdgePixels,
    uploadedBy,
  };
}

/** The in-memory API with the local purchase verifier, keeping sign-in codes instead of mailing them. */
export function createMemoryBackend(): { api: Api; readCode: (email: string) => string } {
  const codes = new Map<string, string>();
  return {
    api: createMemoryApi({
      purchaseVerifier: localPurchaseVerifier,
      sendCode: (email, code) => codes.set(email, code),
    }),
    readCode: (email) => requireDefined(codes.get(email), `a sign-in code for ${email}`),
  };
}

/** The whole API on maps. Every rule comes from core; this holds storage only. */
function createMemoryApi(services: MemoryServices): Api {
  const storage = new MemoryStorage();
  const handlers: MemoryHandlers = {
    ...createAccountHandlers(storage, services),
    ...createChampionshipHandlers(storage),
    ...createDiscoveryHandlers(storage),
  };

  function authenticate(name: RouteName, token: string | null): MemorySession | null {
    if (token === null && getRoute(name).isPublic) return null;
    const user = storage.users.get(storage.userIdsByToken.get(token ?? "") ?? "");
    if (!token || !user) throw new DomainError("unauthenticated");
    return { user, token };
  }

  function handleCommand<Name extends CommandName>(
    name: Name,
    rawInput: RawInput,
    request: MemoryRequest<MemorySession>,
  ): RouteOutput<Name> {
    const input = parseInput(name, rawInput, rawInput);
    const state = storage.readState(getScope(name, input));
    const file = rawInput.file && toStoredImage(rawInput.file, request.session.user.id);
    const outcome = runCommand(
      name,
      state,
      storage.createCommandContext(request, state.championship),
      { id: createId(), ...input, file } as CommandInput<Name>,
    );
    storage.saveState(outcome.state);
    for (const notification of outcome.notifications) storage.deliver(notification, request);
    return outcome.output;
  }

  function handleHostRoute<Name extends HostRouteName>(
    name: Name,
    input: ParsedInput<Name>,
    request: MemoryRequest,
  ): unknown {
    return handlers[name](input, request as MemoryRequest<RouteSession<Name, MemorySession>>);
  }

  function dispatch(name: RouteName, rawInput: RawInput, request: MemoryRequest): unknown {
    if (isCommand(name))
      return handleCommand(name, rawInput, request as MemoryRequest<MemorySession>);
    if (!isSharedView(name) && !isPersonalView(name))
      return handleHostRoute(name, parseInput(name, rawInput, rawInput), request);
    const state = storage.readState(getScope(name, parseInput(name, rawInput, rawInput)));
    const context = storage.createViewContext(request, state.championship);
    if (isPersonalView(name))
      return renderPersonalView(name, state, context, parseInput(name, rawInput, rawInput));
    requireViewer(state, context);
    return sharedViews[name](state, context);
  }

  return {
    baseUrl: "http://localhost:8081",
    checkHealth: async () => true,

    async request(name, input, { token, language }) {
      try {
        const request = {
          session: authenticate(name, token),
          language,
          now: new Date().toISOString(),
        };
        return (await dispatch(name, { ...input } as RawInput, request)) as RouteOutput<
          typeof name
        >;
      } catch (error) {
        throw error instanceof DomainError
          ? new ApiError(error.status, error.toBody(language))
          : error;
      }
    },

    subscribe(championshipId, _options, onVersion) {
      const listener = (id: string, version: number): void => {
        if (id === championshipId) onVersion(version);
      };
      storage.versionListeners.add(listener);
      return () => storage.versionListeners.delete(listener);
    },
  };
}
