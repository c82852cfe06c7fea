import { bilingual } from '@/utils/strings/bilingual';

export const dialStrings = bilingual(
  {
    dial: 'Compass dial',
    turnLeft: 'Turn left',
    turnRight: 'Turn right',
    nearer: 'Zoom in',
    further: 'Zoom out',
    scale: (distance: string): string => `Scale: ${distance}`,
    resetScale: 'Let the dial choose the scale',
    auto: 'Auto',
    followPhone: 'Follow phone',
    undo: (turn: string): string => `Undo ${turn}`,
    showView: 'View',
    showDial: 'Dial',
  },
  {
    dial: 'Diail an chompáis',
    turnLeft: 'Cas ar chlé',
    turnRight: 'Cas ar dheis',
    nearer: 'Zúmáil isteach',
    further: 'Zúmáil amach',
    scale: (distance) => `Scála: ${distance}`,
    resetScale: 'Lig don diail an scála a roghnú',
    auto: 'Uath',
    followPhone: 'Lean an fón',
    undo: (turn) => `Cealaigh ${turn}`,
    showView: 'Radharc',
    showDial: 'Diail',
  },
);
