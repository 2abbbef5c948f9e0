/** Many desktop browsers have no share sheet, so the web copies the text. */
export async function shareText(_title: string, message: string): Promise<'shared' | 'copied'> {
  await navigator.clipboard.writeText(message);
  return 'copied';
}
