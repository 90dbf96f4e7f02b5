.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.column {
  padding-block: var(--mantine-spacing-xs);
  border-top: 1px solid var(--hairline);
}

.line {
  display: grid;
  grid-template-columns: minmax(0, 1fr) min(17rem, 50vw);
  gap: var(--mantine-spacing-md);
  align-items: center;
  overflow-wrap: anywhere;
}

.answers {
  padding-left: var(--mantine-spacing-md);
  border-left: 2px solid var(--hairline);
}
