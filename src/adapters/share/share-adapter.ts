export interface SharedText {
  /** The subject, for a recipient app that has one. */
  title: string;
  text: string;
}

export interface ShareAdapter {
  /** Opens the system's share sheet. Also resolves when the user cancels. */
  shareText: (content: SharedText) => Promise<void>;
}
