import * as viewer from './PictureViewer';

export async function loadViewer(): Promise<typeof viewer> {
  return viewer;
}
