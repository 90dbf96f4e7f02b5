.day {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 12px 32px;
}

.day + .day {
  padding-top: 32px;
  border-top: 1px solid var(--hairline);
}

.heading {
  flex: 1 1 13rem;
}

.times {
  flex: 999 1 28rem;
  min-width: 0;
  container-type: inline-size;
}

.rows {
  margin: 0;
  padding: 0;
  border: 1px solid var(--hairline);
  border-radius: var(--mantine-radius-sm);
  background: var(--raised);
  list-style: none;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 12px;
  min-height: 3.25rem;
  padding: 8px 8px 8px 12px;
}

.row + .row {
  border-top: 1px solid var(--hairline);
}

.row [data-off] {
  color: var(--faded);
  text-decoration: line-through;
}

.time {
  display: flex;
  flex: 1 1 17rem;
  min-width: 0;
  gap: 12px;
  cursor: pointer;
}

.hour {
  flex: 0 0 5.25rem;
  text-align: right;
  white-space: nowrap;
  font-variant-numeric: tabular-nums;
}

.title {
  min-width: 0;
}

/* It is as wide in a row without buttons, so that the ticks before it line up. */
.buttons {
  display: flex;
  width: 4.25rem;
}

.fields {
  display: grid;
  flex-basis: 100%;
  grid-template-columns: repeat(auto-fill, minmax(max(8.5rem, 30%), 1fr));
  gap: 12px;
  padding: 8px 4px 8px 0;
}

.fields > :first-child {
  grid-column: 1 / -1;
}

@container (max-width: 36rem) {
  .hour {
    flex-basis: 4.75rem;
    text-align: left;
  }

  .controls {
    flex-basis: 100%;
    padding-left: 32px;
  }

  .buttons {
    margin-left: auto;
  }
}
