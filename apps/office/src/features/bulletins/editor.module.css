.columns {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 32px;
}

.writing {
  flex: 1 1 20rem;
  min-width: 0;
}

/* Wide enough for a printed page beside a phone. */
.pages {
  flex: 0 1 66rem;
  min-width: 0;
}

.preview {
  position: sticky;
  top: 20px;
  max-width: 100%;
}

.block {
  padding-bottom: 20px;
  border-bottom: 1px solid var(--hairline);
}

.scheduleRow {
  display: grid;
  grid-template-columns: 1fr 2fr 40px;
  gap: 8px;
}

@media (max-width: 75em) {
  .preview {
    zoom: 0.78;
  }
}

.cover {
  display: grid;
  align-content: start;
  padding: 8px;
}

.cover:hover,
.cover[aria-pressed='true'] {
  background: var(--raised);
  box-shadow: inset 0 0 0 2px var(--accent);
}
