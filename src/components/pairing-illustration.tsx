import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '@/ui/theme';
import { darkColors, lightColors } from '@/ui/tokens';

/** Each `#` is a dark module. The pattern encodes nothing. */
const QR_ROWS = [
  '#####.#.#.#####',
  '#...#..#..#...#',
  '#.#.#.##..#.#.#',
  '#...#...#.#...#',
  '#####.#.#.#####',
  '.......#.......',
  '#.##.###.##.#.#',
  '.#..#..#...##..',
  '##.#.#.###.#.##',
  '......#...#..#.',
  '#####.##.###.##',
  '#...#...#..#...',
  '#.#.#.#.##.###.',
  '#...#..#..#...#',
  '#####.##.##.#.#',
];

const QR_PATH = QR_ROWS.flatMap((row, y) =>
  [...row].map((module, x) => (module === '#' ? `M${x} ${y}h1v1h-1z` : '')),
).join('');

const { occupied, colleague, warningContainer, surface, surfaceMuted, text } = lightColors;
const TILE_COLUMN_COUNT = 3;
const TILE_COLORS = [
  [occupied, surface, occupied],
  [warningContainer, colleague, surface],
  [surface, occupied, occupied],
  [colleague, surface, occupied],
].flat();

function RegisterDrawing() {
  return (
    <G transform="translate(22 30)">
      <Path d="M78 140h40l8 34H70z" fill={darkColors.background} />
      <Rect x={48} y={170} width={100} height={10} rx={5} fill={text} />
      <Rect width={196} height={144} rx={16} fill={text} />
      <Rect x={7} y={7} width={182} height={130} rx={10} fill={surface} />
      <Path d={QR_PATH} transform="translate(24 27) scale(6)" fill={text} />
      <Rect x={126} y={29} width={46} height={9} rx={4.5} fill={occupied} />
      <Rect x={126} y={46} width={46} height={7} rx={3.5} fill={surfaceMuted} />
      <Rect x={126} y={59} width={30} height={7} rx={3.5} fill={surfaceMuted} />
    </G>
  );
}

function PhoneDrawing() {
  return (
    <G transform="translate(204 72) rotate(6)">
      <Rect width={96} height={168} rx={18} fill={text} />
      <Rect x={5} y={5} width={86} height={158} rx={13} fill={surfaceMuted} />
      <Rect x={36} y={10} width={24} height={6} rx={3} fill={text} />
      <Rect x={12} y={26} width={34} height={8} rx={4} fill={text} />
      <Circle cx={80} cy={30} r={4} fill={occupied} />
      {TILE_COLORS.map((fill, index) => (
        <Rect
          key={index}
          x={11 + (index % TILE_COLUMN_COUNT) * 25.5}
          y={43 + Math.floor(index / TILE_COLUMN_COUNT) * 27.5}
          width={23}
          height={25}
          rx={5}
          fill={fill}
        />
      ))}
    </G>
  );
}

/** A register that shows its pairing code, and a phone that shows the tables. It fills its parent. */
export function PairingIllustration() {
  const colors = useColors();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 320 264">
      <Circle cx={160} cy={132} r={132} fill={colors.occupiedRaised} />
      <RegisterDrawing />
      <PhoneDrawing />
      <Path
        d="M247 52a17 17 0 0 1 24 0M238 43a30 30 0 0 1 42 0M259 60h0.1"
        transform="rotate(6 259 60)"
        fill="none"
        stroke={colors.onOccupied}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
