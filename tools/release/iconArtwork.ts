/** Side of the square SVG viewport. The mark is centred on the origin. */
const VIEWPORT_SIZE = 1024;

const CANVAS = 'x="-190" y="-240" width="380" height="480"';
const HAIR_PATH =
  'M0-158C-62-158-88-108-88-48C-88-4-98 26-108 62H108C98 26 88-4 88-48C88-108 62-158 0-158Z';
const DRESS_PATH = 'M-168 240C-166 140-146 66-66 44H66C146 66 166 140 168 240Z';
const SKIN_PATH =
  'M-4-126C-36-120-56-94-56-60C-56-30-44-6-26 6C-26 36-40 50-72 62C-60 104-32 122 0 122' +
  'C32 122 60 104 72 62C40 50 26 36 26 6C42-8 52-30 52-60C52-94 30-120-4-126Z';
const FAR_HILLS_PATH = 'M-190-28C-150-84-110-70-70-36S90-20 124-62S176-70 190-52V240H-190Z';
const NEAR_HILLS_PATH = 'M-190 62C-140 18-80 40 0 60S140 16 190 34V240H-190Z';
const VIEWFINDER_PATH =
  'M-300-226V-310A40 40 0 0 1-260-350H-176M176-350H260A40 40 0 0 1 300-310V-226' +
  'M300 226V310A40 40 0 0 1 260 350H176M-176 350H-260A40 40 0 0 1-300 310V226';

function drawViewfinder(color: string): string {
  return `<path d="${VIEWFINDER_PATH}" fill="none" stroke="${color}" stroke-width="34" stroke-linecap="round"/>`;
}

/** A portrait in a gilt frame, inside the scanner's frame guide. */
export function drawColorMark(viewfinderColor: string): string {
  return `
    <linearGradient id="gilt" x2="1" y2="1">
      <stop stop-color="#F3D792"/><stop offset="1" stop-color="#C8963E"/>
    </linearGradient>
    <linearGradient id="sky" x2="0" y2="0.5">
      <stop stop-color="#8DB5AC"/><stop offset="1" stop-color="#EFE3BD"/>
    </linearGradient>
    ${drawViewfinder(viewfinderColor)}
    <rect x="-226" y="-276" width="452" height="552" rx="8" fill="url(#gilt)"/>
    <rect ${CANVAS} fill="none" stroke="#8F6420" stroke-width="14"/>
    <rect ${CANVAS} fill="url(#sky)"/>
    <path d="${FAR_HILLS_PATH}" fill="#6C9484"/>
    <path d="${NEAR_HILLS_PATH}" fill="#41685A"/>
    <path d="${HAIR_PATH}" fill="#2B1D16"/>
    <path d="${DRESS_PATH}" fill="#2B1D16"/>
    <path d="${SKIN_PATH}" fill="#F2D3A4"/>`;
}

/** Android tints a themed icon and reads only its alpha channel. */
export function drawMonochromeMark(): string {
  return `
    <mask id="figure">
      <rect ${CANVAS} fill="#FFF"/><path d="${SKIN_PATH}" fill="#000"/>
    </mask>
    ${drawViewfinder('#FFF')}
    <rect x="-206" y="-256" width="412" height="512" fill="none" stroke="#FFF" stroke-width="34"/>
    <g mask="url(#figure)" fill="#FFF"><path d="${HAIR_PATH}"/><path d="${DRESS_PATH}"/></g>`;
}

export function drawIconBackground(): string {
  const halfSize = VIEWPORT_SIZE / 2;
  return `
    <radialGradient id="wall" cy="0.3" r="0.85">
      <stop stop-color="#9A3628"/><stop offset="1" stop-color="#5E1B14"/>
    </radialGradient>
    <rect x="${-halfSize}" y="${-halfSize}" width="${VIEWPORT_SIZE}" height="${VIEWPORT_SIZE}" fill="url(#wall)"/>`;
}

export function createSvg(mark: string, markScale: number, background = ''): string {
  const origin = -VIEWPORT_SIZE / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${VIEWPORT_SIZE}" height="${VIEWPORT_SIZE}"
    viewBox="${origin} ${origin} ${VIEWPORT_SIZE} ${VIEWPORT_SIZE}">
    ${background}<g transform="scale(${markScale})">${mark}</g></svg>`;
}
