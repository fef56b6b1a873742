import sharp from 'sharp';

import { GEAR_SHAPES } from './gear-shapes';

const WIDTH_PX = 1200;
const HEIGHT_PX = 900;

function defineGradient(id: string, topColor: string, bottomColor: string): string {
  return `<linearGradient id="${id}" x2="0" y2="1">
    <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>`;
}

const DEFINITIONS = `<defs>
  ${defineGradient('shell', '#414B5E', '#171C26')}
  ${defineGradient('plastic', '#FFFFFF', '#D3DBE6')}
  ${defineGradient('steel', '#F2F6FA', '#8794A6')}
  ${defineGradient('ice', '#A9CBE8', '#E3F1FB')}
  ${defineGradient('wood', '#C79A66', '#E2BE8E')}
  <filter id="blur" y="-200%" height="500%"><feGaussianBlur stdDeviation="14"/></filter>
</defs>`;

const BACKDROPS = {
  rink: `
    <rect width="1200" height="900" fill="url(#ice)"/>
    <g fill="none" opacity=".3">
      <ellipse cx="600" cy="740" rx="620" ry="170" stroke="#D8434F" stroke-width="12"/>
      <path d="M0 330L1200 200" stroke="#2563D9" stroke-width="54"/></g>
    <path d="M40 130Q400 40 760 110M520 480Q900 400 1180 470M20 520Q160 450 380 440" fill="none" stroke="white" stroke-width="4" opacity=".5"/>`,
  lockerRoom: `
    <rect width="1200" height="900" fill="#C3CCD8"/>
    <path d="M150 0V640M450 0V640M750 0V640M1050 0V640" stroke="#A9B4C4" stroke-width="8"/>
    <path d="M-70 70H1200M-70 100H1200M-70 130H1200" stroke="#A9B4C4" stroke-width="10" stroke-dasharray="140 160"/>
    <rect y="640" width="1200" height="260" fill="url(#wood)"/>
    <path d="M0 642H1200M0 716H1200M0 812H1200" stroke="#A87B49" stroke-width="5"/>`,
};

export type GearPhoto = { gear: keyof typeof GEAR_SHAPES; trim: string; backdrop: keyof typeof BACKDROPS };

export function drawGearPhoto({ gear, trim, backdrop }: GearPhoto, widthPx = WIDTH_PX): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${HEIGHT_PX}">
    ${DEFINITIONS}${BACKDROPS[backdrop]}
    <ellipse cx="600" cy="768" rx="350" ry="28" fill="#1B2A44" opacity=".35" filter="url(#blur)"/>
    <g transform="translate(600 440)">${GEAR_SHAPES[gear](trim)}</g></svg>`;
  return sharp(Buffer.from(svg)).resize(widthPx).jpeg({ quality: 88 }).toBuffer();
}
