/* Below Mantine's `md`, a row's cells are stacked beside its checkbox. */
@media (width < 62em) {
  .table tr {
    display: grid;
    grid-template-columns: 2.75rem minmax(0, 1fr) auto;
    row-gap: 4px;
    padding: 12px 0;
  }

  .table tr > * {
    grid-column: 2;
    padding: 0;
  }

  .table tr > :first-child {
    grid-column: 1;
  }

  .table tr > :last-child {
    grid-area: 1 / 3 / span 3;
  }

  .actions {
    flex-direction: column;
    align-items: flex-end;
  }
}
