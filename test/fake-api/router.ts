import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import { ApiError } from '@/api/errors';
import type { ApiPath, ErrorCode, HttpMethod, Page, Problem, RequestBody, ResponseBody } from '@/api/types';

import { isOnline } from '../network';

export interface FakeRequest<Body = unknown> {
  path: Record<string, string> & { id: string };
  /** Each value as it appears in the URL; a list is comma-separated. */
  query: Record<string, string | undefined>;
  body: Body;
  token: string | null;
}

/** Text, such as a CSV export or a Wi-Fi portal's page, in place of JSON. */
export class RawResponse {
  constructor(
    readonly contentType: string,
    readonly text: string,
    readonly status = 200,
  ) {}
}

type Result<Body> = Body | RawResponse;

export type Handler<Method extends HttpMethod, Path extends ApiPath<Method>> = (
  request: FakeRequest<RequestBody<Method, Path>>,
) => Result<ResponseBody<Method, Path>> | Promise<Result<ResponseBody<Method, Path>>>;

interface Route {
  method: string;
  template: string;
  handle: (request: FakeRequest<never>) => unknown;
}

export function createApiError(status: number, code: ErrorCode, details: Partial<Problem> = {}) {
  return new ApiError({ title: 'Error', status, code, detail: code, params: {}, ...details });
}

/** Throw this from a handler to drop the connection. */
export function createNetworkError() {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export function createPage<Item>(items: Item[]): Page<Item> {
  return { items, next_cursor: null };
}

/** Routes axios requests to typed handlers, and records them. */
export function createRouter() {
  const routes: Route[] = [];
  const requests: { method: string; pathname: string; request: FakeRequest }[] = [];

  async function dispatch(config: InternalAxiosRequestConfig) {
    const { pathname, searchParams } = new URL(config.url ?? '', config.baseURL);
    const method = config.method ?? 'get';
    const route = routes.findLast(
      (candidate) => candidate.method === method && matchPath(candidate.template, pathname),
    );
    const request = {
      path: route ? matchPath(route.template, pathname) : {},
      query: Object.fromEntries(searchParams),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.get('Authorization')?.toString().replace('Bearer ', '') ?? null,
    } as FakeRequest<never>;
    requests.push({ method, pathname, request });
    if (!route) throw createApiError(404, 'not_found', { detail: `No fake handler for ${method} ${pathname}` });
    return route.handle(request);
  }

  const adapter: AxiosAdapter = async (config) => {
    if (!isOnline()) throw createNetworkError();
    const { contentType, text, status } = await dispatch(config).then(serializeBody, serializeError);
    const data = config.responseType === 'arraybuffer' ? new TextEncoder().encode(text) : text;
    return { data, status, statusText: '', headers: { 'content-type': contentType }, config };
  };

  /** Handles an operation from now on. Returns the function that restores the previous handler. */
  function on<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    template: Path,
    handle: Handler<Method, Path>,
  ) {
    const route = { method, template, handle };
    routes.push(route);
    return () => void routes.splice(routes.indexOf(route), 1);
  }

  /** Lets the current handler commit the next request, then drops the connection before the response. */
  function loseNextResponse<Method extends HttpMethod>(method: Method, template: ApiPath<Method>) {
    const route = routes.findLast((candidate) => candidate.method === method && candidate.template === template)!;
    const { handle } = route;
    route.handle = async (request) => {
      route.handle = handle;
      await handle(request);
      throw createNetworkError();
    };
  }

  function getRequests<Method extends HttpMethod, Path extends ApiPath<Method>>(method: Method, template: Path) {
    return requests
      .filter((logged) => logged.method === method && matchPath(template, logged.pathname))
      .map(({ request }) => request as FakeRequest<RequestBody<Method, Path>>);
  }

  return { adapter, on, loseNextResponse, getRequests, getRequestCount: () => requests.length };
}

function matchPath(template: string, pathname: string) {
  const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
  return match && { ...match.groups };
}

function serializeBody(body: unknown) {
  if (body instanceof RawResponse) return body;
  return new RawResponse('application/json', JSON.stringify(body) ?? '', body === undefined ? 204 : 200);
}

function serializeError(error: unknown) {
  if (!(error instanceof ApiError)) throw error;
  return new RawResponse('application/problem+json', JSON.stringify(error.problem), error.status);
}
