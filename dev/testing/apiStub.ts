import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ErrorCode } from '../../src/api/generated';
import { client } from '../../src/api/generated/client.gen';

export type StubbedRequest = {
  method: string;
  path: string;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: unknown;
};

type Reply = object | null;

/** Keys are routes such as 'GET /orders/:id'. A value is a body, a `replyWith…` or a function. */
export type ApiStubs = Record<
  string,
  Reply | ((request: StubbedRequest) => Reply | Promise<Reply>)
>;

export type ApiStub = {
  stub(stubs: ApiStubs): void;
  /** Without `route`, returns every request. */
  getRequests(route?: string): StubbedRequest[];
};

class StubbedResponse {
  constructor(
    readonly status: number,
    readonly data: unknown,
  ) {}
}

export function replyWithError(code: ErrorCode, status: number, details: Reply = null): object {
  return new StubbedResponse(status, { code, message: `Stubbed ${code}`, details });
}

export function replyWithFailure(failure: 'network' | 'timeout'): object {
  return new AxiosError(`Stubbed ${failure}`, failure === 'timeout' ? 'ETIMEDOUT' : 'ERR_NETWORK');
}

function matchesRoute(route: string, { method, path }: StubbedRequest): boolean {
  return new RegExp(`^${route.replace(/:\w+|\{\w+\}/g, '[^/]+')}$`).test(`${method} ${path}`);
}

function parseRequest(config: InternalAxiosRequestConfig): StubbedRequest {
  const { pathname, searchParams } = new URL(config.url ?? '');
  return {
    method: (config.method ?? '').toUpperCase(),
    path: pathname,
    query: Object.fromEntries(
      [...searchParams].map(([name]) => [name, searchParams.getAll(name).join(',')]),
    ),
    headers: config.headers.toJSON(),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

/** Replaces only the transport: headers, validation and error handling run as in the app. */
export function installApiStub(initialStubs: ApiStubs, isOnline: () => boolean): ApiStub {
  const stubs = { ...initialStubs };
  const requests: StubbedRequest[] = [];

  async function getReply(request: StubbedRequest): Promise<Reply> {
    if (!isOnline()) {
      return replyWithFailure('network');
    }
    requests.push(request);
    const exactRoute = `${request.method} ${request.path}`;
    const route = [exactRoute, ...Object.keys(stubs)].find(
      candidate => candidate in stubs && matchesRoute(candidate, request),
    );
    if (route === undefined) {
      console.warn(`No API stub matches ${exactRoute}`);
      return replyWithError('not_found', 404);
    }
    const stub = stubs[route] ?? null;
    return typeof stub === 'function' ? stub(request) : stub;
  }

  async function sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const reply = await getReply(parseRequest(config));
    if (reply instanceof AxiosError) {
      throw reply;
    }
    const stubbedResponse =
      reply instanceof StubbedResponse ? reply : new StubbedResponse(200, reply ?? undefined);
    const response = { ...stubbedResponse, statusText: '', headers: {}, config };
    if (response.status >= 400) {
      throw new AxiosError(`HTTP ${response.status}`, 'ERR_BAD_RESPONSE', config, null, response);
    }
    return response;
  }

  client.setConfig({ adapter: sendRequest });
  return {
    stub: newStubs => void Object.assign(stubs, newStubs),
    getRequests: route => requests.filter(request => !route || matchesRoute(route, request)),
  };
}
