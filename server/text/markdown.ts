// Raw HTML stays text, and pictures are not fetched, so that a document tells no other site who reads it.
import type { MarkdownIt, Token } from 'markdown-it';
import type { DocumentBlock } from '../../core/contract/server-info';
import { alreadyEscaped, type Html } from './html';

let loaded: Promise<Record<'full' | 'linksOnly', MarkdownIt>> | undefined;

function parsers(): NonNullable<typeof loaded> {
  return (loaded ??= import('markdown-it').then(({ default: Parser }) => ({
    // A postal address is typed one line under another, so single line breaks are kept.
    full: new Parser({ linkify: true, breaks: true }).disable('image'),
    linksOnly: new Parser('zero', { linkify: true }).enable('linkify'),
  })));
}

/** Each line becomes a paragraph, and each web or e-mail address in it a link. */
export async function linkedParagraphs(text: string): Promise<Html> {
  return alreadyEscaped((await parsers()).linksOnly.render(text.replaceAll('\n', '\n\n')));
}

export async function markdownToHtml(markdown: string): Promise<Html> {
  const { full } = await parsers();
  const tokens = full.parse(markdown, {});
  // The page has its own first heading.
  for (const token of tokens) if (token.tag === 'h1') token.tag = 'h2';
  return alreadyEscaped(full.renderer.render(tokens, full.options, {}));
}

function runsOf(tokens: Token[]): DocumentBlock['runs'] {
  let stress = 0;
  let url: string | null = null;
  return tokens.flatMap((token) => {
    if (token.tag === 'strong' || token.tag === 'em') stress += token.nesting;
    if (token.tag === 'a') url = token.attrGet('href')?.toString() ?? null;
    const text = token.tag === 'br' ? '\n' : token.content;
    return text ? { text, strong: stress > 0, url } : [];
  });
}

/** For the app, which draws no HTML. A table row becomes one line. */
export async function markdownToBlocks(markdown: string): Promise<DocumentBlock[]> {
  const blocks: DocumentBlock[] = [];
  // For each open list, the next item's number, or null for bullets.
  const lists: { next: number | null }[] = [];
  let marker = '';
  for (const token of (await parsers()).full.parse(markdown, {})) {
    const { type } = token;
    if (type === 'bullet_list_open') lists.push({ next: null });
    if (type === 'ordered_list_open') lists.push({ next: Number(token.attrGet('start') ?? 1) });
    if (type.endsWith('_list_close')) lists.pop();
    if (type === 'list_item_open') {
      const list = lists.at(-1)!;
      marker = list.next === null ? '•' : `${list.next++}.`;
    }
    if (['heading_open', 'paragraph_open', 'tr_open', 'fence', 'code_block'].includes(type)) {
      blocks.push({ heading: type === 'heading_open', depth: lists.length, marker, runs: [] });
      marker = '';
    }
    if (token.content) {
      const { runs } = blocks.at(-1)!;
      if (runs.length > 0) runs.push({ text: ' · ', strong: false, url: null });
      runs.push(...runsOf(token.children ?? [token]));
    }
  }
  return blocks;
}
