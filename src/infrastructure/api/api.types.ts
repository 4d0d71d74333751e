import type { paths } from './api.generated';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The path templates that support `Method`, such as `/conversations/{id}`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends undefined ? never : Path;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends ApiPath<Method>> = NonNullable<paths[Path][Method]>;

interface JsonContent<Body> {
  content: { 'application/json': Body };
}

type ParameterOptions<Definition> = Definition extends { parameters: infer Groups }
  ? Omit<Groups, 'header' | 'cookie'>
  : never;

type CsvOption<Definition> = Definition extends { requestBody: { content: { 'text/csv': unknown } } }
  ? { csvBytes: Uint8Array }
  : { csvBytes?: never };

type BodyOption<Definition> = Definition extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : { body?: never } & CsvOption<Definition>;

export type ApiRequest<Method extends HttpMethod, Path extends ApiPath<Method>> = ParameterOptions<
  Operation<Method, Path>
> &
  BodyOption<Operation<Method, Path>>;

export type ApiResponse<Method extends HttpMethod, Path extends ApiPath<Method>> =
  Operation<Method, Path> extends {
    responses: { 200: JsonContent<infer Body> } | { 201: JsonContent<infer Body> };
  }
    ? Body
    : void;

/** Makes the options argument optional when the operation requires no parameter and no body. */
type OptionsArgument<Options> = object extends Options ? [options?: Options] : [options: Options];

export type ApiArguments<Method extends HttpMethod, Path extends ApiPath<Method>> = OptionsArgument<
  ApiRequest<Method, Path> & RequestOptions
>;

export interface RequestOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  csvBytes?: Uint8Array;
  signal?: AbortSignal;
  timeoutMs?: number;
}
