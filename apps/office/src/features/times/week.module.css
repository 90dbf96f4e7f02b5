.frame {
  container-type: inline-size;
}

.week {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: 1px;
  border: 1px solid var(--hairline);
  background: var(--hairline);
}

.day {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 4px;
  padding: 4px;
  background: var(--raised);
}

.dayName {
  margin: 4px;
  font: 600 1rem / 1.5 var(--mantine-font-family-headings);
}

/* Keeps a button that takes the focus clear of the Save bar. */
.day button {
  scroll-margin-bottom: 5rem;
}

.day .time {
  display: flex;
  flex-direction: column;
  padding: 4px 6px;
  border: 1px solid transparent;
  border-left: 4px solid var(--category);
  border-radius: var(--mantine-radius-sm);
  background: color-mix(in srgb, var(--category) 11%, var(--raised));
}

/* A time that is not held every week of the year. */
.day .time[data-limited='true'] {
  border-color: var(--category);
  border-style: dashed dashed dashed solid;
  background: none;
}

.day .time[data-removed='true'] {
  border-color: var(--hairline);
  background: none;
  color: var(--faded);
}

.add {
  justify-self: start;
}

@container (width < 48rem) {
  .week {
    grid-template-columns: minmax(0, 1fr);
  }

  .day {
    grid-template-columns: repeat(auto-fill, minmax(8.5rem, 1fr));
    padding: 4px 8px 8px;
  }

  .dayName {
    grid-column: 1 / -1;
  }
}
