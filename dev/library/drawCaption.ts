/** Returns a JPEG copy of `file` with `caption` on a white band added above it. */
export async function drawCaption(file: File, caption: string): Promise<File> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  const bandHeight = Math.round(Math.min(width, height) / 6);
  const canvas = new OffscreenCanvas(width, bandHeight + height);
  const context = canvas.getContext('2d')!;

  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, bandHeight);
  bitmap.close();

  context.fillStyle = 'black';
  context.font = `bold ${bandHeight / 4}px sans-serif`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillText(caption, width / 2, bandHeight / 2, width * 0.9);

  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new File([blob], file.name, { type: blob.type });
}
