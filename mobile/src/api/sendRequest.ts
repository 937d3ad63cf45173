import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type * as z from 'zod/mini';
import { ApiError } from './ApiError';
import type { paths } from './generated/schema';
import { errorResponseSchema } from './responseSchemas';

/** Measured from the last progress event, so that a large request on a slow link completes. */
export const REQUEST_TIMEOUT_MS = 15_000;

export interface Connection {
  serverUrl: string;
  token?: string;
  /** Aborts the running request and every later one. */
  signal?: AbortSignal;
}

interface ApiRequest extends Pick<AxiosRequestConfig, 'data' | 'params'> {
  method: 'GET' | 'POST' | 'DELETE';
  url: keyof paths;
}

type HttpResponse = Pick<AxiosResponse<unknown>, 'status' | 'data' | 'headers'>;

/** Resolves to a body that matches `responseSchema`, or rejects with an ApiError. */
export async function sendRequest<Body>(
  connection: Connection,
  request: ApiRequest,
  responseSchema: z.ZodMiniType<Body>,
): Promise<Body> {
  return parseResponse(request.url, await fetchResponse(connection, request), responseSchema);
}

/** Returns a body that matches `responseSchema`, or throws an ApiError. */
export function parseResponse<Body>(
  url: keyof paths,
  response: HttpResponse,
  responseSchema: z.ZodMiniType<Body>,
): Body {
  if (response.status >= 300) throw convertErrorResponse(response);
  const body = responseSchema.safeParse(response.data);
  if (!body.success) {
    throw new ApiError('network', `response of ${url} does not match its schema`);
  }
  return body.data;
}

async function fetchResponse(
  { serverUrl, token, signal }: Connection,
  request: ApiRequest,
): Promise<HttpResponse> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer: ReturnType<typeof setTimeout> | null = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);

  function restartTimeout(): void {
    // axios throttles progress events, so one can follow the response.
    if (timer === null) return;
    clearTimeout(timer);
    timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  }

  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);
  try {
    return await axios.request<unknown>({
      ...request,
      baseURL: serverUrl,
      headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
      signal: controller.signal,
      validateStatus: null,
      onUploadProgress: restartTimeout,
      onDownloadProgress: restartTimeout,
    });
  } catch (error) {
    // The AxiosError is not kept as the cause, because it holds the token and the request's text.
    const isTimeout = controller.signal.aborted && !signal?.aborted;
    throw new ApiError(
      isTimeout ? 'timeout' : 'network',
      `${request.url} failed: ${String(error)}`,
    );
  } finally {
    clearTimeout(timer);
    timer = null;
    signal?.removeEventListener('abort', abortRequest);
  }
}

function convertErrorResponse({ status, data, headers }: HttpResponse): ApiError {
  const error = errorResponseSchema.safeParse(data).data?.error;
  if (error) {
    return new ApiError(error.code, error.message, Number(headers['retry-after']) || undefined);
  }
  // A proxy answered. Its size limit applies, but its 401 says nothing about the token.
  const code = status === 413 ? 'payload_too_large' : 'network';
  return new ApiError(code, `response with status ${status} has no error envelope`);
}
