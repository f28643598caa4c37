import { Circle } from 'react-native-svg';
import Artwork, { Highlight, Solid, Stroke } from './Artwork';

export default function SearchIllustration({ size }) {
  return (
    <Artwork size={size} materialNames={['paper', 'cyan', 'violet']}>
      {({ paper, cyan, violet }) => (
        <>
          <Solid material={violet} rounding={8} d="M62 54l20 20-5 5-20-20Z" />
          <Solid shape={Circle} material={cyan} cx={42} cy={39} r={30} />
          <Circle cx={42} cy={39} r={20} fill={paper.fill} />
          <Stroke d="M34 39h16" color="#8794AA" width={5} />
          <Highlight d="M18 31a25 25 0 0 1 14-15" />
        </>
      )}
    </Artwork>
  );
}
