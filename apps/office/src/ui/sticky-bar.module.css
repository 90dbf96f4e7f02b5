.bar {
  position: sticky;
  bottom: 0;
  z-index: 2;
  padding: 12px 0;
  border-top: 1px solid var(--outline);
  background: var(--paper);
}

/* A control that takes the focus must not hide behind the bar. */
html:has(.bar) {
  scroll-padding-bottom: 6rem;
}

/* The bar's own buttons are in view already, so their focus must not move the page. */
.bar button {
  scroll-margin: 6rem 0 -6rem;
}

/* A toast must not cover them. */
html:has(.bar) :global(.mantine-Notifications-root) {
  margin-bottom: 10rem;
}
