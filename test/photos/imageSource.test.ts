import { expect, it } from 'vitest';
import { toImageSource } from '@/data/photos/imageSource';

const getCacheKey = (path) => toImageSource(`https://api.test/images/${path}`).cacheKey;

it('keeps the cache key of an image whose URL is signed again', () => {
  expect(getCacheKey('a/full?expires=1&signature=x')).toBe(
    getCacheKey('a/full?expires=2&signature=y'),
  );
});

it('gives an image and its thumbnail different cache keys', () => {
  expect(getCacheKey('a/full?signature=x')).not.toBe(getCacheKey('a/thumbnail?signature=x'));
});
