import type { ProblemDetails, RouteName, RouteResponse } from '@karaoke/domain/contract';
import { PROBLEMS, type ProblemCode } from '@karaoke/domain/problems';
import { toIso } from '@karaoke/domain/time';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { aMember, listOf, RANKS } from './records';

/** Scripted answers beneath the app's real API client. The browser tests use the real backend. */

export interface Call {
  route: RouteName;
  url: string;
  query: any;
  body: any;
  headers: Record<string, any>;
}

type Answer<Name extends RouteName> =
  RouteResponse<Name> | ((call: Call) => RouteResponse<Name> | Promise<RouteResponse<Name>>);

let answers: Partial<Record<RouteName, unknown>> = {};

export const server = {
  calls: [] as Call[],
  /** `down` fails at once, as in airplane mode; `silent` lets every call time out. */
  line: 'up' as 'up' | 'down' | 'silent',
  aheadOfPhoneMs: 0,
  now: () => Date.now() + server.aheadOfPhoneMs,
  on<Name extends RouteName>(route: Name, answer: Answer<Name>) {
    answers[route] = answer;
  },
  refuse(route: RouteName, code: ProblemCode, details: ProblemDetails = {}) {
    answers[route] = () => Promise.reject({ code, ...details });
  },
  loseReply(route: RouteName) {
    answers[route] = () => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK'));
  },
  callsTo: (route: RouteName) => server.calls.filter((call) => call.route === route),
};

export function resetServer() {
  Object.assign(server, { calls: [], line: 'up', aheadOfPhoneMs: 0 });
  answers = {};
  let card = { number: 0, issuedAt: -Infinity };
  server.on('POST /me/card-token', () => {
    if (server.now() >= card.issuedAt + 60_000) card = { number: card.number + 1, issuedAt: server.now() };
    const token = String(card.number).padStart(20, '0');
    return { token, issuedAt: toIso(card.issuedAt), expiresAt: toIso(card.issuedAt + 60_000) };
  });
  server.on('GET /chain', { name: 'Test Karaoke' });
  server.on('GET /me', aMember());
  server.on('GET /me/card', { member: aMember(), payment: null });
  server.on('GET /me/notices', { unclaimedBills: [], nextBooking: null });
  server.on('GET /me/points/totals', { earned: 0, spent: 0, expired: 0 });
  server.on('GET /me/device-settings', { pushId: null, notifyBookings: false, notifyCoupons: false });
  server.on('GET /ranks', listOf(RANKS));
  server.on('POST /auth/sign-out', undefined);
  for (const route of [
    'GET /me/points',
    'GET /me/coupons',
    'GET /bookings',
    'GET /branches',
    'GET /me/favourites',
  ] as const) {
    server.on(route, listOf([]));
  }
}

async function adapter(config: InternalAxiosRequestConfig) {
  const called = `${config.method?.toUpperCase()} ${config.url}`;
  const route = (Object.keys(answers).find((name) =>
    new RegExp(`^${name.replace(/:\w+/g, '[^/]+')}$`).test(called),
  ) ?? called) as RouteName;
  const call = {
    route,
    url: config.url!,
    query: config.params,
    body: config.data && JSON.parse(config.data),
    headers: config.headers,
  };
  server.calls.push(call);
  if (server.line === 'down') throw new AxiosError('Network Error', 'ERR_NETWORK');
  if (server.line === 'silent') {
    await new Promise((resolve) => setTimeout(resolve, config.timeout));
    throw new AxiosError('timeout', 'ETIMEDOUT');
  }

  const reply = (status: number, data: unknown) => ({
    status,
    statusText: '',
    data,
    config,
    headers: { 'x-server-time': String(server.now()) },
  });
  if (!(route in answers)) return reply(404, { code: 'not_found' });
  try {
    const answer = answers[route];
    return reply(200, typeof answer === 'function' ? await answer(call) : answer);
  } catch (problem: any) {
    if (problem instanceof Error) throw problem;
    return reply(PROBLEMS[problem.code as ProblemCode][0], problem);
  }
}

axios.defaults.adapter = adapter;
