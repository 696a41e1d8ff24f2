import type {CameraPosition} from '../../../src/platform/Camera';

const TABLE_COLORS: Record<CameraPosition, string> = {back: '#7A4B2A', front: '#35524A'};
const GARNISH_COLORS = ['#3F7D3A', '#F4B63F', '#FBF6EE'];
const GARNISH_COUNT = 12;
const ROTATION_PERIOD_MS = 20_000;

/** Draws a slowly rotating plate of soup, so that a recording has motion. */
export function drawCameraFrame(canvas: HTMLCanvasElement, position: CameraPosition, timeMs: number): void {
    const context = canvas.getContext('2d')!;
    const {width, height} = canvas;
    const fillCircle = (color: string, radius: number, offsetX = 0, offsetY = 0): void => {
        context.fillStyle = color;
        context.beginPath();
        context.arc(width / 2 + offsetX * width, height / 2 + offsetY * width, radius * width, 0, 2 * Math.PI);
        context.fill();
    };

    context.fillStyle = TABLE_COLORS[position];
    context.fillRect(0, 0, width, height);
    fillCircle('#00000033', 0.39, 0.01, 0.02);
    fillCircle('#FBF6EE', 0.38);
    fillCircle('#E5DACA', 0.3);
    fillCircle('#C8471F', 0.28);
    for (let index = 0; index < GARNISH_COUNT; index += 1) {
        const angle = 2 * Math.PI * (index / GARNISH_COUNT + timeMs / ROTATION_PERIOD_MS);
        const distance = index % 2 === 0 ? 0.2 : 0.11;
        const color = GARNISH_COLORS[index % GARNISH_COLORS.length]!;
        fillCircle(color, 0.025, distance * Math.cos(angle), distance * Math.sin(angle));
    }
}
