export const CONTROL_STYLES = `
  .panel-card {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 12px;
    align-content: start;
    padding: 16px;
    border: 1px solid var(--outlineVariant);
    border-radius: 10px;
    background: var(--surface);
  }

  .panel-card h2 {
    display: flex;
    gap: 8px;
    align-items: center;
    margin: 0;
    font: 700 15px/20px var(--font);
  }

  .panel-row {
    display: flex;
    gap: 8px;
    align-items: end;
  }

  .panel-field {
    display: grid;
    flex: 1;
    gap: 4px;
    min-width: 0;
  }

  .panel-field > span {
    color: var(--onSurfaceVariant);
    font: 600 11px/16px var(--font);
    letter-spacing: 0.7px;
    text-transform: uppercase;
  }

  .panel-field > :is(select, input:not([type="range"])) {
    box-sizing: border-box;
    width: 100%;
    height: 40px;
    padding: 0 10px;
    border: 1px solid var(--outlineVariant);
    border-radius: 10px;
    background: var(--background);
    color: inherit;
    font: inherit;
    text-overflow: ellipsis;
  }

  /* The two gradients draw the arrow. */
  .panel-card .panel-field > select {
    padding-right: 28px;
    appearance: none;
    background:
      linear-gradient(45deg, transparent 50%, var(--onSurfaceVariant) 50%) right 17px center / 5px 5px no-repeat,
      linear-gradient(135deg, var(--onSurfaceVariant) 50%, transparent 50%) right 12px center / 5px 5px no-repeat,
      var(--background);
    cursor: pointer;
  }

  .panel-button {
    min-width: 84px;
    height: 40px;
    border: 0;
    border-radius: 10px;
    background: var(--primaryContainer);
    color: var(--onPrimaryContainer);
    font: 600 14px/20px var(--font);
    cursor: pointer;
  }

  .panel-button.primary {
    background: var(--primary);
    color: var(--onPrimary);
  }

  .panel-button:hover {
    opacity: 0.88;
  }

  .panel-button:disabled {
    opacity: 0.45;
    cursor: default;
  }

  .panel-segments {
    display: flex;
    padding: 3px;
    border-radius: 10px;
    background: var(--surfaceVariant);
  }

  .panel-segments label {
    position: relative;
    flex: auto;
    border-radius: 8px;
    color: var(--onSurfaceVariant);
    font: 600 13px/34px var(--font);
    text-align: center;
    white-space: nowrap;
  }

  .panel-segments label:has(:checked) {
    background: var(--surface);
    box-shadow: 0 1px 2px rgb(0 0 0 / 18%);
    color: var(--primary);
  }

  .panel-segments label:has(:focus-visible) {
    outline: 2px solid var(--primary);
  }

  .panel-segments input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: pointer;
  }

  .panel-switch {
    display: flex;
    flex: 1;
    gap: 8px;
    align-items: center;
    cursor: pointer;
  }

  .panel-switch input {
    flex: none;
    width: 38px;
    height: 22px;
    margin: 0;
    border-radius: 11px;
    appearance: none;
    background: radial-gradient(circle, var(--surface) 7.5px, transparent 8.5px) left / 22px no-repeat var(--outline);
    cursor: inherit;
  }

  .panel-switch input:checked {
    background-color: var(--primary);
    background-position: right;
  }

  .panel-hint,
  .panel-error {
    margin: 0;
    color: var(--onSurfaceVariant);
    font-size: 13px;
    line-height: 18px;
  }

  .panel-error {
    color: var(--error);
  }
`;
