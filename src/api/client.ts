import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { ApiError, ConnectionError } from './errors';
import type { ApiPath, HttpMethod, Problem, RequestParams, ResponseBody, UntypedParams } from './types';

const REQUEST_TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 120_000;

type RequestOptions = Pick<AxiosRequestConfig, 'signal' | 'timeout'>;

/** The parameters argument is optional when the operation has no required parameter. */
type Arguments<Params> = object extends Params ? [params?: Params & RequestOptions] : [params: Params & RequestOptions];

type ApiMethod<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  path: Path,
  ...params: Arguments<RequestParams<Method, Path>>
) => Promise<ResponseBody<Method, Path>>;

export type ApiClient = { [Method in HttpMethod]: ApiMethod<Method> } & {
  /** Sends a request whose types the caller knows, for helpers that are generic over the path. */
  request: <Body>(method: HttpMethod, path: string, params?: UntypedParams & RequestOptions) => Promise<Body>;
  download: <Path extends ApiPath<'get'>>(
    path: Path,
    ...params: Arguments<RequestParams<'get', Path>>
  ) => Promise<Uint8Array>;
  getPhotoSource: (photoKey: string) => { uri: string; headers: Record<string, string> };
};

export interface ApiClientOptions {
  baseUrl: string;
  /** Replaces axios's network transport. */
  adapter?: AxiosAdapter;
  getToken: () => string | null;
  /** Called with the token that the API refused. */
  onUnauthorized?: (token: string) => void;
}

/** Creates a client whose calls reject with `ApiError` or `ConnectionError`. */
export function createApiClient({ baseUrl, adapter, getToken, onUnauthorized }: ApiClientOptions): ApiClient {
  const http = axios.create({ baseURL: baseUrl, adapter, validateStatus: null });

  async function send(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    const token = getToken();
    const response = await http.request({ ...config, headers: getAuthHeaders(token) }).catch((cause: unknown) => {
      const isTimeout = axios.isAxiosError(cause) && (cause.code === 'ECONNABORTED' || cause.code === 'ETIMEDOUT');
      throw new ConnectionError(isTimeout ? 'timeout' : 'unreachable', { cause });
    });
    if (response.status < 300) return response;

    const problem = parseProblem(response);
    if (!problem) throw new ConnectionError('unexpected_response');
    if (problem.status === 401 && token) onUnauthorized?.(token);
    throw new ApiError(problem);
  }

  async function request<Body>(
    method: HttpMethod,
    path: string,
    params: UntypedParams & RequestOptions = {},
  ): Promise<Body> {
    const response = await send({
      method,
      url: buildUrl(path, params),
      data: params.body,
      signal: params.signal,
      timeout: params.timeout ?? (params.body instanceof FormData ? TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
    });
    if (response.status === 204) return undefined as Body;
    // axios leaves a body that is not JSON as a string.
    if (typeof response.data !== 'object') throw new ConnectionError('unexpected_response');
    return response.data as Body;
  }

  async function download(path: string, params: UntypedParams = {}): Promise<Uint8Array> {
    const url = buildUrl(path, params);
    const response = await send({ url, responseType: 'arraybuffer', timeout: TRANSFER_TIMEOUT_MS });
    if (hasContentType(response, 'text/html')) throw new ConnectionError('unexpected_response');
    return new Uint8Array(response.data as ArrayBuffer);
  }

  function bindMethod<Method extends HttpMethod>(method: Method): ApiMethod<Method> {
    return (path, ...[params]) => request(method, path, params as UntypedParams);
  }

  return {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
    request,
    download: (path, ...[params]) => download(path, params as UntypedParams),
    getPhotoSource: (photoKey) => ({
      uri: `${baseUrl}/media/${encodeURIComponent(photoKey)}`,
      headers: getAuthHeaders(getToken()),
    }),
  };
}

function getAuthHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Fills in the path template and appends the non-empty query values. An array becomes a comma-separated list. */
function buildUrl(template: string, { path = {}, query = {} }: UntypedParams): string {
  const pathname = template.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(String(path[name])));
  const search = Object.entries(query)
    .map(([name, value]) => [name, encodeURIComponent(String(value ?? ''))])
    .filter(([, value]) => value !== '')
    .map((pair) => pair.join('='))
    .join('&');
  return search ? `${pathname}?${search}` : pathname;
}

function hasContentType(response: AxiosResponse, contentType: string): boolean {
  return String(response.headers['content-type']).startsWith(contentType);
}

function parseProblem(response: AxiosResponse): Problem | null {
  if (!hasContentType(response, 'application/problem+json')) return null;
  const isBinary = response.config.responseType === 'arraybuffer';
  const body: Partial<Problem> = isBinary ? JSON.parse(new TextDecoder().decode(response.data)) : response.data;
  return body.code ? (body as Problem) : null;
}
