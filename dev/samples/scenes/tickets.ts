import { renderPaper, renderPhoto, renderRows, WINDOW_SHADOW } from './layers';
import { renderBarcode, renderCoffeeCup, renderCoin } from './objects';
import { renderFabric, renderStone, SLATE_COUNTER } from './surfaces';

type Ticket = {
  issuer: string;
  title: string;
  details: Record<string, string>;
  footer: string;
  headerColor: string;
  roll: number;
};

const TICKET_STYLE = `padding:0;border-radius:26px;font-size:32px;mask-composite:intersect;mask-image:
  radial-gradient(circle at 0 calc(100% - 150px),#0000 20px,#000 21px),
  radial-gradient(circle at 100% calc(100% - 150px),#0000 20px,#000 21px)`;

function renderTicket({ issuer, title, details, footer, headerColor, roll }: Ticket): string {
  return renderPaper(
    { width: 720, pitch: 13, yaw: roll, roll },
    `<h2 style="padding:30px 46px;background:${headerColor};font-family:'URW Gothic'">${issuer}</h2>
    <div style="padding:30px 46px"><h1 style="margin-bottom:18px">${title}</h1>${renderRows(details)}
      <p style="margin-top:18px;font-size:28px">${footer}</p></div>
    <div style="height:150px;padding-top:8px;border-top:3px dashed #0003">${renderBarcode()}</div>`,
    TICKET_STYLE,
  );
}

export const TICKET_SCENES = {
  'concert-ticket': renderPhoto('portrait', [
    renderFabric('#3b3f78'),
    renderTicket({
      issuer: 'LANTERN HALL',
      title: 'Late Night Jazz',
      details: { 'Concert ticket': 'Admit one', 'Doors 7:30 PM': 'Seat 14', Total: '$38.00' },
      footer: 'tickets.example.com/jazz',
      headerColor: '#fdd0c2',
      roll: 1.5,
    }),
    WINDOW_SHADOW,
  ]),
  'train-ticket': renderPhoto('landscape', [
    SLATE_COUNTER,
    renderTicket({
      issuer: 'TIDEWATER RAIL',
      title: 'Baltimore to Boston',
      details: { 'Return ticket': 'Adult', 'Departs 09:42': 'Platform 6', 'Total fare': '$86.50' },
      footer: 'Keep this ticket as your receipt',
      headerColor: '#fde2b4',
      roll: -1,
    }),
    renderCoffeeCup(1150, 150, 1.1),
  ]),
  'boarding-pass': renderPhoto('portrait', [
    renderFabric('#46627c'),
    renderTicket({
      issuer: 'BOARDING PASS',
      title: 'Baltimore to Portland',
      details: {
        'Cloudberry Air': 'Flight 482',
        'Gate B12': 'Seat 23A',
        'Boarding 10:15': 'Group 3',
      },
      footer: 'Electronic ticket. Gate closes at 10:40',
      headerColor: '#a9dcf2',
      roll: -1.5,
    }),
  ]),
  'museum-ticket': renderPhoto('landscape', [
    renderStone('#a8795c', '#6c4532'),
    renderTicket({
      issuer: 'OLD WHARF MUSEUM',
      title: 'Maps of the Deep',
      details: { 'Exhibition ticket': '2 adults', 'Entry 11:30': 'East wing', Total: '$24.00' },
      footer: 'museum.example.com/audio',
      headerColor: '#b5e2c4',
      roll: 1,
    }),
    renderCoin(1070, 690, '#b9b7ae'),
    WINDOW_SHADOW,
  ]),
};
