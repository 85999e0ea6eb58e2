import { createRandom } from '../../../bench/random';
import { renderFill, renderNoise, renderRelief, renderSvgLayer } from './layers';

export function renderWood(baseColor: string, grainColor: string): string {
  return (
    renderFill(baseColor) +
    renderNoise('0.0012 0.014', grainColor, 0.6) +
    renderNoise('0.004 0.16', grainColor, 0.45)
  );
}

function renderTable(baseColor: string, grainColor: string, angle: number): string {
  const seams = renderFill(
    'repeating-linear-gradient(#0000 0 196px,#0007 198px,#fff2 200px,#0000 202px)',
  );
  return `<div class="layer" style="rotate:${angle}deg;scale:1.7">${renderWood(baseColor, grainColor)}${seams}</div>`;
}

export function renderStone(baseColor: string, patchColor: string): string {
  return (
    renderFill(baseColor) +
    renderNoise('0.004 0.007', patchColor, 0.55) +
    renderRelief('0.05', 1.6, 0.5)
  );
}

export function renderFabric(color: string): string {
  return (
    renderFill(color) +
    renderNoise('0.02 0.3', 'white', 0.12) +
    renderNoise('0.3 0.02', 'black', 0.14) +
    renderRelief('0.002 0.004', 50, 0.55)
  );
}

export function renderBrickWall(): string {
  const random = createRandom(4);
  const bricks = Array.from({ length: 8 * 20 }, (_, index) => {
    const row = Math.floor(index / 8);
    const x = (index % 8) * 190 - (row % 2) * 95 - 40;
    const color = `hsl(${10 + random() * 12} ${36 + random() * 16}% ${33 + random() * 14}%)`;
    return `<rect x="${x}" y="${row * 68 - 20}" width="180" height="58" rx="4" fill="${color}"/>`;
  });
  const style =
    'filter:drop-shadow(2px 3px 2px #0009);transform:perspective(1600px) rotateY(9deg) scale(1.15)';
  return (
    renderFill('#7d7368') +
    renderSvgLayer(bricks.join(''), style) +
    renderNoise('0.012', '#2b1a14', 0.35) +
    renderRelief('0.04', 3, 0.6)
  );
}

export const WALNUT_TABLE = renderTable('#8d5c38', '#38200f', -14);
export const OAK_TABLE = renderTable('#b08450', '#6d4725', 78);
export const PAINTED_TABLE = renderTable('#5f8b88', '#2f4f52', 9);
export const SLATE_COUNTER = renderStone('#5b6470', '#2c323b');
export const GRANITE_COUNTER = renderStone('#77706a', '#45403c');
