.panel {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(270px, 100%), 1fr));
  gap: 12px;
  padding: max(16px, 50dvh - 426px) 12px 16px 0;
  font: 15px/1.35 var(--font-regular);

  * {
    box-sizing: border-box;
  }

  :focus-visible {
    outline: 2px solid var(--primary);
    outline-offset: 2px;
  }

  header {
    grid-column: 1 / -1;
    font-size: 22px;
  }

  h2,
  strong {
    font-family: var(--font-bold);
  }

  h2 {
    margin: 0;
    font-size: 17px;
  }

  p,
  small {
    margin: 0;
    color: var(--text-secondary);
    font-size: 13px;
  }

  [role='alert'] {
    color: light-dark(#b42318, #ff9c92);
  }

  .column,
  section {
    display: flex;
    flex-direction: column;
    gap: 12px;
  }

  section {
    gap: 6px;
    padding: 14px 16px;
    border-radius: 16px;
    background: var(--surface);
  }

  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 32px;
  }

  button,
  select {
    min-height: 34px;
    padding: 6px 12px;
    border: 0;
    border-radius: 10px;
    background: var(--primary-container);
    color: var(--primary);
    font: 14px var(--font-bold);
    cursor: pointer;
  }

  button:active {
    opacity: 0.75;
  }

  button.primary {
    background: var(--primary);
    color: var(--on-primary);
  }

  input {
    margin: 0;
    accent-color: var(--primary);
    cursor: pointer;
  }

  input[type='range'] {
    width: 45%;
    height: 24px;
  }

  input[role='switch'] {
    flex: none;
    width: 42px;
    height: 24px;
    border-radius: 12px;
    appearance: none;
    background: radial-gradient(circle, var(--surface) 8.5px, transparent 9.5px) 0 / 24px no-repeat var(--outline);
    transition: background 120ms;

    &:checked {
      background-color: var(--primary);
      background-position: 100%;
    }
  }

  ul {
    display: grid;
    gap: 4px;
    max-height: 168px;
    margin: 0;
    padding: 0;
    overflow-y: auto;
    list-style: none;

    &:empty {
      display: none;
    }
  }

  .notification {
    display: grid;
    width: 100%;
    background: var(--background);
    color: var(--text);
    font-family: var(--font-regular);
    text-align: start;
  }

  .event {
    display: flex;
    justify-content: space-between;
    padding-top: 4px;
    border-top: 1px solid var(--divider);
    font-size: 13px;
  }
}
