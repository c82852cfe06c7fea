import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

import type { Colours } from '@/components/theme/tokens';

export type MapFont = 'bold' | 'irish';

/** An area's names as on a road sign: the Irish in italics above the English. */
export function nameLabel(
  colours: Colours,
): Required<Pick<SymbolLayerSpecification, 'layout' | 'paint'>> {
  return {
    layout: {
      // In a layer's props, the phones' library takes any array that starts with a string for an expression.
      'text-font': ['literal', ['bold']],
      'text-size': 15,
      'text-max-width': 9,
      'text-field': [
        'format',
        ['case', ['has', 'ga'], ['concat', ['get', 'ga'], '\n'], ''],
        { 'text-font': ['literal', ['irish']] },
        ['get', 'en'],
        {},
      ],
    },
    paint: { 'text-color': colours.ink, 'text-halo-color': colours.land, 'text-halo-width': 1.5 },
  };
}
