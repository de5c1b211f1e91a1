import type { Problem, RouteInput, RouteName, RouteResponse } from '@karaoke/domain/contract';
import type { ProblemCode } from '@karaoke/domain/problems';
import type { Instant } from '@karaoke/domain/time';
import axios, { type AxiosResponse } from 'axios';

const TIMEOUT_MS = 10_000;

/** `network` and `timeout` mean that no answer came, so a write may or may not have happened. */
export type FailureCode = ProblemCode | 'network' | 'timeout';

export class ApiError extends Error {
  constructor(
    readonly route: RouteName,
    readonly code: FailureCode,
    readonly status: number | null,
    readonly problem: Partial<Problem> = {},
  ) {
    super(`${route}: ${code}`);
  }

  /** Whether a write has to be repeated, with the same idempotency key, to learn its outcome. */
  get outcomeUnknown(): boolean {
    return this.status === null || this.status >= 500;
  }
}

export interface ApiOptions {
  /** The server's origin; empty for the page's own. */
  origin: string;
  getToken: () => string | null;
  /** Called for every answer of our server, refusals too, with the time on its clock. */
  onAnswer?: (serverTime: Instant) => void;
  /** `token` is the one that the failed call carried, which may no longer be the current one. */
  onFailure?: (error: ApiError, token: string | null) => void;
}

interface CallSettings {
  idempotencyKey?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Sent in place of the current session's. */
  token?: string;
}

type CallOptions<Name extends RouteName> = RouteInput<Name> & CallSettings;

export type Api = <Name extends RouteName>(
  route: Name,
  ...options: object extends RouteInput<Name> ? [CallOptions<Name>?] : [CallOptions<Name>]
) => Promise<RouteResponse<Name>>;

interface AnyCallOptions extends CallSettings {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

/** A client typed from the contract: `api('POST /claims', { body: { code }, idempotencyKey })`. */
export function createApi({ origin, getToken, onAnswer, onFailure }: ApiOptions): Api {
  const http = axios.create({
    baseURL: `${origin}/api/v1`,
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  async function call(route: RouteName, options: AnyCallOptions = {}): Promise<unknown> {
    const [method = '', path = ''] = route.split(' ');
    const token = options.token ?? getToken();
    const fail = (error: ApiError): never => {
      onFailure?.(error, token);
      throw error;
    };
    const response: AxiosResponse<Partial<Problem> | undefined> = await http
      .request({
        method,
        url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(options.params?.[name] ?? '')),
        params: options.query,
        data: options.body,
        signal: options.signal,
        timeout: options.timeoutMs ?? TIMEOUT_MS,
        headers: {
          Authorization: token && `Bearer ${token}`,
          'Content-Type': options.body === undefined ? null : 'application/json',
          'Idempotency-Key': options.idempotencyKey,
        },
      })
      .catch((error: unknown) => {
        if (!axios.isAxiosError(error) || error.code === 'ERR_CANCELED') throw error;
        return fail(new ApiError(route, error.code === 'ETIMEDOUT' ? 'timeout' : 'network', null));
      });

    // An answer without our clock came from a proxy or a captive portal, not from the API.
    const serverTime = Number(response.headers['x-server-time']);
    if (!serverTime) return fail(new ApiError(route, 'network', null));
    onAnswer?.(serverTime);
    if (response.status < 300) return response.data;
    const code = (response.data?.code ?? 'server_error') as ProblemCode;
    return fail(new ApiError(route, code, response.status, response.data));
  }

  return call as Api;
}
