import { useEffect, useState, type SyntheticEvent } from 'react';

/** An email's own HTML, at its full height. The frame may run no script. */
export function EmailFrame({ html }: { html: string }) {
  const [body, setBody] = useState<HTMLElement>();
  const [height, setHeight] = useState(480);

  useEffect(() => {
    if (!body) return undefined;

    const observer = new ResizeObserver(() => {
      // A frame that has been replaced measures nothing.
      if (body.offsetHeight > 0) setHeight(body.offsetHeight);
    });
    observer.observe(body);
    return () => observer.disconnect();
  }, [body]);

  function onLoad({ currentTarget: { contentDocument } }: SyntheticEvent<HTMLIFrameElement>) {
    // Our pages refuse to be framed, so a link has to open in a tab.
    for (const link of contentDocument?.links ?? []) link.target = '_blank';

    setBody(contentDocument?.body);
  }

  return (
    <iframe
      // A frame whose content changed would add to the browser's history.
      key={html}
      title="The email"
      srcDoc={html}
      sandbox="allow-same-origin allow-popups allow-popups-to-escape-sandbox"
      onLoad={onLoad}
      style={{ display: 'block', width: '100%', height, border: 0 }}
    />
  );
}
