import { describe, expect, it } from 'vitest';
import {
  findProvince,
  listingFormSchema,
  listQueryTerms,
  listTitleTerms,
  PROVINCES,
  toListingFormInput,
} from '..';

describe('listingFormSchema', () => {
  const input = toListingFormInput({ title: 'Tulum', size: '0-3', city: 'Ankara' });
  const parsePriceField = (priceTry, kind = 'sale') =>
    listingFormSchema.safeParse({ ...input, kind, priceTry });

  it.each([
    ['0', 0],
    ['1250', 1250],
    ['1.250', 1250],
    ['1,250', 1250],
    ['1 250', 1250],
    ['1.250,00', 1250],
    ['1,250.00', 1250],
    [' ₺1.250 ', 1250],
    ['1250 tl', 1250],
    ['12,00', 12],
    ['100.000', 100_000],
  ])('reads the price %j as %i', (text, expected) => {
    expect(parsePriceField(text).data.priceTry).toBe(expected);
  });

  it.each(['', '-5', '100.001', '1.250.000', '12,50', '1.25', '0.250', '1e3', 'bin'])(
    'rejects the price %j',
    (text) => {
      expect(parsePriceField(text).error.issues[0].path).toEqual(['priceTry']);
    },
  );

  it('needs no price for a wanted listing', () => {
    expect(parsePriceField('', 'wanted').data.priceTry).toBe(0);
  });
});

describe('search terms', () => {
  const isMatch = (query, title) =>
    listQueryTerms(query).every((term) => listTitleTerms(title).includes(term));

  it.each([
    ['ZIBIN', 'Pamuklu zıbın'],
    ['kislik', 'KIŞLIK tulum'],
    ['İKİZ', 'ikiz arabası'],
    ['araba bebek', 'Bebek arabası'],
    ['koltuk', 'Oto koltuğu'],
    ['kitap', 'Masal kitabı'],
    ['sterilizatörler', 'Sterilizatörler'],
  ])('%j matches %j', (query, title) => expect(isMatch(query, title)).toBe(true));

  it('requires every word of the query', () => {
    expect(isMatch('bebek yatağı', 'Bebek arabası')).toBe(false);
  });
});

describe('provinces', () => {
  it('has 81 distinct names', () => {
    expect(new Set(PROVINCES).size).toBe(81);
  });

  it.each([
    ['istanbul', 'İstanbul'],
    ['IGDIR', 'Iğdır'],
    ['hakkari', 'Hakkâri'],
  ])('finds %j as %j', (name, expected) => expect(findProvince(name)).toBe(expected));
});
