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
  padding: 8px 14px;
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
  outline-offset: -1px;
  background: var(--surface);
  color: var(--text);
  opacity: 0;
}

.date-time-input input:focus-within {
  opacity: 1;
}
