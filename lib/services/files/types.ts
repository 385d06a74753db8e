export const FILE_TYPES = {
  text: { mimeType: 'text/plain', UTI: 'public.utf8-plain-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export interface TextFile {
  name: string;
  type: keyof typeof FILE_TYPES;
  text: string;
}

export interface PickedFile {
  /** Null if it is larger. It can be read once. */
  bytesUpTo(largestBytes: number): Promise<Uint8Array | null>;
}
