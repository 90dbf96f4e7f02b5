export async function send({ url, outbox, settings }, route, request) {
  const { token, params, querystring, contentType = contentTypeOf(route, request) } = request;
  const path = route.pattern
    .replace('*', 'any/screen')
    .replaceAll(/:(\w+)/g, (_, name) => encodeURIComponent(asText(params[name]).toWellFormed()));

  const mailProvider = `Basic ${btoa(`reports:${settings.MAIL_REPORTS_PASSWORD}`)}`;

  const response = await fetch(`${url}${path}?${asForm(querystring)}`, {
    method: route.method,
    body: bodyOf(route, request),
    headers: {
      authorization: path.startsWith('/mail-reports/') ? mailProvider : `Bearer ${token}`,
      'content-type': contentType,
      'x-twilio-signature': outbox.smsSignature,
    },
  });

  const type = response.headers.get('content-type') ?? '';
  return { status: response.status, type, text: await response.text() };
}

export function bodyOf(route, { bytes, body }) {
  if (bytes || body === undefined) return bytes;

  return Buffer.from(route.takesForm ? asForm(body) : JSON.stringify(body));
}

function contentTypeOf(route, request) {
  if (route.takesForm) return 'application/x-www-form-urlencoded';

  return request.bytes && !request.body ? 'application/octet-stream' : 'application/json';
}

/** A list becomes a name that is given more than once. */
function asForm(fields) {
  const pairs = Object.entries(fields ?? {})
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => [name, asText(item)]));

  return new URLSearchParams(pairs).toString();
}

function asText(value = '') {
  return typeof value === 'string' ? value : JSON.stringify(value);
}
