.shell {
  display: grid;
  grid-template-columns: 16rem minmax(0, 1fr);
}

.side {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100dvh;
  overflow-y: auto;
  padding: 0 12px 20px;
  border-right: 1px solid var(--hairline);
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0 12px;
  font: 600 1.25rem var(--mantine-font-family-headings);
}

.menu {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 20px;
  padding-top: 32px;
}

.link {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  color: var(--ink);
  text-decoration: none;
}

.link:hover,
.link[aria-current] {
  background: var(--raised);
}

.link[aria-current] {
  box-shadow: inset 3px 0 var(--accent);
  color: var(--accent);
  font-weight: 600;
}

.account {
  margin-top: auto;
  padding: 12px 12px 0;
  border-top: 1px solid var(--hairline);
}

.page {
  padding: 32px clamp(20px, 4vw, 56px) 96px;
  outline: none;
}

.skip {
  position: fixed;
  z-index: 10;
  padding: 12px 20px;
  background: var(--ink);
  color: var(--paper);
}

.skip:not(:focus) {
  translate: 0 -200%;
}

@media (width < 48em) {
  .shell {
    display: block;
  }

  .side {
    position: static;
    height: auto;
    padding-bottom: 12px;
    border-right: 0;
    border-bottom: 1px solid var(--hairline);
  }

  .menu[data-open='false'] {
    display: none;
  }
}
