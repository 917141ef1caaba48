import { BYTES_PER_MEGABYTE } from "@/constants/units";

const FREE_SPACE_MARGIN_BYTES = 50 * BYTES_PER_MEGABYTE;

export class InsufficientSpaceError extends Error {
  override readonly name = "InsufficientSpaceError";
  /** Rounded up to a megabyte, so that freeing the displayed amount is enough. */
  readonly missingBytes: number;

  constructor(missingBytes: number) {
    super(`Free space is ${missingBytes} bytes below the required amount`);
    this.missingBytes = Math.ceil(missingBytes / BYTES_PER_MEGABYTE) * BYTES_PER_MEGABYTE;
  }
}

export function assertFreeSpace(freeBytes: number, downloadBytes: number): void {
  const missingBytes = downloadBytes + FREE_SPACE_MARGIN_BYTES - freeBytes;
  if (missingBytes > 0) throw new InsufficientSpaceError(missingBytes);
}
