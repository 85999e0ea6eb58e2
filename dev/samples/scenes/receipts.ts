import { mapValues, sum } from 'es-toolkit';

import { renderPaper, renderPhoto, renderRows, WINDOW_SHADOW } from './layers';
import { renderBarcode, renderCoffeeCup, renderCoin, renderPen, renderPlant } from './objects';
import { PAINTED_TABLE, renderFabric, SLATE_COUNTER, WALNUT_TABLE } from './surfaces';

type Receipt = {
  shopName: string;
  contactLines: string[];
  prices: Record<string, number>;
  footer: string;
  roll: number;
};

const RECEIPT_STYLE = `padding:56px 40px;text-align:center;font:30px/1.45 'Noto Mono',monospace;
  mask:conic-gradient(from -45deg at bottom,#000 90deg,#0000 0) 50%/18px 100%`;

function renderReceipt({ shopName, contactLines, prices, footer, roll }: Receipt): string {
  return renderPaper(
    { width: 570, pitch: 11, yaw: roll, roll },
    `<h1 style="font-size:46px">${shopName}</h1>${contactLines.join('<br>')}<hr>
    ${renderRows(mapValues(prices, (price) => price.toFixed(2)))}<hr>
    <h2>${renderRows({ TOTAL: sum(Object.values(prices)).toFixed(2) })}</h2><hr>
    ${footer}${renderBarcode()}`,
    RECEIPT_STYLE,
  );
}

export const RECEIPT_SCENES = {
  'cafe-receipt': renderPhoto('portrait', [
    WALNUT_TABLE,
    renderReceipt({
      shopName: 'HARBOUR CAFE',
      contactLines: ['12 Quay Street', '(202) 555-0142'],
      prices: { 'Flat white': 4.2, 'Sourdough toast': 6.5, 'Orange juice': 3.8 },
      footer: 'Thank you<br>Keep your receipt',
      roll: -1.5,
    }),
    renderCoffeeCup(830, 110, 1.15),
    renderCoin(96, 1060, '#b9b7ae'),
    WINDOW_SHADOW,
  ]),
  'hardware-receipt': renderPhoto('portrait', [
    SLATE_COUNTER,
    renderReceipt({
      shopName: 'NORTH HARDWARE',
      contactLines: ['480 Foundry Road', '(410) 555-0117'],
      prices: { 'Brass hinges': 12, 'White primer': 18.9, Sandpaper: 4.75, 'Wood screws': 6.25 },
      footer: 'Returns within 30 days<br>with this receipt',
      roll: 1,
    }),
    renderPen(60, 1075, 9, '#d9a21b'),
  ]),
  'grocery-receipt': renderPhoto('portrait', [
    renderFabric('#8a6f45'),
    renderReceipt({
      shopName: 'FERNHILL MARKET',
      contactLines: ['75 Orchard Avenue'],
      prices: {
        Milk: 1.2,
        'Free range eggs': 4.35,
        Tomatoes: 3.15,
        'Olive oil': 9.49,
        'Coffee beans': 11.5,
        Lemons: 2.25,
      },
      footer: 'Paid by card<br>Customer receipt',
      roll: -1.5,
    }),
    renderPlant(900, 1130),
    WINDOW_SHADOW,
  ]),
  'bookshop-receipt': renderPhoto('portrait', [
    renderFabric('#8a4a45'),
    renderReceipt({
      shopName: 'PAPER KITE BOOKS',
      contactLines: ['9 Lantern Lane', '(202) 555-0109'],
      prices: { 'World atlas': 24, Notebook: 8.5, 'Birthday card': 3.95 },
      footer: 'Gift receipt included',
      roll: 1.5,
    }),
    renderCoin(700, 1070, '#c08a55'),
    renderCoin(795, 1030, '#b9b7ae'),
  ]),
  'garden-receipt': renderPhoto('portrait', [
    PAINTED_TABLE,
    renderReceipt({
      shopName: 'MOSSGATE GARDEN',
      contactLines: ['210 Meadow Drive', '(503) 555-0168'],
      prices: { Lavender: 14.5, 'Clay pot': 12.75, Compost: 8.95, 'Tulip bulbs': 11.8 },
      footer: 'Plants are guaranteed<br>for one year',
      roll: -1,
    }),
    renderPlant(20, 90),
    WINDOW_SHADOW,
  ]),
};
