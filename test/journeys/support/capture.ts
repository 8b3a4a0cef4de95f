export async function openReader(device, tileLabel) {
  await device.tap('New conversation');
  await device.tap(tileLabel);
}

export function choosePicture(device, buttonName, buffer) {
  return device.chooseFile(buttonName, { name: 'card.jpg', mimeType: 'image/jpeg', buffer });
}
