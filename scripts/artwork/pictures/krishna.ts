// Krishna playing the flute under the kadamba, with a white cow.
import { cow } from '../kit/animals/cow';
import { venugopala } from '../kit/deities/krishna';
import { picture } from '../kit/draw/definitions';
import type { Markup } from '../kit/draw/lists';
import { at } from '../kit/draw/placement';
import { GROUND } from '../kit/palette';
import { kadamba } from '../kit/setting/scenery';
import { lotusSeat } from '../kit/setting/seats';
import { halo, shrine } from '../kit/setting/shrine';
import { PINK } from '../kit/things/lotus';

const standing = (art: Markup): string => at(-6, 12, art, { size: 0.745 });

export const draw = (): string =>
  picture(
    shrine(GROUND.red, kadamba()),
    halo(-8, 192, 98, ['#0f6a6c', '#062426']),
    at(-14, 748, cow(), { size: 1.04 }),
    at(10, 0, lotusSeat(697, PINK, 0.56)),
    standing(venugopala(-7)),
  );
