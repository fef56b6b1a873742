// Each function returns SVG content that fits a 760 by 700 box centred on the origin. `trim` is the accent
// colour. The gradients `shell`, `plastic` and `steel` are defined in draw-gear-photo.ts.

const INK = '#10141C';

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function mirrorShape(rightHalf: string): string {
  return `${rightHalf}<g transform="scale(-1 1)">${rightHalf}</g>`;
}

function drawSkates(trim: string): string {
  const lacePoints = [
    [268, 150, -18],
    [284, 192, -26],
    [308, 232, -36],
    [342, 268, -46],
    [384, 298, -56],
    [432, 322, -64],
    [482, 338, -72],
  ];
  const laces = lacePoints.map(
    ([x, y, angle]) => `<g transform="translate(${x} ${y}) rotate(${angle})">
      <circle r="11" fill="#8D97A8"/><rect y="-6" width="56" height="12" rx="6" fill="#FDFDFB"/></g>`,
  );
  const skate = `
    <path d="M70 545H632Q636 590 560 596H130Q72 592 70 545Z" fill="url(#steel)" stroke="#6C7788" stroke-width="3"/>
    <path fill-rule="evenodd" fill="url(#plastic)" stroke="#9AA7B8" stroke-width="3"
      d="M96 430H622Q604 480 646 530Q652 560 620 562H84Q54 560 62 530Q106 490 96 430ZM212 445Q216 512 262 518H420Q466 512 474 455Z"/>
    <path d="M262 130Q268 40 336 52Q362 60 350 100Q350 220 520 310L400 330Z" fill="#F1EEE6" stroke="#B9B6AE" stroke-width="3"/>
    <path d="M308 72Q346 60 350 100Q356 214 530 312L480 330Q320 270 308 72Z" fill="#2B3342"/>
    <path d="M66 16Q112-6 134 40L158 120Q226 140 286 112Q318 256 470 308L580 330Q668 350 664 426Q662 452 630 454H470Q300 452 200 438H96Q38 420 54 330Q90 220 66 16Z" fill="url(#shell)"/>
    <path d="M528 319L580 330Q668 350 664 426Q662 452 630 454H520Q548 390 528 319Z" fill="${INK}"/>
    <path d="M560 346Q626 354 640 396" fill="none" stroke="white" stroke-opacity=".3" stroke-width="9" stroke-linecap="round"/>
    <path d="M72 240Q200 370 500 400L496 420Q190 410 60 306Z" fill="${trim}"/>
    <path d="M78 196Q170 310 330 352Q170 330 75 220Z" fill="white"/>
    <path d="M86 36Q104 30 112 52L128 108L94 100Z" fill="${trim}"/>
    <path d="M158 120Q226 140 286 112M92 436H200Q300 450 470 452H632" fill="none" stroke="#626D80" stroke-width="12" stroke-linecap="round"/>
    ${laces.join('')}`;
  return `<g transform="translate(-190 -310) scale(.86)">${skate}</g><g transform="translate(-410 -262)">${skate}</g>`;
}

function drawStick(trim: string): string {
  const stick = `<g transform="translate(0 20) rotate(-33)">
    <path d="M-19-410H19V210Q22 262 66 296L216 392Q238 410 222 440Q204 468 174 456L30 362Q-19 326-19 240Z" fill="url(#shell)"/>
    <path d="M88 306L196 375L154 447L46 376Z" fill="#FBFAF6" stroke="#AEB6C2" stroke-width="3"/>
    ${repeatShape(5, (index) => `<path d="M${106 + index * 18} ${318 + index * 11.5}l-42 70" stroke="#C9CED6" stroke-width="3"/>`)}
    <path d="M-19-200L19-230V40L-19 70ZM-19 130L19 100V124L-19 154Z" fill="${trim}"/>
    <path d="M-19 84L19 54V84L-19 114ZM-19-232L19-262V-244L-19-214Z" fill="white"/>
    <path d="M-10-300V230" stroke="white" stroke-opacity=".25" stroke-width="5"/>
    <path d="M-21-310V-400H-26V-424H26V-400H21V-310Z" fill="#FBFAF6" stroke="#AEB6C2" stroke-width="3"/>
    ${repeatShape(5, (index) => `<path d="M-21 ${-388 + index * 17}l42-10" stroke="#C9CED6" stroke-width="3"/>`)}</g>`;
  const puck = `<path d="M-62 286V318A62 22 0 0 0 62 318V286Z" fill="${INK}"/><ellipse cy="286" rx="62" ry="22" fill="#39414F"/>`;
  return `<g transform="scale(.94)">${mirrorShape(stick)}${puck}</g>`;
}

