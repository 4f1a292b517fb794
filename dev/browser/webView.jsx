/** An iframe reports no load errors, so `onError` never fires here. */
function Page({ url, title, onLoad }) {
  return <iframe src={url} title={title} onLoad={() => onLoad()} style={{ flex: 1, border: 0 }} />;
}

export const webView = { Page };
