export async function openReader(device, tileLabel) {
  await device.tap('New conversation');
  await device.tap(tileLabel);
}

export async function choosePicture(device, buttonLabel, buffer) {
  const [fileChooser] = await Promise.all([device.page.waitForEvent('filechooser'), device.tap(buttonLabel)]);
  await fileChooser.setFiles({ name: 'card.jpg', mimeType: 'image/jpeg', buffer });
}
