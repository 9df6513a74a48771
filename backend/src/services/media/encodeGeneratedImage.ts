import sharp from 'sharp';

const MIN_HD_SIZE = 1024;
const MAX_PIXEL_COUNT = 4096 * 4096;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

/**
 * Returns a JPEG without metadata, in which some servers store the prompt.
 * Rejects an image that is truncated, in another format or smaller than HD.
 */
export async function encodeGeneratedImage(content: Buffer): Promise<Buffer> {
  const image = sharp(content, {limitInputPixels: MAX_PIXEL_COUNT});
  const {format, width, height} = await image.metadata();
  if (
    !ACCEPTED_FORMATS.includes(format) ||
    Math.min(width, height) < MIN_HD_SIZE
  ) {
    throw new Error(
      `Generated image is unusable: format=${format} width=${width} height=${height} MIN_HD_SIZE=${MIN_HD_SIZE}`,
    );
  }
  return image.jpeg({quality: 90}).toBuffer();
}
