body {
  overflow-wrap: break-word;
}

.rubric,
.mantine-Table-thead th {
  color: var(--accent);
  font: 600 0.75rem / 1.5 var(--mantine-font-family);
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.mantine-Table-thead th {
  color: var(--faded);
}

.mantine-Modal-title {
  font: 600 1.375rem / 1.3 var(--mantine-font-family-headings);
}
