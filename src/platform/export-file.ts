import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function exportFile(): File {
  return new File(Paths.cache, 'store-delivery-data.json');
}

/** Opens the share sheet. The file stays until the device is wiped, since the app that gets it may read it late. */
export async function shareExport(json: string, dialogTitle: string): Promise<void> {
  const file = exportFile();
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json', dialogTitle });
}

export async function eraseExport(): Promise<void> {
  const file = exportFile();
  if (file.exists) file.delete();
}
