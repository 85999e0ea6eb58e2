import { mapValues, sum } from 'es-toolkit';

import {
  renderFill,
  renderNoise,
  renderPaper,
  renderPhoto,
  renderRows,
  renderSubject,
  WINDOW_SHADOW,
} from './layers';
import { renderBarcode, renderCoffeeCup, renderPen, renderPlant } from './objects';
import {
  GRANITE_COUNTER,
  OAK_TABLE,
  PAINTED_TABLE,
  renderFabric,
  renderStone,
  WALNUT_TABLE,
} from './surfaces';

type Invoice = {
  businessName: string;
  contactLines: string[];
  invoiceNumber: number;
  prices: Record<string, number>;
  color: string;
  roll: number;
};

function renderInvoice({
  businessName,
  contactLines,
  invoiceNumber,
  prices,
  color,
  roll,
}: Invoice): string {
  return renderPaper(
    { width: 700, pitch: 9, yaw: roll, roll },
    `<h2 style="color:${color}">${businessName}</h2>${contactLines.join('<br>')}
    <h1 style="margin-top:54px;font-size:64px">Invoice ${invoiceNumber}</h1><hr>
    ${renderRows(mapValues(prices, (price) => price.toFixed(2)))}<hr>
    <h2 style="color:${color}">${renderRows({ 'Total due': `$${sum(Object.values(prices)).toFixed(2)}` })}</h2>
    <p style="margin-top:70px">Please pay within 14 days at<br>pay.example.com/${invoiceNumber}</p>`,
    `padding:64px 60px 90px;line-height:1.55;font-size:28px;border-top:22px solid ${color}`,
  );
}

const ROUTER_VENTS = `<div style="height:64px;margin:26px 20px;
  background:repeating-linear-gradient(90deg,#0000 0 16px,#07080a 18px 28px,#fff2 30px)"></div>`;

export const DOCUMENT_SCENES = {
  'plumbing-invoice': renderPhoto('portrait', [
    OAK_TABLE,
    renderInvoice({
      businessName: 'Bluewren Plumbing',
      contactLines: ['36 Canal Road, Baltimore, MD 21202', '(410) 555-0186'],
      invoiceNumber: 2481,
      prices: { 'Boiler service': 120, 'Kitchen faucet': 64.5, Labor: 85 },
      color: '#173f7a',
      roll: 1.5,
    }),
    renderPen(600, 1090, -38, '#1b2a4a'),
  ]),
  'bicycle-invoice': renderPhoto('portrait', [
    PAINTED_TABLE,
    renderInvoice({
      businessName: 'Copper Spoke Cycles',
      contactLines: ['118 Depot Street', 'repairs@example.com'],
      invoiceNumber: 7365,
      prices: { 'Brake pads': 28, 'New chain': 34.5, 'Annual service': 75 },
      color: '#7c2d12',
      roll: -2,
    }),
    WINDOW_SHADOW,
  ]),
  'wifi-label': renderPhoto('landscape', [
    OAK_TABLE,
    renderSubject(
      { width: 860, pitch: 14, yaw: -3, roll: -2 },
      `<div style="padding:24px 80px;border-radius:64px;background:linear-gradient(140deg,#484c55,#1b1d22);
        box-shadow:inset 3px 4px 6px #fff4,0 18px #0d0e11">${ROUTER_VENTS}
      <div class="sheet" style="border-radius:16px;background:#f1f2f0;font-size:36px"><h1>Home Wi-Fi</h1><hr>
        Network: <b>Lighthouse</b><br>Password: <b>maple-river-42</b><br>
        <p style="margin-top:20px;font-size:29px">Setup: router.example.com<br>Support: (202) 555-0199</p></div>${ROUTER_VENTS}</div>`,
    ),
  ]),
  'business-card': renderPhoto('landscape', [
    WALNUT_TABLE,
    renderPaper(
      { width: 760, pitch: 16, yaw: 2, roll: 1.5 },
      `<h1 style="font:bold 62px P052,serif;color:#17402f">Juniper Row Studio</h1>Architecture and interiors<hr>
      54 Alder Street, Portland, OR 97204<br>(503) 555-0123<br>hello@example.com`,
      'padding:60px 54px;border-radius:10px;border-bottom:22px solid #3f7a57;font-size:34px;line-height:1.5',
    ),
    renderPlant(1170, 40),
    renderPen(130, 790, 8, '#15171c'),
  ]),
  'sticky-note': renderPhoto('portrait', [
    renderFill('linear-gradient(100deg,#9aa1a8,#dde1e4 40%,#a8afb6 75%,#c4c9ce)'),
    renderNoise('0.002 0.5', '#59616b', 0.25),
    renderPaper(
      { width: 640, pitch: 4, yaw: -7, roll: -2.5 },
      `<div style="width:70px;height:70px;margin:-20px auto 34px;border-radius:50%;box-shadow:5px 8px 9px #0007;
        background:radial-gradient(circle at 35% 30%,#ff9d8c,#c2271a 60%)"></div>
      Dentist on Tuesday<br>Pay the water invoice<br>Buy train tickets<br>Call the vet<br>(202) 555-0175`,
      "height:640px;background:#fdeb84;font:italic 50px/1.7 'URW Bookman',serif;border-radius:0 0 60px 4px/0 0 14px 4px",
    ),
  ]),
  'parcel-label': renderPhoto('portrait', [
    renderStone('#b98d5c', '#9c7143'),
    renderFill('repeating-linear-gradient(92deg,#0000 0,#0000000f 11px,#0000 22px)'),
    renderFill(
      'linear-gradient(182deg,#0000 7%,#7a4c1c88 7.1%,#d8a96a99 12%,#2a1808 12.3%,#94622b99 12.7%,#7a4c1c88 18%,#0000 18.1%)',
    ),
    renderPaper(
      { width: 660, pitch: 12, yaw: 2, roll: 2 },
      `<h1>SWIFTWING POST</h1>Priority parcel, 2.4 kg<hr>Deliver to<h2>Returns Department<br>820 Warehouse Way<br>Portland, OR 97217</h2><hr>
      Tracking 4471 8826 3059${renderBarcode()}`,
      'border-radius:14px;background:#fafafa',
    ),
  ]),
  'recipe-card': renderPhoto('portrait', [
    GRANITE_COUNTER,
    `<div class="layer" style="translate:-42% 46%;rotate:18deg;box-shadow:4px 0 16px #0007">${renderFabric('#4f7391')}</div>`,
    renderPaper(
      { width: 680, pitch: 10, yaw: -2, roll: -2 },
      `<h1 style="color:#7c2d12">Lemon pancakes</h1><hr>2 cups flour<br>2 eggs<br>1 cup milk<br>Zest of one lemon<hr>
      Whisk, rest, then fry in butter.<br><b>Total time 25 minutes</b>`,
      'padding:56px;border-radius:12px;background:#fbf1dc;font:37px/1.5 P052,serif',
    ),
    renderCoffeeCup(790, 90),
  ]),
};
