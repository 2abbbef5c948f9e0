import type * as viewer from './PictureViewer';

/** The gesture and animation libraries are large, so a browser fetches them only when a picture is enlarged. */
export function loadViewer(): Promise<typeof viewer> {
  return import('./PictureViewer');
}
