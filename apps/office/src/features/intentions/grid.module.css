.week {
  container-type: inline-size;
  border-bottom: 1px solid var(--hairline);
}

.day {
  display: grid;
  grid-template-columns: 11rem minmax(0, 1fr);
  column-gap: 16px;
  padding: 4px 0;
  border-top: 1px solid var(--hairline);
}

.date {
  padding: 4px 0;
}

.day[data-today='true'] h3 {
  color: var(--accent);
}

.row {
  display: grid;
  grid-template-columns: 13rem minmax(0, 1fr) 4.5rem;
  align-items: start;
  column-gap: 12px;
  padding: 4px 0;
}

.mass {
  display: flex;
  flex-direction: column;
  justify-content: center;
  min-height: 42px;
}

.mass p {
  line-height: 1.3;
}

.closed {
  align-self: center;
}

.status {
  color: var(--faded);
  font-size: var(--mantine-font-size-sm);
  line-height: 42px;
}

.status[data-failed='true'] {
  color: var(--mantine-color-error);
  font-weight: 600;
}

@container (width < 46rem) {
  .day {
    display: block;
  }
}

@container (width < 32rem) {
  .row {
    grid-template-columns: minmax(0, 1fr) 4.5rem;
  }

  .mass {
    grid-column: 1 / -1;
    min-height: 0;
  }
}
