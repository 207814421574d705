import type { components, paths } from './schema.gen';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The path templates that accept `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type UrlParams<Op> = Op extends { parameters: infer Params }
  ? Pick<Params, Extract<keyof Params, 'path' | 'query'>>
  : never;

type BodyParam<Op> = Op extends { requestBody: { content: infer Content } }
  ? { body: Content extends { 'application/json': infer Body } ? Body : FormData }
  : Op extends { requestBody?: { content: { 'application/json': infer Body } } }
    ? { body?: unknown extends Body ? never : Body }
    : { body?: FormData };

type JsonContent<Response> = Response extends { content: { 'application/json': infer Body } } ? Body : void;

export type RequestParams<Method extends HttpMethod, Path extends keyof paths> = UrlParams<Operation<Method, Path>> &
  BodyParam<Operation<Method, Path>>;

export type RequestBody<Method extends HttpMethod, Path extends keyof paths> =
  RequestParams<Method, Path> extends { body?: infer Body } ? NonNullable<Body> : never;

export type QueryParams<Path extends keyof paths> =
  RequestParams<'get', Path> extends { query?: infer Query } ? NonNullable<Query> : never;

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? JsonContent<Responses[Extract<keyof Responses, 200 | 201 | 202 | 204>]>
    : never;

/** The path templates that return `{items, next_cursor}`. */
export type ListPath = {
  [Path in ApiPath<'get'>]: 'next_cursor' extends keyof ResponseBody<'get', Path> ? Path : never;
}[ApiPath<'get'>];

export type ListItem<Path extends ListPath> =
  ResponseBody<'get', Path> extends { items: (infer Item)[] } ? Item : never;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

/** The parameters of any operation, for code that handles all of them alike. */
export interface UntypedParams {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

export type Problem = Schemas['Problem'];
export type ErrorCode = Problem['code'];

export type Member = Schemas['Member'];
export type Organization = Schemas['Organization'];
export type Trip = ResponseBody<'get', '/trips/{id}'>;
export type Entry = ResponseBody<'post', '/trips/{id}/entries'>;
