// The Shop's illustrations. Each is drawn on a 160 by 120 canvas and scales to its container.
import { useId } from 'react';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const WHITE = '#ffffff';
const INK = '#17171a';
const GRADIENTS = {
  orange: ['#ffb23e', '#f2630a'],
  violet: ['#b08cff', '#5f2bd9'],
  green: ['#4fe07a', '#089a44'],
  blue: ['#6cc4ff', '#1769f0'],
  ink: ['#45454d', INK],
};
const BOLT_PATH = 'M2-10-7 2h6l-1 8 9-12H1z';

/** `children(getFill)` draws the picture; `getFill(name)` refers to one of GRADIENTS. */
function Canvas({ children }) {
  const prefix = useId().replace(/\W/g, '');
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 120" aria-hidden>
      <Defs>
        {Object.entries(GRADIENTS).map(([name, [startColor, endColor]]) => (
          <LinearGradient key={name} id={prefix + name} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        ))}
      </Defs>
      {children((name) => `url(#${prefix}${name})`)}
    </Svg>
  );
}

function Sparkle({ x, y, scale = 1, fill }) {
  return (
    <Path
      d="M0-6Q1-1 6 0Q1 1 0 6Q-1 1-6 0Q-1-1 0-6z"
      fill={fill}
      transform={`translate(${x} ${y}) scale(${scale})`}
    />
  );
}

export function GiftCardArtwork() {
  return (
    <Canvas>
      {(getFill) => (
        <>
          <Rect
            x="22"
            y="20"
            width="100"
            height="64"
            rx="11"
            fill={getFill('violet')}
            transform="rotate(-17 72 52)"
          />
          <Rect
            x="30"
            y="26"
            width="100"
            height="64"
            rx="11"
            fill={getFill('ink')}
            transform="rotate(-5 80 58)"
          />
          <G transform="rotate(8 90 72)">
            <Rect x="38" y="39" width="104" height="66" rx="11" fill={getFill('orange')} />
            <Path d="M111 39v66M38 63h104" stroke={WHITE} strokeOpacity={0.45} strokeWidth={7} />
            <Path
              d="M111 63c-5-15-20-16-19-7 1 6 11 7 19 7zm0 0c5-15 20-16 19-7-1 6-11 7-19 7zm0 0-9 13m9-13 9 13"
              fill="none"
              stroke={WHITE}
              strokeWidth={3.6}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Path d={BOLT_PATH} fill={WHITE} transform="translate(54 88) scale(0.95)" />
            <Path
              d="M67 84h22M67 92h13"
              stroke={WHITE}
              strokeOpacity={0.8}
              strokeWidth={3.6}
              strokeLinecap="round"
            />
          </G>
          <Sparkle x={145} y={24} scale={1.2} fill={getFill('orange')} />
          <Sparkle x={17} y={100} fill={getFill('violet')} />
        </>
      )}
    </Canvas>
  );
}

export function TopUpArtwork() {
  return (
    <Canvas>
      {(getFill) => (
        <>
          <G transform="rotate(-9 72 60)">
            <Rect x="42" y="7" width="60" height="106" rx="15" fill={getFill('ink')} />
            <Rect x="46" y="11" width="52" height="98" rx="11.5" fill={getFill('violet')} />
            <Rect x="63" y="15" width="18" height="5.5" rx="2.75" fill={INK} />
            <Path
              d="M57 73v-5M67 73V61M77 73V53M87 73V44"
              stroke={WHITE}
              strokeWidth={6.5}
              strokeLinecap="round"
            />
            <Path
              d="M63 102h18"
              stroke={WHITE}
              strokeOpacity={0.7}
              strokeWidth={2.5}
              strokeLinecap="round"
            />
          </G>
          <Circle cx="112" cy="84" r="18" fill={getFill('orange')} />
          <Path d="M112 76v16M104 84h16" stroke={WHITE} strokeWidth={4.5} strokeLinecap="round" />
          <Sparkle x={119} y={30} scale={1.2} fill={getFill('violet')} />
        </>
      )}
    </Canvas>
  );
}

export function FlightArtwork() {
  return (
    <Canvas>
      {(getFill) => (
        <>
          <Circle cx="80" cy="60" r="49" fill={getFill('blue')} />
          <G fill="none" stroke={WHITE} strokeOpacity={0.22} strokeWidth={1.5}>
            <Ellipse cx="80" cy="60" rx="23" ry="49" />
            <Path d="M31 60h98M39 34q41 14 82 0M39 86q41-14 82 0" />
          </G>
          <Path
            d="M0-34c3.5 0 5 5 5 10v12L33 5v7L5 4v16l8 7v5L0 28l-13 4v-5l8-7V4l-28 8V5l28-17v-12c0-5 1.5-10 5-10z"
            fill={WHITE}
            stroke={WHITE}
            strokeWidth={2}
            strokeLinejoin="round"
            transform="translate(83 57) rotate(45)"
          />
          <Path d="M21 103a9 9 0 0 1 1-18 13 13 0 0 1 25-3 10.5 10.5 0 0 1 3 21z" fill={WHITE} />
          <Sparkle x={138} y={22} scale={1.2} fill={getFill('blue')} />
        </>
      )}
    </Canvas>
  );
}

export function GamingArtwork() {
  return (
    <Canvas>
      {(getFill) => (
        <>
          <G transform="rotate(-8 78 68)">
            <Path
              d="M50 36h56c14 0 21 9 24 22l5 28c3 19-18 26-28 11l-7-10H56l-7 10c-10 15-31 8-28-11l5-28c3-13 10-22 24-22z"
              fill={getFill('green')}
            />
            <Path d="M50 52v20M40 62h20" stroke={WHITE} strokeWidth={7} strokeLinecap="round" />
            <G fill={WHITE}>
              <Circle cx="106" cy="53" r="4.5" />
              <Circle cx="106" cy="71" r="4.5" />
              <Circle cx="97" cy="62" r="4.5" />
              <Circle cx="115" cy="62" r="4.5" />
            </G>
            <Path
              d="M73 52h10"
              stroke={WHITE}
              strokeOpacity={0.6}
              strokeWidth={4}
              strokeLinecap="round"
            />
          </G>
          <Circle cx="131" cy="25" r="16" fill={getFill('orange')} />
          <Path d={BOLT_PATH} fill={WHITE} transform="translate(131 25) scale(0.95)" />
          <Sparkle x={27} y={25} scale={1.2} fill={getFill('green')} />
        </>
      )}
    </Canvas>
  );
}
