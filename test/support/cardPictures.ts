import sharp from 'sharp';

const escapeXml = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** Draws `lines` on a card that lies on a table, and returns the picture as a JPEG. */
export async function renderCardPicture(
  lines,
  { paper = '#fafafa', ink = '#222222', table = '#8a6642', font = 'sans-serif', angle = 0 } = {},
) {
  const texts = lines.map(
    ({ text, frame }) =>
      `<text x="${frame.left}" y="${frame.top + 0.8 * frame.height}" font-size="${frame.height / 1.3}">${escapeXml(text)}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="1280">
    <rect width="1280" height="1280" fill="${table}"/>
    <g transform="rotate(${angle} 640 640) translate(140 340)" fill="${ink}" font-family="${font}">
      <rect width="1000" height="600" fill="${paper}"/>${texts.join('')}
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).blur(0.7).jpeg({ quality: 75 }).toBuffer();
}
