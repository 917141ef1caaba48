import { currentTrackAtom, playbackStatusAtom, transcriptAtom } from "@/atoms/playback-atoms";
import { buildArea, buildSpot, buildTrack, buildTrackPlayback } from "@/test/builders/catalog";
import { flushPromises } from "@/test/flush-promises";
import { createWalkHarness } from "@/test/guide/walk-harness";

async function playFor20Seconds(getPlayback) {
  const walk = await createWalkHarness();
  walk.adapters.network.addRoute("GET", "/tracks/track-1/playback", ({ query }) =>
    getPlayback(query.language, walk.adapters.clock.getNowMs()),
  );
  await walk.playSpot(1);
  await walk.advanceSeconds(20);
  return walk;
}

describe("a signed URL", () => {
  function createUrlSigner(lifetimeMs: number) {
    let signatureCount = 0;
    return (_, nowMs) => {
      signatureCount += 1;
      return buildTrackPlayback(buildTrack(), {
        mediaUrl: `/media/track-1.m4a?signature=${signatureCount}`,
        expiresAt: new Date(nowMs + lifetimeMs).toISOString(),
      });
    };
  }

  const RENEWED_STATE = {
    uri: "https://api.waytale.test/media/track-1.m4a?signature=2",
    positionSec: 20,
    isPlaying: true,
  };

  it("is renewed at the same position after a long pause", async () => {
    const walk = await playFor20Seconds(createUrlSigner(600_000));
    walk.playback.pausePlayback();
    await walk.advanceSeconds(3600);

    walk.playback.resumePlayback();
    await flushPromises();

    expect(walk.adapters.audio.getState()).toMatchObject(RENEWED_STATE);
  });

  it("is renewed when it fails after a resume from the lock screen", async () => {
    const walk = await playFor20Seconds(createUrlSigner(600_000));
    walk.playback.pausePlayback();
    await walk.advanceSeconds(3600);
    walk.adapters.audio.resumeSource();

    walk.adapters.audio.failSource();
    await flushPromises();

    expect(walk.adapters.audio.getState()).toMatchObject(RENEWED_STATE);
  });

  it("does not start playing when it fails during the pause", async () => {
    const walk = await playFor20Seconds(createUrlSigner(600_000));
    walk.playback.pausePlayback();
    await walk.advanceSeconds(3600);

    walk.adapters.audio.failSource();
    await flushPromises();

    expect(walk.store.get(playbackStatusAtom)).toBe("paused");
  });

  it("is renewed only once when the device clock is ahead of every expiry", async () => {
    const walk = await playFor20Seconds(createUrlSigner(-1));
    walk.adapters.audio.failSource();
    await flushPromises();

    walk.adapters.audio.failSource();

    expect(walk.store.get(playbackStatusAtom)).toBe("failed");
  });
});

describe("a change of narration language", () => {
  const englishPlayback = buildTrackPlayback(buildTrack());
  const chinesePlayback = buildTrackPlayback(buildTrack({ title: "亲王宫", language: "zh", durationSec: 48 }), {
    mediaUrl: "/media/track-1-zh.m4a",
    transcript: "请抬头看。",
  });
  const getBilingualPlayback = (language) => (language === "zh" ? chinesePlayback : englishPlayback);

  it("changes the audio, the duration and the transcript together", async () => {
    const walk = await playFor20Seconds(getBilingualPlayback);

    await walk.settings.updateSettings({ language: "zh" });
    await flushPromises();

    expect(walk.adapters.audio.getState().uri).toBe("https://api.waytale.test/media/track-1-zh.m4a");
    expect(walk.store.get(currentTrackAtom)).toMatchObject({ title: "亲王宫", track: { durationSec: 48 } });
    expect(walk.store.get(transcriptAtom)?.text).toBe("请抬头看。");
  });

  it("does not resume a paused track", async () => {
    const walk = await playFor20Seconds(getBilingualPlayback);
    walk.playback.pausePlayback();

    await walk.settings.updateSettings({ language: "zh" });
    await flushPromises();

    expect(walk.adapters.audio.getState().isPlaying).toBe(false);
  });

  it("translates the title of a track that falls back to its default language", async () => {
    const translatedPlayback = buildTrackPlayback(buildTrack({ title: "亲王宫" }));
    const walk = await playFor20Seconds((language) => (language === "zh" ? translatedPlayback : englishPlayback));

    await walk.settings.updateSettings({ language: "zh" });
    await flushPromises();

    expect(walk.store.get(currentTrackAtom)?.title).toBe("亲王宫");
    expect(walk.adapters.audio.getState().lockScreen?.title).toBe("亲王宫");
  });

  it("translates the area's name", async () => {
    const walk = await createWalkHarness();
    await walk.walkToSpots(1, 2);
    const spots = [buildSpot(), buildSpot({ order: 2, name: "大教堂" })];
    walk.adapters.network.addRoute("GET", "/areas/le-rocher", () => buildArea({ name: "摩纳哥岩", spots }));

    await walk.settings.updateSettings({ language: "zh" });
    await flushPromises();

    expect(walk.store.get(currentTrackAtom)?.subtitle).toBe("摩纳哥岩");
  });

  it("translates the queued titles", async () => {
    const walk = await createWalkHarness();
    await walk.walkToSpots(1, 2);
    const spots = [buildSpot(), buildSpot({ order: 2, name: "大教堂" })];
    walk.adapters.network.addRoute("GET", "/areas/le-rocher", () => buildArea({ name: "摩纳哥岩", spots }));

    await walk.settings.updateSettings({ language: "zh" });
    await flushPromises();

    expect(walk.getQueuedTitles()).toEqual(["大教堂"]);
  });

  it("does not interrupt a track that falls back to its default language", async () => {
    const walk = await playFor20Seconds(() => englishPlayback);

    await walk.settings.updateSettings({ language: "zh" });
    await flushPromises();

    expect(walk.adapters.audio.getState().positionSec).toBe(20);
    expect(walk.store.get(currentTrackAtom)?.track.language).toBe("en");
  });
});
