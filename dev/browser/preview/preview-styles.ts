/** Inline, because `expo start --no-dev` does not serve imported style sheets. */
export const PREVIEW_STYLES = `
  .preview {
    display: flex;
    flex: 1;
    gap: clamp(20px, 3vw, 48px);
    justify-content: center;
    min-width: 0;
    padding: 0 20px;
    background: var(--background);
    color: var(--onSurface);
    color-scheme: light dark;
    accent-color: var(--primary);
    font: 14px/20px var(--font);
  }

  .phone {
    display: flex;
    flex: none;
    flex-direction: column;
    align-self: center;
    height: min(844px, 100vh - 48px);
    padding: 8px;
    border: 2px solid #4a5557;
    border-radius: 44px;
    background: #000;
    box-shadow: 0 20px 48px rgb(8 20 23 / 28%);
    color: #fff;
  }

  /* The home indicator. */
  .phone::after {
    content: "";
    width: 120px;
    height: 4px;
    margin: 12px auto 2px;
    border-radius: 2px;
    background: #fff9;
  }

  .phone iframe {
    flex: 1;
    width: 390px;
    min-height: 0;
    border: 0;
    border-radius: 16px;
    background: var(--background);
  }

  .phone-status-bar {
    display: flex;
    gap: 6px;
    align-items: center;
    height: 28px;
    padding: 0 26px 4px;
    font: 600 13px/18px var(--font);
  }

  .phone-status-bar time {
    flex: 1;
  }

  .panel {
    display: grid;
    flex: 0 1 800px;
    grid-template-columns: repeat(auto-fit, minmax(min(350px, 100%), 1fr));
    gap: 12px;
    align-content: safe center;
    min-width: 0;
    padding: 16px 0;
    overflow-y: auto;
  }

  .panel > header {
    display: flex;
    grid-column: 1 / -1;
    gap: 12px;
    align-items: center;
    margin-bottom: 4px;
  }

  .panel h1 {
    margin: 0;
    font: 700 22px/28px var(--font);
    letter-spacing: -0.4px;
  }

  .panel-column {
    display: flex;
    flex-direction: column;
    gap: 12px;
  }

  .panel-column > :last-child {
    flex: 1;
  }

  .journey-status,
  .journey-narrations li {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .journey-status {
    flex: 1;
    font-weight: 600;
  }

  .journey-distance {
    font-variant-numeric: tabular-nums;
  }

  .journey-progress {
    flex: 1;
    align-self: center;
    min-width: 0;
    margin-right: 4px;
    accent-color: var(--tertiary);
  }

  .journey-narrations {
    margin: 0;
    padding: 0;
    columns: 2;
    list-style-position: inside;
    font-size: 12px;
    line-height: 18px;
  }
`;
