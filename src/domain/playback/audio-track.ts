export interface AudioTrack {
  id: string;
  title: string;
  durationSec: number;
  language: string;
  isPreview: boolean;
  isFree: boolean;
  credit: string | null;
}
