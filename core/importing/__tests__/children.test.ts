import { describe, expect, it } from 'vitest';
import { findMatchingBaby } from '..';
import { createFile, loadFixture, readRecords } from './support';

async function countRecordsByChild(files) {
  const { children } = await readRecords(files);
  return children.map(({ profile, entries }) => [profile.name, entries.length]);
}

describe('children across files', () => {
  it('keeps twins apart', async () => {
    const files = ['baby-buddy/sleep.csv', 'baby-buddy/diaper.csv'].map(loadFixture);
    expect(await countRecordsByChild(files)).toEqual([
      ['Ada', 3],
      ['Can', 1],
    ]);
  });

  it('joins a file without child ids to the child of the same name', async () => {
    const sleepFile = createFile(
      'child_first_name,start,end,nap\nCAN,2026-03-14 13:00:00,2026-03-14 14:00:00,1',
    );
    expect(await countRecordsByChild([loadFixture('baby-buddy/child.csv'), sleepFile])).toEqual([
      ['Ada', 0],
      ['Can', 1],
    ]);
  });

  it('gives pumping, which names no child, to the only child', async () => {
    const files = ['baby-tracker/pump.csv', 'baby-tracker/Ada_sleep.csv'].map(loadFixture);
    expect(await countRecordsByChild(files)).toEqual([['Ada', 3]]);
  });

  it('keeps two unnamed files of one kind apart', async () => {
    const files = ['glow/sleep.csv', 'glow/sleep.csv'].map(loadFixture);
    expect(await countRecordsByChild(files)).toHaveLength(2);
  });
});

describe('findMatchingBaby', () => {
  const ipek = { id: 'ipek', name: 'İpek', birthDate: '2025-09-20' };
  const can = { id: 'can', name: 'Can', birthDate: '2025-09-20' };

  it.each([
    ['a name in another case', { profile: { name: 'IPEK' } }, [can, ipek], ipek],
    ['the id of a renamed baby', { sourceId: 'can', profile: { name: 'Bebek' } }, [can, ipek], can],
    ['no name and one baby', { profile: {} }, [ipek], ipek],
    ['no name and two babies', { profile: {} }, [can, ipek], undefined],
    ['another name', { profile: { name: 'Ada' } }, [ipek], undefined],
    ['another birth date', { profile: { name: 'Can', birthDate: '2023-01-01' } }, [can], undefined],
  ])('handles %s', (_, child, babies, expectedBaby) => {
    expect(findMatchingBaby(child, [child], babies)).toBe(expectedBaby);
  });

  it('matches neither of two children with the same name', () => {
    const children = ['1', '2'].map((sourceId) => ({ sourceId, profile: { name: 'Can' } }));
    expect(findMatchingBaby(children[0], children, [can])).toBeUndefined();
  });
});
