import { Circle } from 'react-native-svg';
import Artwork, { Highlight, Solid } from './Artwork';

export default function HiddenIllustration({ size }) {
  return (
    <Artwork size={size} materialNames={['paper', 'cyan', 'violet']}>
      {({ paper, cyan, violet }) => (
        <>
          <Solid
            material={paper}
            rounding={4}
            d="M8 46c10-17 24-25 40-25s30 8 40 25C78 63 64 71 48 71S18 63 8 46Z"
          />
          <Circle cx={48} cy={46} r={18} fill={cyan.fill} />
          <Circle cx={48} cy={46} r={8} fill="#04282C" />
          <Solid material={violet} rounding={7} d="M20 15l58 58-2 2-58-58Z" />
          <Highlight d="M21 18l9 9" />
        </>
      )}
    </Artwork>
  );
}
