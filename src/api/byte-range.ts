import type { ByteRange } from "@/domain/download/range-plan";
import type { ApiClient } from "./client";
import { NetworkError } from "./errors";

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
  etag?: string;
  signal: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

interface RangeBody {
  stream: ReadableStream<Uint8Array>;
  rangeBytes: number;
  fileBytes: number;
}

interface ReceivedRange {
  /** A prefix of the range if the file ends, or the connection drops, before its end. Never empty. */
  bytes: Uint8Array<ArrayBuffer>;
  fileBytes: number;
}

/** Null means that the server sent the whole package instead. Any other response, such as a login page, throws. */
function getRangeBody({ status, headers, body }: Response, range: ByteRange): RangeBody | null {
  if (status === 200 && headers.get("Content-Type")?.includes(PACKAGE_CONTENT_TYPE)) return null;

  const contentRange = headers.get("Content-Range") ?? "";
  const fileBytes = Number(CONTENT_RANGE_PATTERN.exec(contentRange)?.[3]);
  const end = Math.min(range.end, fileBytes);
  if (status !== 206 || !body || contentRange !== `bytes ${range.start}-${end - 1}/${fileBytes}`) {
    throw new Error(`Expected status 206 from byte ${range.start}, received ${status} with range "${contentRange}"`);
  }
  return { stream: body, rangeBytes: end - range.start, fileBytes };
}

/** Has no total timeout, so that a slow connection works. It stops only when no bytes arrive. */
async function readRangeBody(body: RangeBody, onProgress: RangeRequest["onProgress"]): Promise<ReceivedRange> {
  const reader = body.stream.getReader();
  const buffer = new Uint8Array(body.rangeBytes);
  let receivedBytes = 0;
  let receivedBytesAtLastCheck = 0;
  let readError: unknown;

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
  } catch (error) {
    readError = error;
  } finally {
    clearInterval(stallTimer);
  }

  if (receivedBytes === 0) throw new NetworkError("The response body ended at 0 bytes", { cause: readError });
  return { bytes: buffer.subarray(0, receivedBytes), fileBytes: body.fileBytes };
}

export async function fetchByteRange(api: ApiClient, rangeRequest: RangeRequest): Promise<ReceivedRange> {
  const { url, range, etag, signal, onProgress } = rangeRequest;
  if (signal.aborted) throw new Error("signal was aborted before the request");

  // Android requests compression by default, and the offsets would then refer to the compressed body.
  const headers = { Range: `bytes=${range.start}-${range.end - 1}`, "Accept-Encoding": "identity" };
  const request = new Request(api.baseUrl + url, { headers: etag ? { ...headers, "If-Range": etag } : headers });
  const abortController = new AbortController();
  const abortRequest = (): void => abortController.abort();

  signal.addEventListener("abort", abortRequest);
  try {
    const body = await api.sendRequest(
      request,
      (response) => Promise.resolve(getRangeBody(response, range)),
      abortController.signal,
    );
    if (!body) throw new PackageChangedError(`The server ignored Range with If-Range ${String(etag)}`);
    return await readRangeBody(body, onProgress);
  } finally {
    signal.removeEventListener("abort", abortRequest);
    // An unread body would otherwise keep downloading.
    abortRequest();
  }
}
