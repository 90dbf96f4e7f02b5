/** A phone keeps `thumbColor` while a switch is on. React Native Web turns the thumb teal. */
export function whitenSwitchThumbs() {
  const sheet = new CSSStyleSheet();

  sheet.replaceSync("div:has(+ input[role='switch']) { background-color: white !important }");
  document.adoptedStyleSheets.push(sheet);
}
