import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, Path, Stop } from 'react-native-svg';

/**
 * Each material has a vertical gradient, and a darker `depth` for the copy drawn below it.
 * `outline` separates a white material from the light theme's background.
 */
const MATERIALS = {
  cyan: { top: '#8AF7FC', bottom: '#17BCD0', depth: '#0B8496' },
  violet: { top: '#B4B9FF', bottom: '#6C6FE8', depth: '#4547B8' },
  gold: { top: '#FFE27A', bottom: '#F2A91C', depth: '#B97A08' },
  pink: { top: '#FF8CC0', bottom: '#E0106E', depth: '#9E0A4D' },
  coral: { top: '#FFA69E', bottom: '#EC5048', depth: '#A82A25' },
  paper: { top: '#FFFFFF', bottom: '#D3DCE8', depth: '#A5B2C4', outline: '#C3CDDB' },
};

const DEPTH_OFFSET = 4;

/**
 * The frame of every illustration. `children` is a function of the materials in `materialNames`,
 * each with its gradient as `fill`. Gradient ids are unique per instance.
 */
export default function Artwork({ size, materialNames, children }) {
  const idPrefix = useId().replace(/\W/g, '');
  const materials = Object.fromEntries(
    materialNames.map((name) => [name, { ...MATERIALS[name], fill: `url(#${idPrefix}${name})` }]),
  );
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Defs>
          {materialNames.map((name) => (
            <LinearGradient key={name} id={`${idPrefix}${name}`} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={MATERIALS[name].top} />
              <Stop offset="1" stopColor={MATERIALS[name].bottom} />
            </LinearGradient>
          ))}
        </Defs>
        <Ellipse cx={48} cy={89} rx={30} ry={4} fill="#000000" opacity={0.18} />
        {children(materials)}
      </Svg>
    </View>
  );
}

/** An SVG `shape` above its darker copy. `rounding` is a stroke width that softens corners. */
export function Solid({ shape: Shape = Path, material, rounding = 0, ...geometry }) {
  const getPaint = (color) => ({
    fill: color,
    ...(rounding > 0 && { stroke: color, strokeWidth: rounding, strokeLinejoin: 'round' }),
  });
  return (
    <>
      <Shape
        {...geometry}
        {...getPaint(material.depth)}
        transform={`translate(0 ${DEPTH_OFFSET})`}
      />
      {material.outline && (
        <Shape
          {...geometry}
          {...getPaint(material.outline)}
          stroke={material.outline}
          strokeWidth={rounding + 1.5}
        />
      )}
      <Shape {...geometry} {...getPaint(material.fill)} />
    </>
  );
}

export function Stroke({ d, color, width, opacity }) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={opacity}
    />
  );
}

export function Highlight({ d }) {
  return <Stroke d={d} color="#FFFFFF" width={3} opacity={0.65} />;
}
