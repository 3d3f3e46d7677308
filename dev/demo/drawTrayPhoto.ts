import sharp from 'sharp';

/** Draws a stand-in for a photo: instruments on a draped tray. */
export function drawTrayPhoto(variant: number): Promise<Buffer> {
  const instruments = Array.from({length: 4 + (variant % 3)}, (_, index) => {
    const x = 110 + index * 85;
    const tipY = 90 + ((index * 37 + variant * 53) % 90);
    return (index + variant) % 2 === 0
      ? `<path d="M${x - 14} 360 L${x + 5} ${tipY} M${x + 14} 360 L${x - 5} ${tipY}"/><circle cx="${x - 18}" cy="376" r="15"/><circle cx="${x + 18}" cy="376" r="15"/>`
      : `<path d="M${x} 390 V${tipY} h18"/><path d="M${x} 390 V290" stroke-width="20"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
    <rect width="640" height="480" fill="#2F6F9F"/><rect x="40" y="40" width="560" height="400" rx="24" fill="#3F86B8"/>
    <g fill="none" stroke="#E4EAEE" stroke-width="8" stroke-linecap="round">${instruments.join('')}</g></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
