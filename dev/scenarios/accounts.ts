import { createApiClient, type Api, type ApiClient, type UserView } from "@copaviva/core/contract";
import type { Language } from "@copaviva/core/model";
import { createId } from "../createId";

/** An API together with access to the sign-in codes that it sends. */
export type Backend = { api: Pick<Api, "request">; readCode: (email: string) => string };

export type Account = ApiClient & { token: string; user: UserView };

export function createClient(
  api: Backend["api"],
  token: string | null = null,
  language: Language = "en",
): ApiClient {
  return createApiClient((name, input) => api.request(name, input, { token, language }));
}

export async function signIn(
  { api, readCode }: Backend,
  email: string,
  displayName: string,
): Promise<Account> {
  const visitor = createClient(api);
  await visitor.requestCode({ email });
  const { token } = await visitor.verifyCode({ email, code: readCode(email) });
  const client = createClient(api, token);
  return { ...client, token, user: await client.updateMe({ displayName }) };
}

export function createAccount(backend: Backend, displayName: string): Promise<Account> {
  return signIn(backend, `${createId()}@copaviva.test`, displayName);
}
