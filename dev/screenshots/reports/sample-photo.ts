import sharp from 'sharp';

const SNOWY_ROAD_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
    <rect width="1200" height="800" fill="#BCD3EA"/>
    <path d="M0 400 240 130l190 190 200-230 300 270 130-120 140 150v410H0z" fill="#7F95B2"/>
    <path d="m240 130 80 80-70-20-50 40-40-10zM630 90l120 108-90-28-50 50-80-15z" fill="#FFF"/>
    <path d="M0 430q600-90 1200 0v370H0z" fill="#F3F7FB"/>
    <path d="M570 386h60l370 414H200z" fill="#565C70"/>
    <path d="M600 400v400" stroke="#FFF" stroke-width="10" stroke-dasharray="44 36"/>
    <path d="M630 680q90-190 260-150t200 190q-240 50-460-40z" fill="#FFF"/>
    <path d="m130 380 80 200H50zM260 370l55 140H205zM1080 350l70 180h-140z" fill="#2F5D50"/>
  </svg>`;

export function drawSamplePhoto(): Promise<Buffer> {
  return sharp(Buffer.from(SNOWY_ROAD_SVG)).jpeg().toBuffer();
}
