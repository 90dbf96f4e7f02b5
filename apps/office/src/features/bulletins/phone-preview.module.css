/* The sizes are those of the phone's theme. */
.phone {
  position: relative;
  max-width: 100%;
  max-height: min(844px, 100vh - 40px);
  overflow-y: auto;
  scrollbar-width: thin;
  padding: 20px 20px 32px;
  border: 1px solid var(--outline);
  border-radius: 24px;
  background: var(--paper);
  font: 18px/27px var(--mantine-font-family-headings);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

:where(.phone) :is(h2, h3, p, dl, dd, figure) {
  margin: 0;
}

.phone header {
  display: grid;
  gap: 8px;
  text-align: center;
}

.phone h2 {
  font-size: 27px;
  font-weight: 600;
  line-height: 34px;
}

.rubric {
  color: var(--accent);
  font: 700 13px/18px var(--mantine-font-family);
  letter-spacing: 1.1px;
  text-transform: uppercase;
}

.aside {
  color: var(--faded);
  font-size: 16px;
  font-style: italic;
  line-height: 23px;
}

.cover {
  margin: -20px -20px 12px;
}

.cover figcaption {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 20px;
  padding: 8px 20px 0;
  color: var(--faded);
  font: 12px/16px var(--mantine-font-family);
}

.cover svg {
  margin-top: -8px;
}

.ornament {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-top: 20px;
}

.ornament::before,
.ornament::after {
  content: '';
  flex: 1;
  border-top: 1px solid var(--hairline);
}

.heading {
  padding-top: 32px;
  color: var(--accent);
  font-size: 22px;
  font-weight: 600;
  line-height: 29px;
}

div:has(> .heading) + div > .heading {
  padding-top: 8px;
  color: var(--ink);
  font-size: 19px;
  line-height: 26px;
}

.paragraph {
  padding-top: 12px;
}

.announcement {
  display: grid;
  gap: 8px;
  margin-top: 20px;
  padding: 20px;
  border: 1px solid var(--hairline);
  border-top: 3px solid var(--accent);
  background: var(--raised);
}

.announcement h3 {
  font-size: 19px;
  font-weight: 600;
  line-height: 26px;
}

.photo {
  margin: 20px -20px 8px;
}

.photo img {
  display: block;
  max-width: 100%;
  margin: 0 auto;
}

.photo[data-small='false'] img {
  width: 100%;
}

.photo[data-small='true'] {
  text-align: center;
}

.photo figcaption {
  padding: 8px 20px 0;
}

.schedule {
  display: grid;
  gap: 8px;
  padding-top: 20px;
}

.schedule dl {
  border-top: 1px solid var(--accent);
  font: 17px/23px var(--mantine-font-family);
}

.schedule dl div {
  display: grid;
  grid-template-columns: 1fr 2fr;
  column-gap: 12px;
  padding: 12px 0;
  border-bottom: 1px solid var(--hairline);
}

.schedule [data-layout='figures'] div {
  grid-template-columns: 1fr auto;
}

.schedule [data-layout='stacked'] div,
.schedule dl div:has(dd:empty) {
  grid-template-columns: 1fr;
}

.schedule dt {
  font-weight: 600;
}
