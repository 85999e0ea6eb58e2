import { createRandom } from '../../../bench/random';
import {
  renderFill,
  renderNoise,
  renderPhoto,
  renderRelief,
  renderSvgLayer,
  WINDOW_SHADOW,
} from './layers';
import { renderCoffeeCup, renderPlant } from './objects';
import { WALNUT_TABLE } from './surfaces';

const FRAME_WIDTH = 1200;

type Ridge = { peakX: number; peakY: number; slope: number; background: string };

function renderRidge({ peakX, peakY, slope, background }: Ridge): string {
  const random = createRandom(peakX);
  const points: string[] = [];
  let offset = 0;
  for (let x = 0; x <= FRAME_WIDTH; x += 10) {
    offset = offset * 0.92 + (random() - 0.5) * 20;
    points.push(`${x}px ${peakY + Math.abs(x - peakX) * slope + offset}px`);
  }
  return `<div class="layer" style="clip-path:polygon(${points.join()},100% 100%,0 100%)">
    ${renderFill(background)}${renderRelief('0.014 0.008', 34, 0.55)}</div>`;
}

function renderTreeLine(baselineY: number, treeHeight: number, color: string): string {
  const random = createRandom(baselineY);
  const branches: string[] = [];
  for (let x = 0; x < FRAME_WIDTH; x += treeHeight * (0.08 + random() * 0.2)) {
    const height = treeHeight * (0.55 + random() * 0.6);
    for (let depth = 0.04; depth < 1; depth += 0.05) {
      const spread = height * depth * (0.14 + random() * 0.12);
      const y = baselineY - height * (1 - depth);
      branches.push(
        `M${x} ${y - height * 0.1}L${x + spread} ${y + height * 0.04}L${x} ${y}L${x - spread} ${y + height * 0.05}Z`,
      );
    }
  }
  return renderSvgLayer(
    `<path d="${branches.join('')}"/><rect y="${baselineY - treeHeight * 0.08}" width="100%" height="100%"/>`,
    `fill:${color}`,
  );
}

function renderBuildings(baselineY: number, maxHeight: number, color: string): string {
  const random = createRandom(maxHeight);
  const shapes: string[] = [];
  for (let x = 0; x < FRAME_WIDTH; x += 62 + random() * 40) {
    const top = baselineY - maxHeight * (0.3 + random() * 0.7);
    shapes.push(`<rect x="${x}" y="${top}" width="68" height="100%" fill="${color}"/>`);
    for (let y = top + 12; y < baselineY; y += 13) {
      const litOffsets = [7, 19, 31, 43, 55].filter(() => random() < 0.35);
      shapes.push(
        ...litOffsets.map(
          (offset) =>
            `<rect x="${x + offset}" y="${y}" width="7" height="5" fill="#ffd98f" opacity="${random()}"/>`,
        ),
      );
    }
  }
  return renderSvgLayer(shapes.join(''), 'filter:blur(0.7px)');
}

/** Draws `layers`, and their reflection in water below `horizonY`. */
function renderWaterfront(horizonY: number, layers: string[]): string {
  const scenery = layers.join('');
  return renderPhoto('landscape', [
    scenery,
    `<div class="layer" style="clip-path:inset(${horizonY}px 0 0)">
      <div class="layer" style="transform-origin:50% ${horizonY}px;scale:1.02 -1;filter:blur(4px)">${scenery}</div>
      ${renderFill('#0b2a4555')}${renderNoise('0.006 0.11', '#0a1c33', 0.4)}${renderNoise('0.01 0.2', 'white', 0.12)}</div>`,
  ]);
}

const MIST = renderFill('#dfe8e633') + renderNoise('0.0015 0.004', '#eef2ee', 0.4);

export const TEXT_FREE_SCENES = {
  'coffee-cup': renderPhoto('portrait', [
    WALNUT_TABLE,
    renderCoffeeCup(440, 630, 2.1),
    renderPlant(860, 60),
    WINDOW_SHADOW,
  ]),
  'mountain-lake': renderWaterfront(570, [
    renderFill('linear-gradient(#3f7fc7,#d7e7f2 60%)'),
    renderNoise('0.002 0.008', 'white', 0.7),
    renderRidge({
      peakX: 640,
      peakY: 150,
      slope: 0.56,
      background: 'linear-gradient(#fff 30%,#8797b0 44%,#55708a 60%)',
    }),
    renderRidge({ peakX: 40, peakY: 370, slope: 0.27, background: '#476a62' }),
    renderTreeLine(570, 90, '#1b372d'),
  ]),
  'beach-sunset': renderWaterfront(540, [
    renderFill('linear-gradient(#3d4683,#c8708a 32%,#ffb066 52%,#ffd98a 60%)'),
    renderNoise('0.0016 0.014', '#5b3f6e', 0.5),
    renderFill(
      'radial-gradient(circle at 480px 480px,#fffbe6 34px,#ffd37acc 46px,#ff9d4d00 300px)',
    ),
    renderRidge({ peakX: 880, peakY: 330, slope: 1.1, background: '#3a2b3f' }),
    renderRidge({ peakX: 1130, peakY: 440, slope: 0.5, background: '#2c2233' }),
  ]),
  'city-skyline': renderWaterfront(610, [
    renderFill('linear-gradient(#111c45,#44508f 36%,#ee9f7a 66%)'),
    renderNoise('0.0016 0.01', '#1b2047', 0.5),
    renderBuildings(610, 420, '#2d3560'),
    renderBuildings(610, 250, '#141932'),
  ]),
  'misty-forest': renderPhoto('portrait', [
    renderFill('linear-gradient(#f2e6cf,#b7cbc8 50%)'),
    renderTreeLine(480, 130, '#6f918c'),
    MIST,
    renderTreeLine(690, 220, '#456d65'),
    MIST,
    renderTreeLine(950, 340, '#24493f'),
    MIST,
    renderTreeLine(1270, 500, '#10281f'),
  ]),
};
