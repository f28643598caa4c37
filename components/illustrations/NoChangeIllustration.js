import { Circle } from 'react-native-svg';
import Artwork, { Highlight, Solid, Stroke } from './Artwork';

export default function NoChangeIllustration({ size }) {
  return (
    <Artwork size={size} materialNames={['paper', 'cyan']}>
      {({ paper, cyan }) => (
        <>
          <Solid shape={Circle} material={cyan} cx={48} cy={46} r={36} />
          <Circle cx={48} cy={46} r={26} fill={paper.fill} />
          <Stroke d="M37 39h22M37 53h22" color="#232B45" width={6} />
          <Highlight d="M19 35a31 31 0 0 1 17-17" />
        </>
      )}
    </Artwork>
  );
}
