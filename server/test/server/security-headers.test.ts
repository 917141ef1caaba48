import { afterAll, expect, it } from "vitest";
import { getMediaUrl, storeMediaFile } from "../../src/modules/media/media-store.ts";
import { createTestApp } from "../support/test-app.ts";

const { app, dataDirectory, destroyApp } = await createTestApp();
afterAll(destroyApp);

const mediaUrl = getMediaUrl(await storeMediaFile(dataDirectory, "image", "jpg"));

it.each([
  ["a JSON response", "/areas"],
  ["a media file", mediaUrl],
  ["an unknown path", "/unknown"],
  ["a refused request", "/trips"],
])("sets the security headers on %s", async (_, url) => {
  const response = await app.inject(url);

  expect(response.headers).toMatchObject({
    "content-security-policy": "default-src 'none'",
    "cross-origin-resource-policy": "cross-origin",
    "strict-transport-security": "max-age=31536000; includeSubDomains",
    "x-content-type-options": "nosniff",
  });
});
