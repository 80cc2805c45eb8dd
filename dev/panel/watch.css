.panel .watch-face {
  --primary: #b9a5ff;
  --text-secondary: #aba4c2;
  display: grid;
  align-self: center;
  gap: 6px;
  width: min(244px, 100%);
  margin-block: 4px;
  padding: 18px 14px 12px;
  border-radius: 44px;
  background: #000000;
  color: #ffffff;
  color-scheme: dark;
  text-align: center;

  label,
  p {
    display: grid;
  }

  p {
    grid-template-rows: 1fr 1fr;
  }

  strong {
    color: #ffffff;
  }

  label input[type='range'] {
    width: auto;
    margin-inline: 12px;
  }

  .watch-symptoms,
  .watch-ratings {
    display: grid;
    gap: 6px;
    min-height: 102px;
  }

  .watch-symptoms {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .watch-ratings {
    grid-auto-flow: column;
  }

  button {
    padding: 4px;
    border-radius: 14px;
    background: #2a2347;
    color: #ffffff;
    font-size: 13px;
    overflow-wrap: anywhere;
  }

  button.primary {
    min-height: 42px;
    border-radius: 21px;
    background: #5b3dc4;
    color: #ffffff;
  }
}
