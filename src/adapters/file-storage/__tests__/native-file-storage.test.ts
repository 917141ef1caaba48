import { File, Paths } from "expo-file-system";
import { createServices } from "@/app/create-services";
import { buildArea } from "@/test/builders/catalog";
import { createFakeAdapters } from "@/test/create-fake-adapters";
import { downloadArea } from "@/test/download-area";
import { servePackages } from "@/test/fake-api/serve-packages";
import { mockFileDigest } from "@/test/native-modules/expo-file-system";
import { createNativeFileStorage } from "../native-file-storage";

const PATH = "areas/track.m4a";

function encodeText(text: string) {
  return new TextEncoder().encode(text);
}

beforeEach(() => {
  mockFileDigest();
  for (const entry of Paths.document.list()) entry.delete();
});

it("creates a file and its directories under the document directory", async () => {
  const fileStorage = createNativeFileStorage();

  await fileStorage.appendBytes(PATH, encodeText("audio"));

  expect(await new File(Paths.document, "downloads/areas/track.m4a").text()).toBe("audio");
});

it("appends to an existing file", async () => {
  const fileStorage = createNativeFileStorage();
  await fileStorage.appendBytes(PATH, encodeText("first "));

  await fileStorage.appendBytes(PATH, encodeText("second"));

  expect(await fileStorage.readText(PATH)).toBe("first second");
  expect(await fileStorage.getFileSize(PATH)).toBe(12);
});

it("closes the file when a write fails", async () => {
  const handle = { writeBytes: () => Promise.reject(new Error("No space left on device")), close: jest.fn() };
  jest.spyOn(File.prototype, "open").mockReturnValue(handle);

  const result = createNativeFileStorage().appendBytes(PATH, encodeText("audio"));

  await expect(result).rejects.toThrow("No space left on device");
  expect(handle.close).toHaveBeenCalledTimes(1);
});

it("lists relative paths, without deleted files", async () => {
  const fileStorage = createNativeFileStorage();
  await fileStorage.appendBytes(PATH, encodeText("audio"));
  await fileStorage.appendBytes("areas/cover.jpg", encodeText("image"));

  await fileStorage.deleteFile(PATH);

  expect(await fileStorage.listFiles("areas")).toEqual(["areas/cover.jpg"]);
});

it.each([
  { method: "listFiles", path: "areas", expectedResult: [] },
  { method: "getFileSize", path: PATH, expectedResult: 0 },
  { method: "deleteFile", path: PATH, expectedResult: undefined },
])("$method resolves with $expectedResult for a missing path", async ({ method, path, expectedResult }) => {
  expect(await createNativeFileStorage()[method](path)).toEqual(expectedResult);
});

it("reports the available disk space", async () => {
  jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(123_000_000);

  expect(await createNativeFileStorage().getFreeBytes()).toBe(123_000_000);
});

it("gives the player a downloaded track's file after a cold start in airplane mode", async () => {
  const adapters = { ...createFakeAdapters(), fileStorage: createNativeFileStorage() };
  servePackages(adapters.network, buildArea());
  await downloadArea(await createServices(adapters), buildArea());
  adapters.network.setCondition("offline");
  const { catalog } = await createServices(adapters);

  const { mediaUrl } = await catalog.getTrackPlayback("track-1", "en");

  expect(mediaUrl).toMatch(/^file:\/\/.*\.m4a$/);
  expect(await new File(mediaUrl).text()).toBe("Content of /media/track-1.m4a");
});
