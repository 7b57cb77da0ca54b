import type { paths } from './schema';

export type Path = keyof paths;
export type Method = 'get' | 'post' | 'patch' | 'delete';

type JsonContent<Message> = Message extends {
  content: { 'application/json': infer Body };
}
  ? Body
  : void;

type Operation<M extends Method, P extends Path> = NonNullable<paths[P][M]>;

export type RequestBody<M extends Method, P extends Path> = Operation<
  M,
  P
> extends {
  requestBody: infer Body;
}
  ? JsonContent<Body>
  : never;

export type RequestQuery<M extends Method, P extends Path> = Operation<
  M,
  P
> extends {
  parameters: { query: infer Query };
}
  ? Query
  : never;

export type ResponseBody<M extends Method, P extends Path> = Operation<
  M,
  P
> extends {
  responses: infer Responses;
}
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 204)]>
  : never;

/** The `path`, `query` and `body` values that the OpenAPI file requires for one operation. */
export type RequestOptions<M extends Method, P extends Path> = (Operation<
  M,
  P
> extends {
  parameters: infer Parameters;
}
  ? Parameters
  : never) &
  ([RequestBody<M, P>] extends [never] ? unknown : { body: RequestBody<M, P> });
