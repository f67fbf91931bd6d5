const BACKGROUND_COLORS = ['#FFE3D1', '#D9F5EA', '#E4E0FF', '#FFF2C7', '#D8ECFF'];

/** SVG shapes on a 100 by 100 canvas. */
const SHAPES = {
  moon: `<path d="M58 20a31 31 0 1 0 23 45A27 27 0 0 1 58 20z" fill="#F5B942"/>
    <path d="M33 52q4 4 8 0M42 66q5 4 10 0" stroke="#3F2B7D" stroke-width="1.6" fill="none"/>
    <path d="M74 26l2 6 6 2-6 2-2 6-2-6-6-2 6-2z" fill="#7C6BD6"/>`,
  bear: `<g fill="#B9835A"><circle cx="30" cy="32" r="10"/><circle cx="70" cy="32" r="10"/><circle cx="50" cy="53" r="27"/></g>
    <ellipse cx="50" cy="62" rx="12" ry="10" fill="#F3DCC3"/>
    <g fill="#3A2A22"><circle cx="40" cy="48" r="2.5"/><circle cx="60" cy="48" r="2.5"/><ellipse cx="50" cy="58" rx="4" ry="3"/></g>`,
  duck: `<path d="M0 72q12-7 25 0t25 0 25 0 25 0v28H0z" fill="#7CC4F2"/>
    <path d="M72 36l13 4-13 5z" fill="#F2803A"/>
    <g fill="#FFC933"><circle cx="61" cy="38" r="14"/><path d="M18 48q14 8 34 2 26-2 24 14-2 14-28 14T18 48z"/></g>
    <circle cx="65" cy="35" r="2" fill="#3A2A22"/>`,
  balloons: `<path d="M36 55q8 18 14 34 4-20 14-40" stroke="#3F2B7D" fill="none"/>
    <ellipse cx="36" cy="39" rx="14" ry="17" fill="#F2789F"/><ellipse cx="64" cy="33" rx="14" ry="17" fill="#7C6BD6"/>`,
  bodysuit: `<path d="M39 20q11 9 22 0l21 12-7 13-8-4v26q-9 3-10 14H43q-1-11-10-14V41l-8 4-7-13z" fill="#4FB99F"/>
    <g fill="#FFF"><circle cx="50" cy="35" r="2"/><circle cx="50" cy="44" r="2"/><circle cx="50" cy="53" r="2"/></g>`,
  stroller: `<path d="M74 46l5-16h8" stroke="#3F2B7D" stroke-width="3" fill="none"/>
    <path d="M18 44a26 26 0 0 1 28-24v24z" fill="#F2789F"/><path d="M18 46h57q-2 21-28 21T18 46z" fill="#7C6BD6"/>
    <g fill="#FFF" stroke="#3F2B7D" stroke-width="3"><circle cx="32" cy="75" r="7"/><circle cx="62" cy="75" r="7"/></g>`,
};

export type IllustrationName = keyof typeof SHAPES;

/** Renders a square JPEG; `variant` selects the background color. */
export async function drawIllustration(name: IllustrationName, variant: number): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const background = BACKGROUND_COLORS[variant % BACKGROUND_COLORS.length];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="720" viewBox="0 0 100 100" stroke-linecap="round">
    <rect width="100" height="100" fill="${background}"/>${SHAPES[name]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
