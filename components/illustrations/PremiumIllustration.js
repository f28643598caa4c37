import { Circle, Rect } from 'react-native-svg';
import Artwork, { Highlight, Solid } from './Artwork';

export default function PremiumIllustration({ size }) {
  return (
    <Artwork size={size} materialNames={['gold', 'pink']}>
      {({ gold, pink }) => (
        <>
          <Solid material={pink} rounding={7} d="M14 30l19 17 15-27 15 27 19-17-7 47H21Z" />
          <Circle cx={13} cy={27} r={6.5} fill={gold.fill} />
          <Circle cx={48} cy={16} r={7} fill={gold.fill} />
          <Circle cx={83} cy={27} r={6.5} fill={gold.fill} />
          <Rect x={26} y={66} width={44} height={6} rx={3} fill="#FFD3E7" opacity={0.8} />
          <Highlight d="M20 43l2 14" />
        </>
      )}
    </Artwork>
  );
}
