/** The app's paper and ink, as LOOK.md gives them. Pages use plain elements, and few classes. */
export const stylesheet = `
:root {
  color-scheme: light dark;
  --paper: #f6f0e3; --raised: #fdfaf2; --ink: #251d14; --faded: #625545;
  --hairline: #ddd2bc; --accent: #961e19;
}
@media (prefers-color-scheme: dark) {
  :root {
    --paper: #16130f; --raised: #221d17; --ink: #ece2cf; --faded: #b5a892;
    --hairline: #3a3228; --accent: #f29a8e;
  }
}

* { box-sizing: border-box; }
body {
  margin: 0; background: var(--paper); color: var(--ink);
  font: 1.0625rem/1.55 system-ui, sans-serif; overflow-wrap: anywhere;
}
main { max-width: 38rem; margin: 0 auto; padding: 32px 20px; }
article { padding: 12px 0; border-top: 1px solid var(--hairline); }
h1, h2, h3 { font-family: Literata, Georgia, serif; font-weight: 600; line-height: 1.25; }
a { color: var(--accent); }
small { color: var(--faded); }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

label { display: block; font-weight: 600; }
input {
  width: 100%; min-height: 48px; margin: 4px 0 20px; padding: 8px 12px; font: inherit;
  border: 1px solid var(--faded); border-radius: 4px; background: var(--raised); color: inherit;
}
button, .button {
  display: inline-block; min-height: 48px; padding: 12px 20px; border: 0; border-radius: 4px;
  background: var(--accent); color: var(--paper);
  font: inherit; font-weight: 600; text-decoration: none; cursor: pointer;
}

.rubric {
  color: var(--accent); font: 600 0.8125rem system-ui, sans-serif;
  letter-spacing: 0.12em; text-transform: uppercase;
}
.notice { padding: 12px 20px; border: 1px solid var(--hairline); background: var(--raised); }
.as-written { white-space: pre-wrap; }
`;
