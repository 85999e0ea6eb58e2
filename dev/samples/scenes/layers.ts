import { createRandom, pickItem } from '../../../bench/random';

export function renderSvgLayer(content: string, style = ''): string {
  return `<svg class="layer" style="${style}">${content}</svg>`;
}

export function renderFill(background: string, style = ''): string {
  return `<div class="layer" style="background:${background};${style}"></div>`;
}

/** An image has its own id namespace, so the filter's id cannot collide with another layer's. */
function renderFilter(primitives: string, style: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg">
    <filter id="texture" color-interpolation-filters="sRGB">${primitives}</filter>
    <rect width="100%" height="100%" filter="url(#texture)"/></svg>`;
  return `<img class="layer" style="${style}" src="data:image/svg+xml,${encodeURIComponent(svg)}">`;
}

/** Patches of `color`. `frequency` is feTurbulence's baseFrequency: one number, or x and y. */
export function renderNoise(frequency: string, color: string, opacity: number): string {
  return renderFilter(
    `<feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="5" seed="7"/>
    <feComponentTransfer result="mask"><feFuncA type="linear" slope="3" intercept="-1.2"/></feComponentTransfer>
    <feFlood flood-color="${color}"/><feComposite in2="mask" operator="in"/>`,
    `opacity:${opacity}`,
  );
}

/** The shading of an uneven surface that is lit from the top left. */
export function renderRelief(frequency: string, depth: number, opacity: number): string {
  return renderFilter(
    `<feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="4" seed="3"/>
    <feDiffuseLighting surfaceScale="${depth}" diffuseConstant="1.1">
    <feDistantLight azimuth="235" elevation="55"/></feDiffuseLighting><feGaussianBlur stdDeviation="1"/>`,
    `opacity:${opacity};mix-blend-mode:multiply`,
  );
}

/** An out-of-focus background made of discs in `colors`. */
export function renderBokeh(background: string, colors: string[]): string {
  const random = createRandom(colors.length);
  const discs = Array.from(
    { length: 260 },
    (_, index) =>
      `<circle cx="${random() * 100}%" cy="${random() * 100}%" r="${12 + (260 - index) * 0.3 * random()}"
      fill="${pickItem(random, colors)}" opacity="${0.25 + random() * 0.5}"/>`,
  );
  return renderFill(background) + renderSvgLayer(discs.join(''), 'filter:blur(7px)');
}

/** The shadow of a window frame. */
export const WINDOW_SHADOW = renderSvgLayer(
  '<path d="M-200 330L900 -260M-100 1330L1300 560M640 -100L1250 1000" stroke="#1a1430" stroke-width="110"/>',
  'filter:blur(22px);opacity:0.2',
);

/** A camera frame with warm light from the top left and a vignette. */
export function renderPhoto(orientation: 'portrait' | 'landscape', layers: string[]): string {
  const lighting = renderFill(
    'radial-gradient(circle at 12% 4%,#ffe9bd38,#0000 55%),radial-gradient(ellipse at 44% 42%,#0000 48%,#0c081455)',
  );
  return `<main class="${orientation}">${layers.join('')}${lighting}</main>`;
}

/** The angles are in degrees. */
export type Pose = { width: number; pitch: number; yaw: number; roll: number };

/** Centres `content` in the frame, in perspective and with a shadow. */
export function renderSubject({ width, pitch, yaw, roll }: Pose, content: string): string {
  const transform = `perspective(1600px) rotateX(${pitch}deg) rotateY(${yaw}deg) rotate(${roll}deg)`;
  return `<div class="subject" style="width:${width}px;transform:${transform}">${content}</div>`;
}

export function renderPaper(pose: Pose, content: string, style = ''): string {
  const folds = renderFill(
    'linear-gradient(176deg,#0000 20%,#0000000f 37%,#ffffff14 37.3%,#0000 55%,#00000012 71%,#0000 71.3%,#0000000d)',
  );
  const texture = renderRelief('0.005', 14, 0.25) + folds;
  return renderSubject(pose, `<div class="sheet" style="${style}">${content}${texture}</div>`);
}

/** One row per entry, with the key on the left and the value on the right. */
export function renderRows(rows: Record<string, string>): string {
  return Object.entries(rows)
    .map(([label, value]) => `<div class="row"><span>${label}</span><span>${value}</span></div>`)
    .join('');
}
