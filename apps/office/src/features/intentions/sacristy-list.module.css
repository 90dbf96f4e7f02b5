.printed {
  display: none;
  color: black;
  font: 12pt / 1.25 var(--mantine-font-family-headings);
  text-rendering: geometricPrecision;
}

.printed h1 {
  margin: 0;
  font-size: 22pt;
}

.printed p {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  margin: 2pt 0 10pt;
}

.printed small,
.printed thead {
  font: 9pt var(--mantine-font-family);
}

.printed table {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
  text-align: left;
}

.printed thead th:first-child {
  width: 33%;
}

.printed thead th:last-child {
  width: 17%;
}

.printed tbody {
  break-inside: avoid;
}

.printed tbody th {
  padding: 9pt 0 2pt;
  border-bottom: 1pt solid black;
}

.printed th small {
  margin-left: 6pt;
}

.printed td {
  padding: 4pt 8pt 4pt 0;
  border-bottom: 0.5pt solid gray;
  vertical-align: baseline;
}

.printed td:last-child {
  border-left: 0.5pt solid gray;
}

@page sacristy {
  margin: 0.6in 0.75in;
}

@media print {
  body:has(> .printed) {
    page: sacristy;
    background: white;
  }

  body:has(> .printed) > :not(.printed) {
    display: none;
  }

  .printed {
    display: block;
  }
}
