import { Circle } from 'react-native-svg';
import Artwork, { Highlight, Solid, Stroke } from './Artwork';

export default function HistoryIllustration({ size }) {
  return (
    <Artwork size={size} materialNames={['paper', 'violet']}>
      {({ paper, violet }) => (
        <>
          <Solid shape={Circle} material={violet} cx={48} cy={46} r={36} />
          <Circle cx={48} cy={46} r={26} fill={paper.fill} />
          <Stroke d="M48 30v17l11 7" color="#232B45" width={5} />
          <Circle cx={48} cy={47} r={4.5} fill="#17BCD0" />
          <Highlight d="M19 35a31 31 0 0 1 17-17" />
        </>
      )}
    </Artwork>
  );
}
