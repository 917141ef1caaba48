import type { ByteRange } from "@/domain/download/range-plan";
import type { ApiClient } from "./client";

const STALL_CHECK_INTERVAL_MS = 10_000;
const CONTENT_RANGE_PATTERN = /^bytes (\d+)-(\d+)\/(\d+)$/;
const PACKAGE_CONTENT_TYPE = "application/x-tar";

/** The package no longer has the ETag of the manifest. */
export class PackageChangedError extends Error {
  override readonly name = "PackageChangedError";
}

interface RangeRequest {
  /** Relative to the API. */
  url: string;
  range: ByteRange;
  /** Receives the bytes. Must be at least as long as `range`. */
  buffer: Uint8Array<ArrayBuffer>;
  etag?: string;
  signal: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

interface RangeBody {
  reader: ReadableStreamDefaultReader<Uint8Array>;
  firstChunk: Uint8Array;
  fileBytes: number;
}

interface ReceivedRange {
  /** A non-empty view of `buffer`. Shorter than the range if the file ends or the connection drops. */
  bytes: Uint8Array<ArrayBuffer>;
  fileBytes: number;
}

/** Null means that the server sent the whole package instead. Any other response, such as a login page, rejects. */
async function openRangeBody(response: Response, range: ByteRange): Promise<RangeBody | null> {
  const { status, headers, body } = response;
  if (status === 200 && headers.get("Content-Type")?.includes(PACKAGE_CONTENT_TYPE)) return null;

  const contentRange = headers.get("Content-Range") ?? "";
  const fileBytes = Number(CONTENT_RANGE_PATTERN.exec(contentRange)?.[3]);
  const end = Math.min(range.end, fileBytes);
  if (status !== 206 || !body || contentRange !== `bytes ${range.start}-${end - 1}/${fileBytes}`) {
    throw new Error(`Expected status 206 from byte ${range.start}, received ${status} with range "${contentRange}"`);
  }

  const reader = body.getReader();
  const { value: firstChunk } = await reader.read();
  if (!firstChunk) throw new Error(`The body of range "${contentRange}" is empty`);
  return { reader, firstChunk, fileBytes };
}

/** Has no total timeout, so that a slow connection works. It stops only when no bytes arrive. */
async function readRangeBody(body: RangeBody, { buffer, onProgress }: RangeRequest): Promise<ReceivedRange> {
  const { reader, firstChunk, fileBytes } = body;
  buffer.set(firstChunk);
  let receivedBytes = firstChunk.length;
  let receivedBytesAtLastCheck = 0;

  const stallTimer = setInterval(() => {
    if (receivedBytes === receivedBytesAtLastCheck) void reader.cancel();
    receivedBytesAtLastCheck = receivedBytes;
  }, STALL_CHECK_INTERVAL_MS);
  try {
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      buffer.set(chunk.value, receivedBytes);
      receivedBytes += chunk.value.length;
      onProgress?.(receivedBytes);
    }
  } catch {
    // The received prefix is valid. If the connection is still down, the caller's next request rejects.
  } finally {
    clearInterval(stallTimer);
  }
  return { bytes: buffer.subarray(0, receivedBytes), fileBytes };
}

export async function fetchByteRange(api: ApiClient, rangeRequest: RangeRequest): Promise<ReceivedRange> {
  const { url, range, etag, signal } = rangeRequest;
  if (signal.aborted) throw new Error("signal was aborted before the request");

  // Android requests compression by default, and the offsets would then refer to the compressed body.
  const headers = { Range: `bytes=${range.start}-${range.end - 1}`, "Accept-Encoding": "identity" };
  const request = new Request(api.baseUrl + url, { headers: etag ? { ...headers, "If-Range": etag } : headers });
  const abortController = new AbortController();
  const abortRequest = (): void => abortController.abort();

  signal.addEventListener("abort", abortRequest);
  try {
    const body = await api.sendRequest(request, (response) => openRangeBody(response, range), abortController.signal);
    if (!body) throw new PackageChangedError(`The server ignored Range with If-Range ${String(etag)}`);
    return await readRangeBody(body, rangeRequest);
  } finally {
    signal.removeEventListener("abort", abortRequest);
    // An unread body would otherwise keep downloading.
    abortRequest();
  }
}