function drawHelmet(trim: string): string {
  const shell = `
    <path d="M-1-310Q170-310 226-190Q256-120 250-20L256 70Q250 130 208 150L190-40H-1Z" fill="${trim}"/>
    <path d="M226-190Q256-120 250-20L256 70Q250 130 208 150L190-40Q206-170 130-286Q196-256 226-190Z" fill="black" opacity=".2"/>
    <path d="M36-250L42-170M104-228L120-162" stroke="${INK}" stroke-width="20" stroke-linecap="round"/>
    <path d="M62-304Q84-220 84-118" fill="none" stroke="black" stroke-opacity=".18" stroke-width="6"/>
    <circle cx="230" cy="40" r="11" fill="url(#steel)"/>`;
  const cage = `<g fill="none" stroke="#E4EAF2" stroke-width="10" stroke-linecap="round">
    <path d="M0-84Q130-84 206-52Q226 130 150 250Q90 326 0 326" stroke-width="15"/>
    <path d="M0-84V326M72-80Q90 150 46 320M142-70Q170 130 96 298"/>
    <path d="M0 0Q130 0 210-8M0 82Q130 82 207 58M0 156Q120 156 198 124M0 222Q110 222 180 188M0 278Q90 278 152 246"/></g>
    <rect x="88" y="-102" width="34" height="44" rx="8" fill="${INK}"/>`;
  return `
    <path d="M-216-70H216Q240 140 160 258Q96 338 0 338Q-96 338-160 258Q-240 140-216-70Z" fill="url(#shell)"/>
    <ellipse cy="262" rx="72" ry="40" fill="#69758A"/>
    ${mirrorShape(shell)}
    <path d="M-200-40Q0-130 200-40V-20H-200Z" fill="${INK}"/>
    <path d="M-196-170Q-170-250-100-276" fill="none" stroke="white" stroke-opacity=".5" stroke-width="14" stroke-linecap="round"/>
    ${mirrorShape(cage)}`;
}

function drawGloves(trim: string): string {
  const fingers = [-236, -262, -246, -206].map(
    (
      top,
      index,
    ) => `<rect x="${-136 + index * 68}" y="${top}" width="68" height="110" rx="28" fill="url(#shell)"/>
      <rect x="${-136 + index * 68}" y="${top + 88}" width="68" height="${-top - 120}" rx="16" fill="url(#shell)"/>`,
  );
  const rolls = [trim, 'url(#plastic)', trim, 'url(#shell)'].map(
    (fill, index) =>
      `<rect x="${-146 + index * 5}" y="${-56 + index * 58}" width="${292 - index * 10}" height="60" rx="26" fill="${fill}"/>`,
  );
  return mirrorShape(`<g transform="translate(222 50) rotate(9) scale(.9)" stroke="${INK}" stroke-width="6">
    <g transform="rotate(-24 -120 130)">
      <rect x="-168" y="-110" width="84" height="240" rx="40" fill="url(#shell)"/>
      <rect x="-168" y="-30" width="84" height="44" fill="${trim}"/></g>
    ${fingers.join('')}${rolls.join('')}
    <path d="M-132 178H132Q156 180 164 260Q164 290 130 294H-130Q-164 290-164 260Q-156 180-132 178Z" fill="url(#shell)"/>
    <rect x="-96" y="218" width="192" height="38" rx="19" fill="url(#plastic)" stroke="none"/></g>`);
}

function drawShoulderPads(trim: string): string {
  const half = `<g stroke="${INK}" stroke-width="6" stroke-linejoin="round">
    <rect x="244" y="-90" width="116" height="190" rx="40" fill="url(#shell)" transform="rotate(-10 300 0)"/>
    <path d="M250 40L364 20L370 54L256 74Z" fill="${trim}"/>
    <path d="M0-140Q84-146 100-262L214-226Q196-60 226 40L206 220Q120 296 0 300" fill="url(#shell)"/>
    <path d="M64-104Q124-132 142-196L184-180Q176-70 192 10L74 44Z" fill="url(#plastic)"/>
    <path d="M74 70L196 36L190 96L62 130Z" fill="${trim}"/>
    <path d="M96 168L224 140L218 196L96 222Z" fill="#69758A"/>
    <path d="M176-244Q290-280 350-180Q378-124 366-66Q290-40 212-84Q180-160 176-244Z" fill="url(#plastic)"/>
    <path d="M198-126Q284-86 368-112L366-66Q290-40 212-84Z" fill="${trim}"/></g>`;
  return `<path d="M-104-258Q0-214 104-258V-100H-104Z" fill="#69758A"/>${mirrorShape(half)}
    <g stroke="${INK}" stroke-width="6" fill="url(#plastic)">
      <path d="M-44-102H44L56 60L0 128L-56 60Z" fill="${trim}"/>
      ${repeatShape(2, (index) => `<rect x="-72" y="${160 + index * 56}" width="144" height="46" rx="20"/>`)}</g>`;
}

function drawBag(trim: string): string {
  return `
    <path d="M-150-90Q-130-270 0-270Q130-270 150-90" fill="none" stroke="#8D97A8" stroke-width="26"/>
    ${mirrorShape(`<rect x="290" y="-30" width="90" height="290" rx="42" fill="${INK}"/>`)}
    <path d="M-260-130H260Q336-126 342-40V250Q340 306 280 306H-280Q-340 306-342 250V-40Q-336-126-260-130Z" fill="url(#shell)"/>
    <path d="M-342 130H342V206H-342Z" fill="${trim}"/>
    <path d="M-342 110H342M-342 226H342" stroke="white" stroke-width="14"/>
    <path d="M-316-66H316" stroke="#B6BFCC" stroke-width="10" stroke-dasharray="6 5"/>
    <path d="M-170 306V-40Q-150-226 0-226Q150-226 170-40V306" fill="none" stroke="#DDE3EC" stroke-width="32"/>
    <rect x="-64" y="-250" width="128" height="50" rx="22" fill="${trim}"/>
    <rect x="-106" y="0" width="212" height="76" rx="16" fill="${INK}" stroke="#69758A" stroke-width="5"/>
    <path d="M-80 24H80M250-66v50" stroke="#B6BFCC" stroke-width="9" stroke-linecap="round"/>`;
}

export const GEAR_SHAPES = {
  skates: drawSkates,
  stick: drawStick,
  helmet: drawHelmet,
  gloves: drawGloves,
  shoulderPads: drawShoulderPads,
  bag: drawBag,
};
