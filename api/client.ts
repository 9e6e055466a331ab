import createClient, { type Client } from 'openapi-fetch';

import { AppError } from './errors';
import type { components, paths } from './schema';

export type Schemas = components['schemas'];

/** One typed request. It is a function, so that it can be repeated after a token refresh. */
export type ApiCall<Data> = (
  client: Client<paths>,
) => Promise<{ data?: Data; error?: unknown; response: Response }>;

export interface RequestOptions {
  accessToken?: string;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 20_000;

function buildResponseError(status: number, body: unknown): AppError {
  const {
    code,
    status: writeStatus,
    retryAfterSeconds,
  } = (body ?? {}) as Partial<Schemas['ErrorResponse'] & Schemas['WriteResult']>;
  // A proxy's error page and the body-size limit carry no code.
  const fallbackCode = status === 413 ? 'too_large' : 'server_error';
  return new AppError(code ?? writeStatus ?? fallbackCode, {
    status,
    retryAfterSeconds: retryAfterSeconds ?? undefined,
  });
}

/** Runs `call` and returns its data. Throws an AppError: `unreachable` if no response arrived. */
export async function sendRequest<Data>(
  apiUrl: string,
  call: ApiCall<Data>,
  { accessToken, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
): Promise<Data> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const client = createClient<paths>({
    baseUrl: apiUrl,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    signal: controller.signal,
  });
  const result = await call(client)
    .catch(() => Promise.reject(new AppError('unreachable')))
    .finally(() => clearTimeout(timer));
  if (!result.response.ok) throw buildResponseError(result.response.status, result.error);
  return result.data as Data;
}
