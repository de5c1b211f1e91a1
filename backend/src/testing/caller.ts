import {
  Problem,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteResponse,
  routes,
} from '@karaoke/domain/contract';
import type { FastifyInstance } from 'fastify';
import { expect } from 'vitest';

type Input<Name extends RouteName> = RouteInput<Name> & { key?: string };
type Args<Name extends RouteName> = object extends RouteInput<Name> ? [Input<Name>?] : [Input<Name>];

export interface Request {
  method: string;
  url: string;
  headers: Record<string, string>;
  body?: string;
}

export type Transport = (request: Request) => Promise<{ status: number; text: string }>;

export function inProcess(app: FastifyInstance): Transport {
  return async (request) => {
    const { statusCode, body } = await app.inject({ ...request, method: request.method as 'GET' });
    return { status: statusCode, text: body };
  };
}

export function overHttp(origin: string): Transport {
  return async ({ url, ...request }) => {
    const response = await fetch(origin + url, request);
    return { status: response.status, text: await response.text() };
  };
}

/** Someone calling the API. Every answer is checked against the contract, undeclared fields included. */
export class Caller {
  constructor(
    readonly transport: Transport,
    readonly token?: string,
  ) {}

  async attempt<Name extends RouteName>(
    name: Name,
    ...[input]: Args<Name>
  ): Promise<{ status: number; body: any }> {
    const { params, query = {}, body, key } = (input ?? {}) as any;
    const [method, path] = name.split(' ');
    const search = new URLSearchParams(
      Object.entries(query).flatMap(([field, value]) =>
        [value ?? []].flat().map((each) => [field, String(each)] as [string, string]),
      ),
    );
    const { status, text } = await this.transport({
      method: method!,
      url: `/api/v1${path!.replace(/:(\w+)/g, (_, field) => encodeURIComponent(params[field]))}?${search}`,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(key && { 'idempotency-key': key }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const answer = text ? JSON.parse(text) : undefined;
    const schema = status < 300 ? (routes[name] as Route).response : Problem;
    expect(schema?.parse(answer)).toEqual(answer);
    return { status, body: answer };
  }

  /** A call that must succeed. */
  async call<Name extends RouteName>(name: Name, ...args: Args<Name>): Promise<RouteResponse<Name>> {
    const { status, body } = await this.attempt(name, ...args);
    if (status >= 300) throw new Error(`${name} was refused: ${JSON.stringify(body)}`);
    return body;
  }

  /** A call that must be refused. */
  async refusal<Name extends RouteName>(name: Name, ...args: Args<Name>): Promise<Problem> {
    const { status, body } = await this.attempt(name, ...args);
    if (status < 300) throw new Error(`${name} was not refused: ${JSON.stringify(body)}`);
    return body;
  }
}
