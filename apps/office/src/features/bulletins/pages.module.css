.view {
  isolation: isolate;
  container-type: inline-size;
}

.row {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px 32px;
}

.printed {
  display: block;
  width: 100%;
  height: auto;
  border: 1px solid var(--hairline);
  background: white;
}

[data-choice='leftOut'] .printed {
  opacity: 0.35;
}

@container (min-width: 40rem) {
  .row {
    grid-template-columns: minmax(0, 1fr) 390px;
  }

  /* As tall as the page beside it, however long its text, so that a choice moves nothing. */
  .row[data-choice] > section {
    contain: size;
    min-height: 28rem;
    max-height: none;
  }
}

@container (40rem <= width < 52rem) {
  .row {
    grid-template-columns: minmax(0, 1fr) calc(390px * 0.78);
  }

  .row[data-choice] > section {
    zoom: 0.78;
  }
}
