/** Many desktop browsers have no share sheet, so the web copies the link. */
export async function shareLink(_title: string, url: string): Promise<'shared' | 'copied'> {
  await navigator.clipboard.writeText(url);
  return 'copied';
}
