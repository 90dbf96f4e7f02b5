// For pages and mail alike. The tag escapes every value put into it, other than its own results.
export { html, type SafeHtml } from '@remix-run/html-template';
