import { sendRequest, type ApiCall, type RequestOptions, type Schemas } from './client';
import { AppError, hasErrorCode } from './errors';

export type Tokens = Schemas['Tokens'];
export type SessionEndCode = 'session_expired' | 'session_revoked';

export interface AuthorizedClient {
  apiUrl: string;
  /** Sends `call` with the access token. A 401 triggers one refresh and one repeat. */
  sendRequest<Data>(
    call: ApiCall<Data>,
    options?: Omit<RequestOptions, 'accessToken'>,
  ): Promise<Data>;
  getAccessToken(): string | null;
  /** Replaces `rejectedToken`. Concurrent callers share one request. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
  /** Installs the tokens of a new sign-in, or `null` to refuse every further request. */
  setTokens(tokens: Tokens | null): void;
}

interface AuthorizedClientOptions {
  apiUrl: string;
  saveTokens(tokens: Tokens): Promise<void>;
  onSessionEnd(code: SessionEndCode): void;
}

export function createAuthorizedClient({
  apiUrl,
  saveTokens,
  onSessionEnd,
}: AuthorizedClientOptions): AuthorizedClient {
  let tokens: Tokens | null = null;
  let pendingRefresh: Promise<void> | null = null;

  function requireTokens(): Tokens {
    if (!tokens) throw new AppError('session_expired');
    return tokens;
  }

  async function exchangeRefreshToken(previous: Tokens): Promise<void> {
    try {
      const body = { refreshToken: previous.refreshToken };
      const next = await sendRequest(apiUrl, (client) => client.POST('/auth/refresh', { body }));
      // A sign-in or sign-out during the request makes its result obsolete.
      if (tokens !== previous) return;
      await saveTokens(next);
      if (tokens === previous) tokens = next;
    } catch (error) {
      if (tokens === previous && hasErrorCode(error, 'session_expired', 'session_revoked')) {
        tokens = null;
        onSessionEnd(error.code as SessionEndCode);
      }
      throw error;
    }
  }

  async function refreshAccessToken(rejectedToken: string): Promise<string> {
    if (requireTokens().accessToken === rejectedToken) {
      pendingRefresh ??= exchangeRefreshToken(requireTokens()).finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    return requireTokens().accessToken;
  }

  return {
    apiUrl,
    async sendRequest(call, options) {
      const { accessToken } = requireTokens();
      try {
        return await sendRequest(apiUrl, call, { ...options, accessToken });
      } catch (error) {
        if (!hasErrorCode(error, 'invalid_token')) throw error;
        const refreshedToken = await refreshAccessToken(accessToken);
        return sendRequest(apiUrl, call, { ...options, accessToken: refreshedToken });
      }
    },
    getAccessToken: () => tokens?.accessToken ?? null,
    refreshAccessToken,
    setTokens(nextTokens) {
      tokens = nextTokens;
    },
  };
}
