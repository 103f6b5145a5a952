// Metro evaluates a default import eagerly, so axios has this module, which the launch does not load.
import { errorBodySchema } from '@parvis/contract/http';
import axios, { isAxiosError, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ApiError } from './api-error';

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

/** Rejects with an `ApiError`. `path` is relative to `config.baseURL`. */
export async function sendHttpRequest(
  path: string,
  config: AxiosRequestConfig,
): Promise<AxiosResponse> {
  try {
    return await axios.request({
      ...config,
      url: path,
      transitional: { clarifyTimeoutError: true },
    });
  } catch (error) {
    throw createApiError(error, path);
  }
}
