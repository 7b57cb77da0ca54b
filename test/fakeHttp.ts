import axios, { AxiosError, CanceledError } from 'axios';

export interface FakeRequest {
  /** Such as `PATCH /invoices/invoice-1`. */
  route: string;
  /** The values of the route pattern's `:name` segments. */
  path: Record<string, string>;
  query: Record<string, any>;
  /** Parsed JSON, or the parts of a form. */
  body: any;
  headers: Record<string, any>;
  reportProgress(fraction: number): void;
}

type Handler = (request: FakeRequest) => unknown;

/** Thrown by a handler to answer with an error status. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details = {},
  ) {
    super(code);
  }
}

/** Thrown by a handler to leave the request without a response. */
export class ConnectionError extends Error {}

function matchRoute(pattern: string, route: string) {
  const expression = new RegExp(
    `^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
  );
  const match = route.match(expression);
  return match && { ...match.groups };
}

function parseBody(data: unknown) {
  return data instanceof FormData
    ? Object.fromEntries(data as any)
    : data && JSON.parse(data as string);
}

function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) =>
    signal?.addEventListener('abort', () => reject(new CanceledError())),
  );
}

/** Answers the requests of every axios instance that is created afterwards. */
export class FakeHttp {
  readonly requests: FakeRequest[] = [];
  private readonly routes: [string, Handler][] = [];

  constructor() {
    axios.defaults.adapter = config => this.handleRequest(config);
  }

  /** `pattern` is like `PATCH /invoices/:id`. The handler added last wins. */
  on(pattern: string, handler: Handler) {
    this.routes.unshift([pattern, handler]);
  }

  /** Refuses every request that matches `pattern`, until the returned function is called. */
  failWith(pattern: string, error: HttpError | ConnectionError) {
    const route: [string, Handler] = [pattern, () => Promise.reject(error)];
    this.routes.unshift(route);
    return () => this.routes.splice(this.routes.indexOf(route), 1);
  }

  getRequests(pattern: string) {
    return this.requests.filter(request => matchRoute(pattern, request.route));
  }

  private async handleRequest(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const [pattern, handler] =
      this.routes.find(([candidate]) => matchRoute(candidate, route)) ?? [];
    if (!pattern || !handler) {
      throw new Error(`No handler matches route ${route}`);
    }
    const request = {
      route,
      path: matchRoute(pattern, route)!,
      query: config.params ?? {},
      body: parseBody(config.data),
      headers: config.headers,
      reportProgress: progress => config.onUploadProgress({ progress }),
    };
    this.requests.push(request);
    try {
      const data = await Promise.race([
        handler(request),
        rejectOnAbort(config.signal),
      ]);
      return {
        status: 200,
        statusText: 'OK',
        data: JSON.stringify(data),
        headers: {},
        config,
      };
    } catch (error) {
      throw convertToAxiosError(error, config);
    }
  }
}

function convertToAxiosError(error: unknown, config) {
  if (error instanceof HttpError) {
    const data = { code: error.code, message: error.code, ...error.details };
    const response = {
      status: error.status,
      statusText: '',
      data,
      headers: {},
      config,
    };
    return new AxiosError(error.code, undefined, config, null, response);
  }
  return error instanceof ConnectionError
    ? new AxiosError('Network Error')
    : error;
}
