import { describe, expect, it } from 'vitest';
import catalogue from '@/content/texts/catalogue.json';
import { searchTexts } from '.';

const found = (typed) => searchTexts(catalogue, typed).map(({ id }) => id);

describe('searchTexts', () => {
  it.each([
    ['sunderkand', 'sundarkand'],
    ['sunder kand', 'sundarkand'],
    ['bhagwat geeta', 'bhagavad-gita'],
    ['भागवत गीता', 'bhagavad-gita'],
    ['hanuman chalsia', 'hanuman-chalisa'],
    ['mrityunjay', 'mahamrityunjaya-mantra'],
    ['rudrastak', 'rudrashtakam'],
    ['jai hanuman gyan gun sagar', 'hanuman-chalisa'],
    ['जय हनुमान ज्ञान गुण सागर', 'hanuman-chalisa'],
    ['jai girija pati deen dayala', 'shiv-chalisa'],
  ])('finds one text for %s', (typed, id) => {
    expect(found(typed)).toEqual([id]);
  });

  it('offers the hymn that is called the Ram stuti', () => {
    expect(found('ram stuti')).toContain('shri-ramchandra-kripalu');
  });

  it.each(['vishnu sahasranama', 'kali chalisa', 'ganga aarti', 'surya chalisa', 'zzzz', 'qwerty'])(
    'offers no other text in place of %s',
    (typed) => {
      expect(found(typed)).toEqual([]);
    },
  );
});
