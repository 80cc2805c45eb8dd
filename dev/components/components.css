.absolute-fill {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
  pointer-events: none;
}

.date-time-input {
  position: relative;
  display: flex;
  flex-grow: 1;
  align-items: center;
  min-height: 48px;
  padding-inline: 14px;
  color: var(--text);
  font: calc(17px * var(--font-scale)) var(--font-regular);
}

.date-time-input input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  padding-inline: 14px 8px;
  border: 0;
  border-radius: 12px;
  outline: 2px solid var(--primary);
  background: var(--surface);
  color: inherit;
  font: inherit;
  opacity: 0;
}

.date-time-input input:focus-within {
  opacity: 1;
}
