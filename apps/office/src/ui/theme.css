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

/* In the accent's red, a field with the focus would look like one with a mistake. */
.mantine-Input-input:focus-within:not([data-error]) {
  border-color: var(--ink);
  box-shadow: 0 0 0 1px var(--ink);
}

.mantine-Input-input[data-error]:focus-within {
  box-shadow: 0 0 0 1px var(--mantine-color-error);
}

/* A long address must not push a row's buttons out of a narrow window. */
.mantine-Table-tbody th {
  overflow-wrap: anywhere;
}
