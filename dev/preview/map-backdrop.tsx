import type { ReactElement } from 'react';

const PALETTES = {
  light: { land: '#EEF0EA', town: '#E4E4E0', park: '#D3E8CC', water: '#B9DAF0', road: '#FFFFFF', highway: '#F6DC9A' },
  dark: { land: '#1B222C', town: '#222A36', park: '#1B322B', water: '#132C45', road: '#36404E', highway: '#5E553A' },
};

const STREET_OFFSETS = [-54, -36, -18, 0, 18, 36, 54];
const STREET_GRID = STREET_OFFSETS.map((offset) => `M${offset} -64V64M-64 ${offset}H64`).join('');
const TOWNS = ['translate(88 262) rotate(-14)', 'translate(322 128) rotate(22) scale(.8)'];

/** An invented landscape that takes the place of map tiles. */
export function MapBackdrop({ colorScheme }: { colorScheme: 'light' | 'dark' }): ReactElement {
  const colors = PALETTES[colorScheme];
  return (
    <svg
      aria-hidden
      viewBox="0 0 400 400"
      preserveAspectRatio="xMidYMid slice"
      style={{ position: 'absolute', width: '100%', height: '100%', background: colors.land }}
    >
      <g fill={colors.park}>
        <path d="M-10 30C30 0 100 10 118 52S80 128 36 122-20 90-10 30Z" />
        <path d="M268 290c30-28 96-22 118 14s-8 76-58 72-88-56-60-86Z" />
        <path d="M176 160c16-12 42-6 44 12s-18 28-36 22-20-24-8-34Z" />
      </g>
      <g fill="none" strokeLinecap="round" strokeLinejoin="round">
        <path d="M190-10c-24 60 62 86 54 160s-58 92-40 150 34 70 18 110" stroke={colors.water} strokeWidth={9} />
        <path d="M338 226c14-10 34-4 34 8s-18 18-30 14-12-16-4-22Z" fill={colors.water} />
        {TOWNS.map((transform) => (
          <g key={transform} transform={transform}>
            <rect x={-64} y={-64} width={128} height={128} rx={26} fill={colors.town} />
            <path d={STREET_GRID} stroke={colors.road} strokeWidth={1.5} />
          </g>
        ))}
        <path
          d="M-10 168C60 150 110 150 150 100S170 30 140-10M88 262c30 50 50 90 44 148M88 262c80 20 150-10 200 10s80 0 122 6M322 128c-10 60-30 100-34 144s-20 90-30 138M150 100c60-20 110 0 172 28M322 128c10-50 0-90 20-138"
          stroke={colors.road}
          strokeWidth={3.5}
        />
        <path
          d="M-10 310C50 290 70 268 120 244s120-50 160-88 80-40 130-74M60-10c10 100 0 190 28 272s-20 110-40 148"
          stroke={colors.highway}
          strokeWidth={5}
        />
      </g>
    </svg>
  );
}
