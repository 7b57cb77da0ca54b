import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';

import type { DownloadRequest, FileSystem } from '../device';
import {
  ApiError,
  convertToApiError,
  hasErrorStatus,
  NETWORK_ERROR_CODE,
  parseErrorBody,
} from './errors';
import type { Method, Path, RequestOptions, ResponseBody } from './operations';

const REQUEST_TIMEOUT_MS = 20_000;

export interface ApiClientOptions {
  baseUrl: string;
  fileSystem: FileSystem;
  getToken(): string | null;
  /** Called when the server rejects the current token outside `/auth/*`. */
  onUnauthorized(): void;
}

export interface DownloadOptions {
  url: Path;
  query?: object;
  /** A JSON body, which makes the request a POST. */
  body?: object;
  destinationUri: string;
}

interface UntypedRequestOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

type Headers = Record<string, string>;

function expandPath(
  template: string,
  values: UntypedRequestOptions['path'] = {},
): string {
  return template.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
    encodeURIComponent(values[name]),
  );
}

/** Every method rejects with an `ApiError` when the request fails. */
export class ApiClient {
  private readonly http: AxiosInstance;

  constructor(private readonly options: ApiClientOptions) {
    this.http = axios.create({
      baseURL: options.baseUrl,
      timeout: REQUEST_TIMEOUT_MS,
    });
  }

  /** Sends a JSON request whose parameters and response are typed by the OpenAPI file. */
  sendRequest<M extends Method, P extends Path>(
    method: M,
    pathTemplate: P,
    options: RequestOptions<M, P>,
  ): Promise<ResponseBody<M, P>> {
    const { path, query, body } = options as UntypedRequestOptions;
    const url = expandPath(pathTemplate, path);
    return this.sendRawRequest({ method, url, params: query, data: body });
  }

  /** Sends a request whose body is not JSON. */
  sendRawRequest<Response>(
    config: AxiosRequestConfig & { url: string },
  ): Promise<Response> {
    return this.runAuthorized(config.url, async authorization => {
      const headers = { ...config.headers, ...authorization };
      const response = await this.http.request<Response>({
        ...config,
        headers,
      });
      return response.data;
    });
  }

  /** Streams the response of an API route to a file. */
  downloadFile({
    url,
    query,
    body,
    destinationUri,
  }: DownloadOptions): Promise<void> {
    return this.runAuthorized(url, authorization =>
      this.runDownload({
        url: this.http.getUri({ url, params: query }),
        method: body ? 'POST' : 'GET',
        headers: body
          ? { ...authorization, 'Content-Type': 'application/json' }
          : authorization,
        body: JSON.stringify(body),
        destinationUri,
      }),
    );
  }

  /** Sends no token, since a signed URL may name another host. */
  downloadSignedUrl(url: string, destinationUri: string): Promise<void> {
    return this.runDownload({ url, destinationUri });
  }

  private async runDownload(request: DownloadRequest): Promise<void> {
    const { status, errorBody } = await this.options.fileSystem
      .downloadFile(request)
      .catch(cause => {
        throw new ApiError(null, {
          code: NETWORK_ERROR_CODE,
          message: String(cause),
        });
      });
    if (errorBody !== null) {
      throw new ApiError(status, parseErrorBody(errorBody));
    }
  }

  private async runAuthorized<Result>(
    path: string,
    send: (authorization: Headers) => Promise<Result>,
  ): Promise<Result> {
    const token = this.options.getToken();
    try {
      return await send(token ? { Authorization: `Bearer ${token}` } : {});
    } catch (cause) {
      const error = convertToApiError(cause);
      // A late 401 for a replaced token says nothing about the current session.
      const isCurrentToken =
        token !== null && token === this.options.getToken();
      if (
        hasErrorStatus(error, 401) &&
        isCurrentToken &&
        !path.startsWith('/auth/')
      ) {
        this.options.onUnauthorized();
      }
      throw error;
    }
  }
}
