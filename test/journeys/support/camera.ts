import { toBuffer as renderQrCode } from 'qrcode';
import sharp from 'sharp';

/** Controls the picture that Chromium's fake camera shows. It is read each time a page opens the camera. */
export function createCamera(filePath) {
  async function showImage(image, { width = 640, height = 480 } = {}) {
    await sharp(image)
      .resize(width, height, { fit: 'contain', background: 'white' })
      .jpeg({ quality: 92 })
      .toFile(filePath);
  }
  return {
    filePath,
    showImage,
    showQrCode: async (payload) => showImage(await renderQrCode(payload, { width: 480, margin: 12 })),
  };
}
