/** Returns a JPEG copy of `file` with `caption` on a white band along its bottom edge. */
export async function drawCaption(file: File, caption: string): Promise<File> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  const bandHeight = Math.min(width, height) / 8;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;

  // JPEG has no alpha channel, so transparent pixels need a background.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  context.fillRect(0, height - bandHeight, width, bandHeight);

  context.fillStyle = 'black';
  context.font = `bold ${bandHeight * 0.4}px sans-serif`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillText(caption, width / 2, height - bandHeight / 2, width * 0.9);

  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new File([blob], file.name, { type: blob.type });
}
