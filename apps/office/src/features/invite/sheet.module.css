.sheet {
  position: relative;
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  aspect-ratio: 8.5 / 11;
  outline: 1px solid var(--hairline);
  background: white;
  color: black;
}

.sheet[data-quartered] {
  grid-template: repeat(2, minmax(0, 1fr)) / repeat(2, minmax(0, 1fr));
}

.cutMarks {
  position: absolute;
  inset: 0;
  stroke: black;
  stroke-width: 0.5;
}

.card {
  container-type: size;
}

/* The margin clears the quarter of an inch that an office printer cannot reach. */
.frame {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 1.8cqw;
  height: calc(100cqh - 13cqw);
  margin: 6.5cqw;
  padding: 3.5cqw;
  border: 0.9cqw double black;
  font-family: var(--mantine-font-family-headings);
  line-height: 1.3;
  text-align: center;
  text-rendering: geometricPrecision;
}

.frame p {
  margin: 0;
}

.ornament {
  flex: none;
  width: 32cqw;
  stroke: black;
}

.parish {
  max-width: 100%;
  font-weight: 600;
  line-height: 1.12;
  text-wrap: balance;
}

.languages {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 3cqw;
  font-size: 2.8cqw;
}

.languages em {
  display: block;
  font-size: 4.2cqw;
}

.code {
  flex: 1 1 0;
  width: 100%;
  min-height: 0;
}

.address {
  font-weight: 700;
  white-space: nowrap;
}

.smallPrint {
  font: 1.95cqw / 1.2 var(--mantine-font-family);
}

.sheet:not([data-quartered]) .smallPrint {
  font-size: 1.4cqw;
}

.printed {
  display: none;
}

@page sheet {
  size: letter portrait;
  margin: 0;
}

@media print {
  body:has(> .printed) {
    page: sheet;
    background: white;
  }

  body:has(> .printed) > :not(.printed) {
    display: none;
  }

  .printed {
    display: block;
  }

  .sheet {
    outline: none;
  }
}
