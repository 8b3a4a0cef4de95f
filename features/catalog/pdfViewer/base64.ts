/** Stays far below every engine's limit on the argument count of a call. */
const SLICE_BYTE_COUNT = 8192;

export function encodeBase64(bytes: Uint8Array): string {
  let binary = '';
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTE_COUNT)
    binary += Reflect.apply(String.fromCharCode, null, bytes.subarray(offset, offset + SLICE_BYTE_COUNT)) as string;
  return btoa(binary);
}

export function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}
