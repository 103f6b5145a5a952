import { INSTALLATION_TOKEN_HEADER } from '@parvis/contract/http';
import type { AxiosResponse } from 'axios';
import type { ZodType } from 'zod';
import { ApiError } from './api-error';
import { sendHttpRequest } from './http-request';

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

export function createApiClient(options: ApiClientOptions): ApiClient {
  async function sendRequest(
    request: ApiRequest,
    responseType: 'json' | 'arraybuffer',
  ): Promise<AxiosResponse> {
    const headers = { ...request.headers };
    if (request.identifiesInstallation) {
      headers[INSTALLATION_TOKEN_HEADER] = await options.getInstallationToken();
    }
    return sendHttpRequest(request.path, {
      baseURL: options.apiUrl,
      method: request.method ?? 'GET',
      params: request.params,
      data: request.body,
      headers,
      responseType,
      timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      signal: options.signal,
      allowAbsoluteUrls: false,
    });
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
