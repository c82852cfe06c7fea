import { memo, type ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { useColours } from '@/components/theme/tokens';
import { useViewColours } from '@/components/theme/viewColours';
import { PanelArt } from '@/components/view/PanelArt';
import { useLandView } from '@/hooks/useLandView';
import { groupBy } from '@/utils/general/groups';
import { PANEL_DEG, panelAtSlot, TAPE_HEIGHT } from '@/utils/view/picture/canvas';
import { PATH_SCALE } from '@/utils/view/picture/panel';

const VEIL_OPACITY = 0.08;
const FORM_LINE_OPACITY = 0.17;
const LINES = { boundary: 0.6, fineRidge: 0.7, boldRidge: 1.3 };

interface Props {
  slot: number;
  panelWidth: number;
  height: number;
}

export const GroundPanel = memo(function GroundPanel(frame: Props): ReactNode {
  const colours = useViewColours();
  const { sign, onSignMuted } = useColours();
  const panel = useLandView(({ panels }) => panels[panelAtSlot(frame.slot)]);
  if (!panel) return null;
  // By id, so that a townland keeps its colour as the walker moves.
  const fillOf = (id: string): string =>
    id === panel.currentId
      ? colours.here
      : colours.fields[
          [...id].reduce((sum, c) => sum + c.charCodeAt(0), 0) % colours.fields.length
        ];
  const line = (stroke: string, width: number): object => ({
    stroke,
    strokeWidth: width * PATH_SCALE,
  });
  const outlined = line(colours.boundary, LINES.boundary);
  return (
    <PanelArt {...frame}>
      <Rect width="100%" height="100%" fill={colours.bare} />
      <G testID="view-ground" fillRule="evenodd" strokeLinejoin="round">
        {[...groupBy([...panel.townlands], ([id]) => fillOf(id))].map(([fill, paths]) => (
          <Path key={fill} d={paths.map(([, path]) => path).join('')} fill={fill} {...outlined} />
        ))}
        {panel.shades.map((path, i) => (
          <Path key={i} d={path} fill={colours.shade} fillOpacity={colours.shadeOpacity} />
        ))}
        <Path
          d={panel.formLines}
          fill="none"
          strokeOpacity={FORM_LINE_OPACITY}
          {...line(colours.ridge, LINES.boundary)}
        />
        <Path d={panel.water} fill={colours.water} {...outlined} />
        <Path d={panel.fineRidges} fill="none" {...line(colours.ridge, LINES.fineRidge)} />
        <Path d={panel.boldRidges} fill="none" {...line(colours.ridge, LINES.boldRidge)} />
        {panel.veils.map((path, i) => (
          <Path key={i} d={path} fill={colours.haze} fillOpacity={VEIL_OPACITY} />
        ))}
        <Path d={panel.sky} fill={colours.sky} {...line(colours.ridge, LINES.boldRidge)} />
      </G>
      <Rect width="100%" height={TAPE_HEIGHT * PATH_SCALE} fill={sign} />
      <Path d={ticksOf(frame.panelWidth)} {...line(onSignMuted, 1)} />
    </PanelArt>
  );
});

/** One for each degree: the dial's ring, unrolled along the top. */
function ticksOf(panelWidth: number): string {
  return Array.from({ length: PANEL_DEG + 1 }, (_, degrees) => {
    const x = Math.round((degrees * panelWidth * PATH_SCALE) / PANEL_DEG);
    return `M${x} ${TAPE_HEIGHT * PATH_SCALE}v${(degrees % 5 ? -3 : -6) * PATH_SCALE}`;
  }).join('');
}
