const OWN_PICTURE = /^\/pictures\/([\da-f]{32})(-small)?\.webp$/;

export interface PictureRef {
  hash: string;
  small: boolean;
}

export function pictureAddress({ hash, small }: PictureRef): string {
  return `/pictures/${hash}${small ? '-small' : ''}.webp`;
}

/** Null for an address that is not one of our own pictures. */
export function readPictureUrl(address: string): PictureRef | null {
  const [, hash, small] = OWN_PICTURE.exec(address) ?? [];
  return hash ? { hash, small: small !== undefined } : null;
}

/** The small twin of one of our pictures. A picture hosted elsewhere has none, so it stands for itself. */
export function thumbnailOf(address: string): string {
  const own = readPictureUrl(address);
  return own ? pictureAddress({ hash: own.hash, small: true }) : address;
}
