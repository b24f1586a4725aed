// Draws the app's icons into assets/. Run with `npm run icons -w apps/mobile`.
import sharp from "sharp";

const GOLD = "#E6A817";
const NIGHT = "#121212";
const FIFTHS = [0, 72, 144, 216, 288];

function pentagon(radius: number) {
  const corners = FIFTHS.map((degrees) => (degrees * Math.PI) / 180).map(
    (angle) => `${radius * Math.sin(angle)},${-radius * Math.cos(angle)}`,
  );
  return `<polygon points="${corners.join(" ")}"/>`;
}

function ball(color: string, radius: number) {
  const panels = FIFTHS.map(
    (degrees) => `<g transform="rotate(${degrees})">
      <path d="M0,-34 V-70"/>
      <g transform="translate(0,-114) rotate(180)">${pentagon(46)}</g>
    </g>`,
  );
  return `<clipPath id="ball"><circle r="100"/></clipPath>
    <g transform="scale(${radius / 100}) rotate(14)" fill="${color}" stroke="${color}"
       stroke-width="7" stroke-linejoin="round">
      <circle r="100" fill="none"/>${pentagon(34)}<g clip-path="url(#ball)">${panels.join("")}</g>
    </g>`;
}

const stripedGround = `
  <pattern id="stripes" width="9" height="9" patternUnits="userSpaceOnUse" patternTransform="rotate(-45)">
    <rect width="1" height="9" fill="${GOLD}" opacity="0.14"/>
  </pattern>
  <circle r="75" fill="${NIGHT}"/><circle r="75" fill="url(#stripes)"/><circle r="32" fill="${NIGHT}"/>`;

const drawings = [
  { name: "icon", size: 1024, shapes: stripedGround + ball(GOLD, 32) },
  // Android crops an adaptive icon to its middle two thirds.
  { name: "mark", size: 1024, shapes: ball(GOLD, 23) },
  { name: "notification", size: 96, shapes: ball("white", 42) },
  { name: "favicon", size: 48, shapes: `<circle r="50" fill="${NIGHT}"/>${ball(GOLD, 42)}` },
];

for (const { name, size, shapes } of drawings) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">${shapes}</svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(`assets/${name}.png`);
}
