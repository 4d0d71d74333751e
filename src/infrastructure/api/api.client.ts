import { type AxiosInstance, create as createAxios, isAxiosError } from 'axios';

import { ApiError, isApiErrorBody, isSessionEndError, NetworkError } from './api.errors';
import type { ErrorCode } from './api.generated';
import type { ApiArguments, ApiPath, ApiResponse, HttpMethod, RequestOptions } from './api.types';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiClientOptions {
  serverUrl: string;
  accessToken?: string;
  /** Called when the server no longer accepts `accessToken`. */
  onSessionEnded?: (code: ErrorCode) => void;
}

type RequestMethod<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  pathTemplate: Path,
  ...options: ApiArguments<Method, Path>
) => Promise<ApiResponse<Method, Path>>;

/** The REST client. Each method resolves with the response body or rejects with ApiError or NetworkError. */
export class ApiClient {
  readonly get = this.createRequestMethod('get');
  readonly post = this.createRequestMethod('post');
  readonly put = this.createRequestMethod('put');
  readonly patch = this.createRequestMethod('patch');
  readonly delete = this.createRequestMethod('delete');

  private readonly http: AxiosInstance;

  constructor(private readonly options: ApiClientOptions) {
    this.http = createAxios({
      baseURL: options.serverUrl,
      timeout: REQUEST_TIMEOUT_MS,
      headers: options.accessToken ? { Authorization: `Bearer ${options.accessToken}` } : {},
    });
  }

  /** Returns the path and query of `url` at this client's server, whichever address the server calls its own. */
  resolveUrl(url: string): string {
    const { serverUrl } = this.options;
    const { pathname, search } = new URL(url, serverUrl);
    return serverUrl + pathname + search;
  }

  private createRequestMethod<Method extends HttpMethod>(method: Method): RequestMethod<Method> {
    return (pathTemplate, ...[options]) => this.sendRequest(method, pathTemplate, options);
  }

  private async sendRequest<Body>(
    method: HttpMethod,
    pathTemplate: string,
    { path = {}, query, body, csvBytes, signal, timeoutMs: timeout }: RequestOptions = {},
  ): Promise<Body> {
    const url = expandPathTemplate(pathTemplate, path);
    // axios sends the whole buffer behind a view, so it gets an exact copy.
    const content = csvBytes
      ? { data: new Uint8Array(csvBytes).buffer, headers: { 'Content-Type': 'text/csv' } }
      : { data: body };
    try {
      const response = await this.http.request<Body>({
        method,
        url,
        params: query,
        signal,
        timeout,
        ...content,
      });
      return response.data;
    } catch (error) {
      if (!isAxiosError<unknown>(error)) throw error;
      const errorBody = error.response?.data;
      if (!isApiErrorBody(errorBody)) {
        // The axios error is not attached as the cause, because it holds the access token.
        throw new NetworkError(`${method.toUpperCase()} ${pathTemplate} failed: ${error.message}`);
      }
      const apiError = new ApiError(errorBody);
      if (isSessionEndError(apiError)) this.options.onSessionEnded?.(apiError.code);
      throw apiError;
    }
  }
}

function expandPathTemplate(pathTemplate: string, parameters: Record<string, string | number>): string {
  return Object.entries(parameters).reduce(
    (path, [name, value]) => path.replace(`{${name}}`, encodeURIComponent(value)),
    pathTemplate,
  );
}
