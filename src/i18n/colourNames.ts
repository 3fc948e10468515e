import { memoize, upperFirst } from 'es-toolkit';

import type { Colour } from '@/core/colour';
import { describeColour } from '@/core/colourDescription';

import { i18n } from '.';

/** Returns the naming functions of `language`. Cached, since lists name a thousand colours. */
export const getColourNamer = memoize((language: string) => {
  const t = i18n.getFixedT(language);
  const descriptions = new Map<string, string>();

  function getDescription(colour: Colour): string {
    const { hue, shade } = describeColour(colour);
    const key = `${shade} ${hue}`;
    const description =
      descriptions.get(key) ??
      upperFirst(t(`colours.shades.${shade}`, { hue: t(`colours.hues.${hue}`) }));
    descriptions.set(key, description);
    return description;
  }

  const getFinishName = memoize((finish: Colour['surfaceFinish']) =>
    t(`colours.finishes.${finish}`),
  );

  return {
    getName: (colour: Colour) => colour.name || getDescription(colour),
    getSearchText: (colour: Colour) =>
      `${colour.name} ${getDescription(colour)} ${getFinishName(colour.surfaceFinish)} ${colour.brand}`,
  };
});
