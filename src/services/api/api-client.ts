import { errorBodySchema, INSTALLATION_TOKEN_HEADER } from '@parvis/contract/http';
// Metro does not inline a default import, which would evaluate axios during the launch.
import { create as createAxios, isAxiosError, isCancel, type AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import { ApiError } from './api-error';

const DEFAULT_TIMEOUT_MS = 15_000;

interface ApiRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  params?: Record<string, string | number | undefined>;
  body?: unknown;
  headers?: Record<string, string>;
  timeoutMs?: number;
  /** Sends the installation token, for routes that check an owner or limit a client. */
  identifiesInstallation?: boolean;
}

export interface ApiClient {
  /** Rejects with an `ApiError`, also if the body does not match `schema`. */
  requestJson<Data>(request: ApiRequest, schema: ZodType<Data>): Promise<Data>;
  /** `headers` has lowercase names. */
  requestBytes(
    request: ApiRequest,
  ): Promise<{ bytes: Uint8Array; headers: Record<string, unknown> }>;
}

interface ApiClientOptions {
  apiUrl: string;
  getInstallationToken: () => Promise<string>;
  /** Aborts every request in flight. */
  signal: AbortSignal;
}

function createApiError(error: unknown, path: string): unknown {
  if (isCancel(error)) return new ApiError('aborted', `Request to ${path} was aborted`);
  if (!isAxiosError(error)) return error;
  if (!error.response) {
    const kind = error.code === 'ETIMEDOUT' ? 'timeout' : 'network';
    return new ApiError(kind, `Request to ${path} failed: ${kind}`);
  }
  const { status, data, headers } = error.response;
  const bodyError = errorBodySchema.safeParse(data).data?.error;
  return new ApiError('http', `Request to ${path} returned status ${status}`, {
    status,
    code: bodyError?.code,
    field: bodyError?.field,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  });
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  async function sendRequest(
    request: ApiRequest,
    responseType: 'json' | 'arraybuffer',
  ): Promise<AxiosResponse> {
    const headers = { ...request.headers };
    if (request.identifiesInstallation) {
      headers[INSTALLATION_TOKEN_HEADER] = await options.getInstallationToken();
    }
    try {
      return await createAxios().request({
        url: `${options.apiUrl}/${request.path}`,
        method: request.method ?? 'GET',
        params: request.params,
        data: request.body,
        headers,
        responseType,
        timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
        transitional: { clarifyTimeoutError: true },
        signal: options.signal,
      });
    } catch (error) {
      throw createApiError(error, request.path);
    }
  }

  return {
    async requestJson(request, schema) {
      const parsed = schema.safeParse((await sendRequest(request, 'json')).data);
      if (parsed.success) return parsed.data;
      throw new ApiError('invalid_response', `Response of ${request.path} fails its schema`);
    },
    async requestBytes(request) {
      const { data, headers } = await sendRequest(request, 'arraybuffer');
      return { bytes: new Uint8Array(data), headers: { ...headers } };
    },
  };
}
