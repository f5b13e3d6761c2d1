import type { ImageSize } from './photo-services';
import { NUMBER_RANGES } from '@/domain/limits';

/** Scales `size` down until its long edge fits the limit. A smaller size is returned as it is. */
export function limitImageSize({ width, height }: ImageSize): ImageSize {
  const { min, max } = NUMBER_RANGES.photoEdge;
  const scale = Math.min(1, max / Math.max(width, height));
  const scaleEdge = (edge: number) => Math.max(min, Math.round(edge * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}
