import {
  renderBokeh,
  renderFill,
  renderNoise,
  renderPhoto,
  renderRows,
  renderSubject,
  WINDOW_SHADOW,
  type Pose,
} from './layers';
import { renderPlant, renderPost } from './objects';
import { renderBrickWall, renderStone, renderWood } from './surfaces';

function renderSign(pose: Pose, surface: string, content: string, style: string): string {
  const glare = renderFill('linear-gradient(125deg,#ffffff1f,#0000 45%,#00000018)');
  return renderSubject(
    pose,
    `<div class="sheet" style="text-align:center;${style}">${surface}<div style="position:relative">${content}</div>${glare}</div>`,
  );
}

export const SIGN_SCENES = {
  'parking-sign': renderPhoto('portrait', [
    renderFill('linear-gradient(#4f93d8,#cfe4f3)'),
    renderNoise('0.002 0.005', 'white', 0.9),
    `<div class="layer" style="mask:linear-gradient(168deg,#0000 62%,#000 74%)">${renderBokeh('#5c8449', ['#35572f', '#86ad5c', '#c5dc93'])}</div>`,
    renderPost(48, '#8d949b'),
    renderSign(
      { width: 640, pitch: -8, yaw: 7, roll: 1 },
      renderFill('#f5f7f6'),
      `<h1 style="font-size:68px">Public parking</h1><hr><b>2 hour limit</b><br>Monday to Saturday<br>8 AM to 6 PM<hr>
      <b>Display your ticket</b><br><span style="font-size:36px">park.example.com</span>`,
      'border:14px solid #14603c;outline:12px solid #eef1f0;border-radius:36px;color:#0d4a2d;font-size:46px',
    ),
  ]),
  'trail-sign': renderPhoto('landscape', [
    renderBokeh('linear-gradient(#4f7a3a,#1f3319)', [
      '#16301a',
      '#3f6b2f',
      '#6f9a45',
      '#23421f',
      '#b5cf7a',
    ]),
    renderPost(96, '#5d4128'),
    renderSign(
      { width: 780, pitch: 2, yaw: -8, roll: -1 },
      renderWood('#e6c795', '#c59c62'),
      `<h1>HERON LAKE TRAIL</h1><hr>${renderRows({ Waterfall: '1.5 miles', Lookout: '3.2 miles', 'Total loop': '6.8 miles' })}`,
      "padding:52px;border-radius:18px;box-shadow:8px 6px #6b4a28;color:#2e1b0c;font:600 34px/1.9 'URW Bookman',serif",
    ),
  ]),
  'bakery-sign': renderPhoto('landscape', [
    renderBrickWall(),
    renderSign(
      { width: 740, pitch: 0, yaw: 9, roll: 0 },
      renderFill('#f6eedb'),
      `<h1>Early Lark Bakery</h1>Fresh bread every morning<hr>
      ${renderRows({ Weekdays: '7 AM to 4 PM', Weekends: '8 AM to 2 PM' })}<hr>Cake orders (202) 555-0131`,
      'padding:52px;border:16px solid #1f3b4d;border-radius:28px;color:#162c3a;font:38px/1.5 P052,serif',
    ),
    WINDOW_SHADOW,
  ]),
  'lunch-menu': renderPhoto('portrait', [
    renderBokeh('#33221a', ['#1d130e', '#5c3a20', '#a8702f', '#2a1a12']),
    renderSign(
      { width: 720, pitch: 7, yaw: -5, roll: -1 },
      renderFill('#1f2725') + renderNoise('0.005', 'white', 0.07),
      `<h1>Lunch menu</h1><br>${renderRows({ 'Tomato soup': '7.50', 'Grilled cheese': '9.00', 'Mushroom risotto': '14.50', 'Fish tacos': '12.00', 'Lemon tart': '6.50' })}
      <br><span style="color:#fde9a0">Free coffee before noon</span>`,
      "padding:64px 48px;border:26px ridge #8a5c33;color:#f6f4ec;font:40px/1.7 'URW Bookman',serif",
    ),
  ]),
  whiteboard: renderPhoto('landscape', [
    renderStone('#b4bfc4', '#a3adb3'),
    renderSign(
      { width: 860, pitch: 0, yaw: 8, roll: 0.5 },
      renderFill('#f6f8f9') + renderNoise('0.004 0.012', '#7c8da6', 0.12),
      `<h1 style="color:#16307a">Launch checklist</h1><div style="margin:24px 30px 0;text-align:left">1. Book the venue<br>2. Send the sponsor invoice<br>
      3. Open ticket sales<br><b style="color:#9b1c1c">Total budget 12,400</b></div>`,
      "padding:64px 44px;border:16px ridge #cfd4d9;border-radius:12px;font:italic 45px/1.8 'URW Bookman',serif",
    ),
    renderPlant(1190, 900),
  ]),
};
