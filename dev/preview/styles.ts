const corrections = `
  /* A phone keeps thumbColor while a switch is on. React Native Web turns the thumb teal. */
  div:has(+ input[role='switch']) { background-color: white !important }

  /* On a phone a tab's label runs into the bar's padding. A browser shrinks it, and cuts its tails. */
  a[role='tab'] > div { flex-shrink: 0 }
`;

/** Undoes what a browser draws differently from a phone. */
export function correctBrowserStyles() {
  const sheet = new CSSStyleSheet();

  sheet.replaceSync(corrections);
  document.adoptedStyleSheets.push(sheet);
}
