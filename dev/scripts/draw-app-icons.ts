import { COLORS } from '@/theme/tokens';
import sharp from 'sharp';

type MarkColors = { boards: string; blueLine: string; redLine: string; puck: string; ice: string };

const FULL_COLORS: MarkColors = {
  boards: COLORS.textPrimary,
  blueLine: COLORS.info,
  redLine: COLORS.danger,
  puck: COLORS.accent,
  ice: COLORS.surfaceRaised,
};
const MONOCHROME_COLORS: MarkColors = {
  boards: 'white',
  blueLine: 'white',
  redLine: 'white',
  puck: 'white',
  ice: 'none',
};

const STRIPED_BACKGROUND = `
  <pattern id="stripes" width="88" height="88" patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
    <rect width="9" height="88" fill="${COLORS.info}" opacity="0.07"/>
  </pattern>
  <rect width="1024" height="1024" fill="${COLORS.surfaceHeader}"/>
  <rect width="1024" height="1024" fill="url(#stripes)"/>`;

function drawRinkMark(colors: MarkColors, scale: number): string {
  return `
    <g transform="translate(512 512) scale(${scale})" fill="none" stroke-width="24">
      <rect x="-400" y="-260" width="800" height="520" rx="170" fill="${colors.ice}"/>
      <path d="M-175 -260V260M175 -260V260" stroke="${colors.blueLine}" stroke-width="30"/>
      <path d="M0 -260V-112M0 112V260" stroke="${colors.redLine}"/>
      <path d="M-285 -105h0M-285 105h0M285 -105h0M285 105h0" stroke="${colors.redLine}" stroke-width="64" stroke-linecap="round"/>
      <circle r="112" stroke="${colors.blueLine}"/>
      <circle r="66" fill="${colors.puck}"/>
      <rect x="-400" y="-260" width="800" height="520" rx="170" stroke="${colors.boards}" stroke-width="34"/>
    </g>`;
}

const ICONS = [
  { fileName: 'icon.png', sizePx: 1024, content: STRIPED_BACKGROUND + drawRinkMark(FULL_COLORS, 1) },
  { fileName: 'adaptive-icon.png', sizePx: 1024, content: drawRinkMark(FULL_COLORS, 0.68) },
  { fileName: 'monochrome-icon.png', sizePx: 1024, content: drawRinkMark(MONOCHROME_COLORS, 0.68) },
  { fileName: 'notification-icon.png', sizePx: 96, content: drawRinkMark(MONOCHROME_COLORS, 1.2) },
];

for (const { fileName, sizePx, content } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`;
  void sharp(Buffer.from(svg)).resize(sizePx).toFile(`assets/${fileName}`);
}
