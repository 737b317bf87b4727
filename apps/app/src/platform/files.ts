import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileToSave, PickedFile } from './fileTypes';

/** The share sheet on a phone, a download in a browser. */
export async function saveFile({ name, mimeType, content }: FileToSave): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

/** Null when the user closes the picker. Any type is offered, since phones mislabel CSV files. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync();
  const picked = assets?.[0];
  if (!picked) return null;
  // The picker hands over a copy in the cache, where a call log's names and numbers must not stay.
  const copy = new File(picked.uri);
  return { name: picked.name, bytes: await copy.bytes().finally(() => copy.delete()) };
}
