import { createRandom, pickInteger } from '../../../bench/random';
import { renderFill, renderSvgLayer } from './layers';

function renderObject(x: number, y: number, transform: string, shapes: string): string {
  return renderSvgLayer(
    `<g transform="translate(${x} ${y}) ${transform}">${shapes}</g>`,
    'filter:drop-shadow(10px 16px 12px #0008) blur(1px)',
  );
}

export function renderCoffeeCup(x: number, y: number, scale = 1): string {
  const foamLeaves = [56, 44, 32, 20].map(
    (radius, index) => `<path transform="translate(0 ${18 - index * 21}) scale(${radius / 50})"
      d="M0 -12C26 -46 68 -16 42 20Q24 42 0 46Q-24 42 -42 20C-68 -16 -26 -46 0 -12Z"/>`,
  );
  return renderObject(
    x,
    y,
    `scale(${scale})`,
    `<linearGradient id="glaze" x2="1" y2="1"><stop stop-color="#fff"/><stop offset="1" stop-color="#c3bcb1"/></linearGradient>
    <radialGradient id="crema"><stop offset="0.4" stop-color="#cf9858"/><stop offset="0.85" stop-color="#a3612b"/><stop offset="1" stop-color="#54290f"/></radialGradient>
    <circle r="170" fill="url(#glaze)"/><circle r="160" fill="url(#glaze)" transform="rotate(180)"/>
    <g style="filter:drop-shadow(9px 13px 8px #0007)" fill="url(#glaze)">
      <rect x="100" y="-16" width="78" height="32" rx="15" transform="rotate(32)"/><circle r="116"/></g>
    <circle r="108" fill="url(#glaze)" transform="rotate(180)"/><circle r="97" fill="url(#crema)"/>
    <g transform="rotate(-24)" fill="#f8eedc" stroke="#c48a4c" stroke-width="6" style="filter:blur(1px)">${foamLeaves.join('')}</g>`,
  );
}

export function renderPen(x: number, y: number, angle: number, color: string): string {
  return renderObject(
    x,
    y,
    `rotate(${angle})`,
    `<path d="M0 0L56 -14V14Z" fill="#b9bdc4"/><rect x="54" y="-15" width="480" height="30" rx="8" fill="${color}"/>
    <path d="M62 -7H524" stroke="#fff6" stroke-width="5"/><path d="M60 11H528" stroke="#0004" stroke-width="7"/>
    <path d="M350 -15V15M390 0H530" stroke="#d5d8dd" stroke-width="9"/>`,
  );
}

export function renderCoin(x: number, y: number, color: string): string {
  return renderObject(
    x,
    y,
    '',
    `<circle r="40" fill="${color}" stroke="#fff6" stroke-width="3"/>
    <circle r="32" fill="#0001" stroke="#0003" stroke-width="3"/><path d="M-30 16A34 34 0 0 1 16 -30Z" fill="#fff3"/>`,
  );
}

export function renderPlant(x: number, y: number): string {
  const random = createRandom(x);
  const leaves = Array.from(
    { length: 22 },
    (_, index) =>
      `<g transform="rotate(${index * 137.5}) scale(${1.15 - index * 0.035})" style="filter:drop-shadow(0 0 8px #0008)">
      <path d="M0 0C60 -62 180 -56 250 0C180 56 60 62 0 0Z" fill="hsl(${100 + random() * 30} 38% ${24 + index}%)"/>
      <path d="M0 0C60 -62 180 -56 250 0Z" fill="#fff2"/></g>`,
  );
  return `<div class="layer" style="filter:blur(3px)">${renderObject(x, y, '', leaves.join(''))}</div>`;
}

/** Random bars that encode nothing. */
export function renderBarcode(): string {
  const random = createRandom(2);
  const barWidths = Array.from({ length: 80 }, () => pickInteger(random, 1, 3) * 3);
  return `<svg width="100%" height="80" style="display:block;margin-top:26px">
    <line x1="8%" x2="92%" y1="40" y2="40" stroke="#2a2b30" stroke-width="80" stroke-dasharray="${barWidths.join(' ')}"/></svg>`;
}

export function renderPost(width: number, color: string): string {
  const shading = `linear-gradient(90deg,#0003,#fff4 30%,#0007),${color}`;
  return renderFill(shading, `top:30%;left:calc(50% - ${width / 2}px);width:${width}px`);
}
