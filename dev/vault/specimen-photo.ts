import sharp from 'sharp';

/** A drawn card that imitates no real document, as a 1600 px JPEG. */
export function drawSpecimenPhoto(color: string): Promise<Buffer> {
  const textLines = [640, 480, 560, 360].map(
    (width, index) =>
      `<rect x="660" y="${380 + index * 120}" width="${width}" height="44" rx="22" opacity=".3"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1066" fill="${color}">
    <rect width="1600" height="1066" fill="#8A7A66"/>
    <rect x="70" y="70" width="1460" height="926" rx="56" fill="#F7F8FC"/>
    <path d="M70 270V126a56 56 0 0 1 56-56h1348a56 56 0 0 1 56 56v144z"/>
    <text x="150" y="205" font-family="sans-serif" font-size="88" font-weight="bold" fill="#FFF">SPÉCIMEN</text>
    <rect x="150" y="350" width="420" height="540" rx="32" opacity=".15"/>
    <circle cx="360" cy="560" r="110" opacity=".6"/>
    <path d="M190 890a170 190 0 0 1 340 0z" opacity=".6"/>
    ${textLines.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
