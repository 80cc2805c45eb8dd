import { createRandom, type Random } from '../sample/random';

const WIDTH = 1500;
const HEIGHT = 2000;
const ARM_RADIUS = 470;

function drawForearm(context: CanvasRenderingContext2D): void {
  const shading = context.createLinearGradient(-ARM_RADIUS, 0, ARM_RADIUS, 0);
  shading.addColorStop(0, '#8a5a3e');
  shading.addColorStop(0.35, '#d6a17c');
  shading.addColorStop(0.65, '#cb936e');
  shading.addColorStop(1, '#7a4c34');
  context.fillStyle = shading;
  context.beginPath();
  context.ellipse(0, 400, ARM_RADIUS, 2300, 0, 0, 2 * Math.PI);
  context.fill();
}

function drawLesions(context: CanvasRenderingContext2D, random: Random): void {
  for (let remainingCount = random.nextInteger(7, 14); remainingCount > 0; remainingCount--) {
    const [x, y, radius] = [random.nextInteger(-220, 200), random.nextInteger(-380, 300), random.nextInteger(45, 135)];
    const shading = context.createRadialGradient(x - radius / 5, y - radius / 5, 0, x, y, radius);
    shading.addColorStop(0, 'rgb(196 98 96 / 90%)');
    shading.addColorStop(0.55, 'rgb(158 62 72 / 65%)');
    shading.addColorStop(1, 'rgb(158 62 72 / 0%)');
    context.fillStyle = shading;
    context.fillRect(x - radius, y - radius, 2 * radius, 2 * radius);
  }
}

function drawRuler(context: CanvasRenderingContext2D): void {
  context.fillStyle = '#fbfaf5';
  context.fillRect(-350, 470, 700, 150);
  context.fillStyle = '#26232e';
  context.font = '44px sans-serif';
  context.textAlign = 'center';
  for (let millimetre = 0; millimetre <= 50; millimetre++) {
    const x = -300 + millimetre * 12;
    context.fillRect(x - 1.5, 470, 3, millimetre % 5 === 0 ? 60 : 34);
    if (millimetre % 10 === 0) context.fillText(String(millimetre / 10), x, 585);
  }
}

/** Draws a forearm with a rash and a ruler. The canvas exceeds MAX_PHOTO_EDGE_PX, so a capture is resized. */
export function drawTestScene(canvas: HTMLCanvasElement, seed: number): void {
  Object.assign(canvas, { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  const random = createRandom(seed);
  context.fillStyle = '#56677a';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.translate(WIDTH / 2, HEIGHT / 2);
  context.rotate(random.nextFloat() * 0.6 - 0.3);
  drawForearm(context);
  drawLesions(context, random);
  drawRuler(context);
}
