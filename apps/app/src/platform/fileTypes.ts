export interface FileToSave {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface PickedFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}
