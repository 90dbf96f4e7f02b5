.month {
  width: 100%;
  table-layout: fixed;
  border-collapse: collapse;
}

.month th {
  padding: 8px;
  color: var(--faded);
  text-align: left;
}

.month td {
  padding: 0;
  border: 1px solid var(--hairline);
}

.day {
  /* Keeps the words for screen readers inside the box that scrolls. */
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 4px;
  height: 7rem;
  padding: 8px;
  color: var(--ink);
  text-decoration: none;
}

.day:hover {
  box-shadow: inset 0 0 0 1px var(--outline);
}

.day[aria-current='date'] {
  box-shadow: inset 0 0 0 2px var(--accent);
}
