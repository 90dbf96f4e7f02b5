.calendar {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: var(--mantine-spacing-xl);
}
.month {
  flex: 5 1 36rem;
  min-width: 0;
  container-type: inline-size;
}
.panel {
  flex: 1 1 17rem;
  min-width: 0;
}

.grid {
  width: 100%;
  table-layout: fixed;
  border-collapse: collapse;
}

.grid th {
  padding: 4px 8px;
  color: var(--faded);
  text-align: left;
}

.day {
  height: 6.75rem;
  padding: 4px 6px;
  border: 1px solid var(--hairline);
  background: var(--raised);
  vertical-align: top;
  cursor: pointer;
}

.day[data-outside='true'] {
  background: none;
  color: var(--faded);
}

.day[aria-selected='true'] {
  background: var(--mantine-color-accent-light);
  box-shadow: inset 0 0 0 1px var(--accent);
}

.day:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: -2px;
}

.number {
  display: inline-block;
  min-width: 1.5rem;
  border-radius: 1rem;
  font-weight: 600;
  font-size: 0.875rem;
  line-height: 1.5rem;
}

.day[aria-current='date'] .number {
  background: var(--accent);
  color: var(--raised);
  text-align: center;
}

/* It shrinks with the month, so that a day holds a word such as "Presentation". */
.day .feast {
  font-family: var(--mantine-font-family-headings);
  font-size: clamp(0.625rem, 1.75cqi, var(--mantine-font-size-xs));
  line-height: 1.25;
  overflow-wrap: normal;
}

.line {
  display: flex;
  align-items: center;
  gap: 3px;
}

/* A narrow day has room for the marks alone. The day's panel has the rest. */
@container (width < 34rem) {
  .day {
    padding: 2px;
  }

  .number {
    display: block;
    width: 1.5rem;
  }

  .day .feast {
    font: 600 0.625rem / 1.2 var(--mantine-font-family);
  }

  .line {
    display: inline-flex;
    gap: 1px;
  }

  .line[data-cancelled='true'] > span {
    opacity: 0.4;
    text-decoration: line-through;
  }

  .words {
    width: 0;
  }
}
