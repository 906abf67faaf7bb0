import { describe, expect, it } from 'vitest';
import { foldText, plainText, searchItems, searchKey } from '.';

describe('foldText', () => {
  it.each([
    ['हनुमान', 'hanuman', 'HANUMAN ', 'Hanumaan', 'hanumān'],
    ['चालीसा', 'chalisa', 'chaleesa', 'Chaalisaa'],
    ['आरती', 'aarti', 'arati', 'aarathi'],
    ['शिव', 'shiva', 'Shiv', 'siva', 'śiva'],
    ['लक्ष्मी', 'lakshmi', 'Laxmi'],
    ['कृष्ण', 'krishna', 'kṛṣṇa'],
    ['सरस्वती', 'saraswati', 'Sarasvathi'],
    ['सुंदरकांड', 'सुन्दरकाण्ड', 'sundarkand', 'Sundarakanda', 'soondarkaand'],
    ['जय अंबे गौरी', 'Jai Ambe Gauri', 'jay  ambe-gouri'],
    ['ॐ', 'ओम', 'Om'],
    ['ज्ञान', 'gyan'],
    ['फ़िरोज़ाबाद', 'फिरोजाबाद', 'Firozabad'],
    ['चंडीगढ़', 'Chandigarh'],
    ['१०८', '108'],
  ])('folds every spelling of %s alike', (first, ...others) => {
    for (const other of others) expect(foldText(other), other).toBe(foldText(first));
  });

  it.each([
    ['Puri', 'Pune'],
    ['Gita', 'Sita'],
    ['Durga', 'Dargah'],
    ['Rama', 'Uma'],
  ])('keeps %s apart from %s', (one, other) => {
    expect(foldText(one)).not.toBe(foldText(other));
  });
});

describe('plainText', () => {
  it('drops case, accents and punctuation', () => {
    expect(plainText("  São Tomé,  St. John's / Łódź ")).toBe('sao tome st johns lodz');
  });

  it('reads a half nasal as an anusvara and ignores the nukta', () => {
    expect(plainText('मन्दिर ज़िला')).toBe('मंदिर जिला');
  });
});

describe('searchItems', () => {
  const titles = [
    'Hanuman Chalisa',
    'Shiv Chalisa',
    'Sundar Kand',
    'Rama Stuti',
    'Ram Raksha',
    'Dharma Path',
  ];
  const search = (typed: string): string[] => searchItems(titles, typed, (title) => searchKey([title]));

  it.each([
    ['chaleesa', ['Hanuman Chalisa', 'Shiv Chalisa']],
    ['chalisa हनु', ['Hanuman Chalisa']],
    ['sundarkand', ['Sundar Kand']],
    ['ram', ['Ram Raksha', 'Rama Stuti']],
    ['zebra', []],
    ['(.*', titles],
    ['  ', titles],
  ])('answers %j', (typed, expected) => {
    expect(search(typed)).toEqual(expected);
  });
});
