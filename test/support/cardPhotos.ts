/** Bytes that the server accepts as a JPEG file. They are not a decodable picture. */
export function buildCardPhoto(content = 'card photo') {
  return Buffer.from(`\xFF\xD8\xFF ${content}`, 'latin1');
}

/** Returns the media URL. */
export async function uploadCardPhoto(client) {
  return (await client.upload('/media', buildCardPhoto())).body.url;
}
