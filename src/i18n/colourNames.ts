import { memoize, upperFirst } from 'es-toolkit';

import type { Colour } from '@/core/colour';
import { describeColour, type ColourDescription, type HueName } from '@/core/colourDescription';

import { i18n } from '.';

/** Returns the naming functions of `language`. Cached, since lists name a thousand colours. */
export const getColourNamer = memoize((language: string) => {
  const t = i18n.getFixedT(language);
  const translateDescription = memoize(
    ({ hue, shade }: ColourDescription) =>
      upperFirst(t(`colours.shades.${shade}`, { hue: t(`colours.hues.${hue}`) })),
    { getCacheKey: ({ hue, shade }) => `${shade} ${hue}` },
  );
  const getSynonyms = memoize((hue: HueName) => t(`colours.hueSynonyms.${hue}`));
  const getFinishName = memoize((finish: Colour['surfaceFinish']) =>
    t(`colours.finishes.${finish}`),
  );

  function getSearchText(colour: Colour): string {
    const description = describeColour(colour);
    return [
      colour.name,
      translateDescription(description),
      getSynonyms(description.hue),
      getFinishName(colour.surfaceFinish),
      colour.brand,
    ].join(' ');
  }

  return {
    getName: (colour: Colour) => colour.name || translateDescription(describeColour(colour)),
    getSearchText,
  };
});
