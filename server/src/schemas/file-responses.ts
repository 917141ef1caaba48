import { z } from "zod";

const fileSchema = z.string().meta({ format: "binary" });

interface FileResponse {
  description: string;
  content: Record<string, { schema: typeof fileSchema }>;
}

/** The success responses of a route that sends a file and supports Range. */
export function createFileResponses(contentType: string): Record<200 | 206, FileResponse> {
  const content = { [contentType]: { schema: fileSchema } };
  return { 200: { description: "The whole file", content }, 206: { description: "The requested range", content } };
}
