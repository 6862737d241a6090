export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBase64(): Promise<string>;
}

/** Each picker resolves with null when the user cancels, and rejects when it cannot open. */
export interface Pickers {
  pickPhoto(source: 'camera' | 'library'): Promise<PickedFile | null>;
  pickSpreadsheet(): Promise<PickedFile | null>;
}
