interface Download {
  /** After redirects. */
  url: string;
  status: number;
  headers: Headers;
  bytes: Buffer;
}

interface DownloadOptions {
  maxByteCount: number;
  /** Covers the whole exchange, the body included. */
  timeoutMs: number;
  headers?: Headers;
  /** Statuses outside 2xx that resolve instead of rejecting. */
  acceptedStatuses?: number[];
}

export function assertMaxSize(source: string, byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) throw new Error(`${source} is larger than ${maxByteCount} bytes`);
}

/** Stops the download as soon as the body exceeds `maxByteCount`. */
export async function readResponseBody(response: Response, maxByteCount: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    assertMaxSize(response.url, byteCount, maxByteCount);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Sends a GET request. Each error message names the URL and the cause. */
export async function downloadUrl(
  url: string,
  { maxByteCount, timeoutMs, headers, acceptedStatuses = [] }: DownloadOptions,
): Promise<Download> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, { headers, signal });
    if (!response.ok && !acceptedStatuses.includes(response.status)) {
      await response.body?.cancel();
      throw new Error(`${url} returned status ${response.status}`);
    }
    const bytes = await readResponseBody(response, maxByteCount);
    return { url: response.url, status: response.status, headers: response.headers, bytes };
  } catch (error) {
    if (signal.aborted) throw new Error(`${url} timed out after ${timeoutMs} ms`, { cause: error });
    // `fetch` reports every network failure as "fetch failed", with the reason in `cause`.
    const { cause } = error as { cause?: Error };
    throw cause ? new Error(`${url} is unreachable: ${cause.message}`, { cause }) : error;
  }
}
