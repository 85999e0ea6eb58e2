import { renderFill, renderPhoto, renderRows, renderSubject, renderSvgLayer } from './layers';

function renderProjectedSlide(content: string, glowColor: string, yaw: number): string {
  const audience = [90, 390, 760, 1090].map(
    (x, index) =>
      `<g transform="translate(${x} ${810 + (index % 2) * 34})"><ellipse rx="58" ry="70"/><ellipse cy="150" rx="160" ry="100"/></g>`,
  );
  return renderPhoto('landscape', [
    renderFill(
      `repeating-linear-gradient(90deg,#0005 0,#0000 34px,#0005 68px),radial-gradient(${glowColor},#0d0f17)`,
    ),
    renderSubject(
      { width: 860, pitch: -4, yaw, roll: 0 },
      `<div class="sheet" style="height:560px;margin-bottom:70px;padding:48px 60px;font-size:36px;
        background:radial-gradient(#f8fbff,#d5deec);box-shadow:0 0 90px ${glowColor}">${content}</div>`,
    ),
    renderSvgLayer(audience.join(''), 'fill:#07080d;filter:blur(7px)'),
  ]);
}

function renderBarChart(heights: number[]): string {
  const bars = heights.map(
    (height) =>
      `<div style="flex:1;height:${height}px;border-radius:8px 8px 0 0;background:#4fb8ae"></div>`,
  );
  return `<div class="row" style="align-items:end">${bars.join('')}</div>`;
}

function renderScreenshot(content: string): string {
  return `<main class="screenshot"><div class="row" style="margin:0 20px 50px;align-items:center"><b>9:41</b>
    <div style="width:46px;height:22px;border-radius:7px;background:#111"></div></div>${content}
    <div style="position:absolute;left:240px;bottom:16px;width:240px;height:9px;border-radius:5px;background:#111"></div></main>`;
}

function renderMessages(messages: string[]): string {
  return messages
    .map((message, index) => {
      const senderStyle =
        index % 2 === 0 ? 'background:#ececf0' : 'margin-left:auto;background:#cdeec4';
      return `<p style="width:fit-content;max-width:520px;margin-top:26px;padding:20px 30px;border-radius:36px;font-size:34px;${senderStyle}">${message}</p>`;
    })
    .join('');
}

export const SCREEN_SCENES = {
  'review-slide': renderProjectedSlide(
    `<h1>Quarterly review</h1>Total users 12,400<br>Support tickets down 18%${renderBarChart([70, 105, 125, 180, 225, 280])}`,
    '#2f5f86',
    8,
  ),
  'roadmap-slide': renderProjectedSlide(
    `<h1 style="color:#3b1d78">Product roadmap</h1><hr><p style="line-height:1.9">Spring: offline mode<br>Summer: shared projects<br>Autumn: invoice export</p>
    <hr>slides.example.com/roadmap`,
    '#63408c',
    -9,
  ),
  'dinner-chat': renderScreenshot(
    `<h2 style="text-align:center">Friday dinner</h2><hr>${renderMessages([
      'Where are we meeting?',
      'The Olive Room,<br>27 Market Street',
      'Did you book a table?',
      'Yes, for 7:30. If you are late,<br>call (202) 555-0156',
      'Great. We have concert tickets for afterwards',
      'The door code is 4821',
      'See you there!',
    ])}`,
  ),
  'order-screenshot': renderScreenshot(
    `<div style="margin-top:150px;text-align:center;font-size:34px">
    <svg width="170" height="170"><circle cx="85" cy="85" r="85" fill="#bbf0cd"/>
      <path d="M48 88l26 26 50-56" fill="none" stroke="#22a559" stroke-width="14" stroke-linecap="round" stroke-linejoin="round"/></svg>
    <h1 style="margin-top:24px">Order confirmed</h1>Order number 58213
    <div style="margin:44px 0;padding:40px;border-radius:32px;background:#f2f4f7;line-height:1.7">
      ${renderRows({ 'Hiking boots': '$129.00', 'Wool socks': '$18.00', Shipping: 'Free' })}<hr><b>${renderRows({ Total: '$147.00' })}</b></div>
    Your receipt is at<br><span style="color:#1742b0">shop.example.com/orders</span></div>`,
  ),
};
