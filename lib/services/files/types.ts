export const FILE_TYPES = {
  text: { mimeType: 'text/plain', UTI: 'public.utf8-plain-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export interface TextFile {
  name: string;
  type: keyof typeof FILE_TYPES;
  text: string;
}

/** The bytes of the file that the user chose, or why there are none. */
export type Picked = Uint8Array | 'cancelled' | 'tooLarge';
