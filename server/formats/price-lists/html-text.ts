export interface HtmlReader {
  /** A description's markup as plain paragraphs. */
  toText(html: string): string;
  /** Turns "&amp;" into "&", and leaves everything else as it is. */
  decodeEntities(text: string): string;
}

/** The library is loaded on first use, since most commands never need it. */
export async function loadHtmlReader(): Promise<HtmlReader> {
  const { compile } = await import('html-to-text');
  const toText = compile({
    wordwrap: false,
    limits: { maxDepth: 100 },
    selectors: [
      { selector: 'img', format: 'skip' },
      { selector: 'a', options: { ignoreHref: true } },
    ],
  });
  return {
    toText,
    decodeEntities: (text) =>
      !text.includes('&') ? text : text.replace(/&#?\w{2,8};/g, (entity) => toText(entity) || ' '),
  };
}
