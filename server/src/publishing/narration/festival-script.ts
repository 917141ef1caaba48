/** Token rules that read 1297 as a year and "Rainier III" as "Rainier the third". */
const VOICE_SETUP = `(voice_cmu_us_slt_arctic_hts)
(set! token_pos_cart_trees (append
  '(("1[1-9][0-9][0-9]" ((year)))
    ("[IVX][IVX]+" ((p.name is War) ((number)) ((century)))))
  token_pos_cart_trees))`;

export interface Utterance {
  text: string;
  waveName: string;
}

/** Festival reads ASCII only. The result holds no quote or backslash, so it stays inside a Scheme string. */
function convertToFestivalText(text: string): string {
  return text
    .normalize("NFKD")
    .replaceAll(/\p{Mark}/gu, "")
    .replaceAll(/œ/gi, "oe")
    .replaceAll(/[‘’]/g, "'")
    .replaceAll(/(?<=\d)–(?=\d)/g, " to ")
    .replaceAll(/ ?[–—] ?/g, ", ")
    .replaceAll(/["\\]|[^ -~]/g, " ");
}

export function formatFestivalScript(utterances: Utterance[]): string {
  const commands = utterances.map(
    ({ text, waveName }) => `(utt.save.wave (SynthText "${convertToFestivalText(text)}") "${waveName}" 'riff)`,
  );
  return [VOICE_SETUP, ...commands].join("\n");
}
